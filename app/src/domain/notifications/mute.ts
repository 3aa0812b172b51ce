import type { AlertSeries } from './alert-series';
import { getNextOccurrence } from './recurrence';

export interface MuteContext {
  now: Date;
  deviceTimeZone: string;
  /** After `now`, or null without a mute. */
  muteEnd: Date | null;
}

export function isMutedAt(time: Date, muteEnd: Date | null): boolean {
  return muteEnd !== null && time < muteEnd;
}

/** Returns the instant after which the alerts of `series` are audible. */
export function getAudibleStart({ kind }: AlertSeries, { now, muteEnd }: MuteContext): Date {
  return muteEnd === null || kind === 'alarm' ? now : new Date(muteEnd.getTime() - 1);
}

/**
 * Separates the times that can be repeating triggers from those that need date triggers. A repeating trigger cannot
 * skip a day, so a clock time that occurs during the mute needs date triggers until the mute has ended.
 */
export function splitByTriggerType(
  seriesList: AlertSeries[],
  { now, deviceTimeZone, muteEnd }: MuteContext,
): { repeatable: AlertSeries[]; dated: AlertSeries[] } {
  const repeatable: AlertSeries[] = [];
  const dated: AlertSeries[] = [];
  for (const series of seriesList) {
    const { recurrence } = series;
    if (recurrence.type !== 'clock') {
      dated.push(series);
    } else if (muteEnd === null) {
      repeatable.push(series);
    } else {
      const mutedMinutes = recurrence.minutes.filter((minute) => {
        const time = getNextOccurrence({ ...recurrence, minutes: [minute] }, now, deviceTimeZone);
        return time !== null && isMutedAt(time, muteEnd);
      });
      const audibleMinutes = recurrence.minutes.filter((minute) => !mutedMinutes.includes(minute));
      repeatable.push({ ...series, recurrence: { ...recurrence, minutes: audibleMinutes } });
      if (mutedMinutes.length > 0)
        dated.push({ ...series, recurrence: { ...recurrence, minutes: mutedMinutes } });
    }
  }
  return { repeatable, dated };
}
