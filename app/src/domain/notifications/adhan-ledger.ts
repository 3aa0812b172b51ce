import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import * as v from 'valibot';

import { addCivilDays, type CivilDate } from '../calendar/civil-date';
import { integerSchema, nonArraySchema } from '../storage/primitive-schemas';
import { listSeriesOccurrences, type AlertOccurrence, type AlertSeries } from './alert-series';
import { parseNotificationTimestamp, parseSeriesKey } from './notification-id';
import { getEarliestTriggerTime } from './notification-request';

/** Longer than any change of time zone can move the prayer of one date. */
const RETENTION_MS = 3 * millisecondsInDay;

/** An adhan that sounded at most this long before the time at a traveller's destination counts there too. */
const TRAVEL_TOLERANCE_MS = 10 * millisecondsInMinute;

/**
 * The trigger timestamp of each scheduled or recently delivered adhan, by "<date>/<series key>". A past timestamp
 * means that the adhan was delivered.
 */
export const adhanLedgerSchema = v.pipe(nonArraySchema, v.record(v.string(), integerSchema));

export type AdhanLedger = v.InferOutput<typeof adhanLedgerSchema>;

function getLedgerKey(series: AlertSeries, date: CivilDate): string {
  return `${date}/${series.key}`;
}

/**
 * Keeps an adhan series to one occurrence per date when a change moves its times across `now`. A delivered adhan
 * does not occur again. A pending one whose new time has passed occurs at once, unless its deadline has passed too.
 */
export function applyLedger(series: AlertSeries, ledger: AdhanLedger, now: Date): AlertSeries {
  const { kind, recurrence } = series;
  if (kind !== 'adhan' || recurrence.type !== 'solar') return series;

  const getTime = (date: CivilDate): Date | null => {
    const time = recurrence.getTime(date);
    const triggerTimestamp = ledger[getLedgerKey(series, date)];
    if (time === null || triggerTimestamp === undefined) return time;
    if (triggerTimestamp <= now.getTime()) return null;
    if (time > now) return time;

    const lateTime = getEarliestTriggerTime(now);
    return recurrence.getDeadline && lateTime < recurrence.getDeadline(date) ? lateTime : null;
  };
  return { ...series, recurrence: { ...recurrence, getTime } };
}

/** Returns the recent deliveries of `ledger`, and the adhans among `scheduled` as its pending entries. */
export function updateLedger(ledger: AdhanLedger, scheduled: AlertOccurrence[], now: Date): AdhanLedger {
  const deliveredEntries = Object.entries(ledger).filter(
    ([, timestamp]) => now.getTime() - RETENTION_MS < timestamp && timestamp <= now.getTime(),
  );
  const pendingEntries = scheduled
    .filter(({ series }) => series.kind === 'adhan')
    .map(({ series, date, time }): [string, number] => [getLedgerKey(series, date), time.getTime()]);
  return Object.fromEntries([...deliveredEntries, ...pendingEntries]);
}

/** For after travel. Removes each delivery that was too early for the destination, whose adhans are in `seriesList`. */
export function removeEarlyDeliveries(
  ledger: AdhanLedger,
  seriesList: AlertSeries[],
  now: Date,
): AdhanLedger {
  const isEarlyDelivery = ([key, timestamp]: [string, number]): boolean => {
    const [date = '', seriesKey] = key.split('/');
    const recurrence = seriesList.find((series) => series.key === seriesKey)?.recurrence;
    const time = recurrence?.type === 'solar' ? recurrence.getTime(date) : null;
    return timestamp <= now.getTime() && time !== null && time.getTime() - timestamp > TRAVEL_TOLERANCE_MS;
  };
  return Object.fromEntries(Object.entries(ledger).filter((entry) => !isEarlyDelivery(entry)));
}

/**
 * Returns the ledger of `pendingIds` that were scheduled without one. The next ID of each adhan is its pending
 * entry, and shows that the adhan of the date before was delivered.
 */
export function inferLedger(
  pendingIds: string[],
  seriesList: AlertSeries[],
  now: Date,
  deviceTimeZone: string,
): AdhanLedger {
  const ledger: AdhanLedger = {};
  for (const series of seriesList.filter(({ kind }) => kind === 'adhan')) {
    const timestamps = pendingIds
      .filter((id) => parseSeriesKey(id) === series.key)
      .flatMap((id) => parseNotificationTimestamp(id) ?? [])
      .filter((timestamp) => timestamp > now.getTime());
    if (timestamps.length === 0) continue;

    const nextTimestamp = Math.min(...timestamps);
    // The pending adhan is of the date whose current time is within half a day of it.
    const range = {
      now: new Date(nextTimestamp - millisecondsInDay / 2),
      dayCount: 1,
      maxCount: 1,
      deviceTimeZone,
    };
    for (const { date } of listSeriesOccurrences(series, range)) {
      ledger[getLedgerKey(series, date)] = nextTimestamp;
      ledger[getLedgerKey(series, addCivilDays(date, -1))] = now.getTime();
    }
  }
  return ledger;
}
