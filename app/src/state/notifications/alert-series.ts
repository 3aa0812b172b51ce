import { atom, type Atom, type Getter } from 'jotai/vanilla';

import { DEFAULT_TONE_ID } from '../../domain/alerts/tones';
import type { AlertSeries } from '../../domain/notifications/alert-series';
import { createToneChannel } from '../alerts/tone-channel';
import { isPausedForTravelAtom } from '../alerts/travel-pause';
import { servicesAtom } from '../core/services';
import { stateModulesAtom } from '../core/state-module';
import { localeAtom } from '../settings/locale';

/** Returns the series of all `seriesAtoms`. An atom that throws is logged and left out. */
export function readSeriesAtoms(get: Getter, seriesAtoms: Atom<AlertSeries[]>[]): AlertSeries[] {
  return seriesAtoms.flatMap((seriesAtom) => {
    try {
      return get(seriesAtom);
    } catch (error) {
      get(servicesAtom).logger.logError('Reading an alertSeriesAtom failed; its alerts are left out', error);
      return [];
    }
  });
}

/** Returns a copy of `series` that never throws: a failed time is skipped, and failed content shows the label. */
function guardSeries(get: Getter, series: AlertSeries): AlertSeries {
  const { logger } = get(servicesAtom);
  const { t } = get(localeAtom);
  const { key, label, recurrence } = series;
  function callWithFallback<Value>(getValue: () => Value, getFallback: () => Value): Value {
    try {
      return getValue();
    } catch (error) {
      logger.logError(`The alert series with key="${key}" failed`, error);
      return getFallback();
    }
  }
  return {
    ...series,
    recurrence:
      recurrence.type === 'solar'
        ? {
            ...recurrence,
            getTime: (date) =>
              callWithFallback(
                () => recurrence.getTime(date),
                () => null,
              ),
          }
        : recurrence,
    createContent: (time, date) =>
      callWithFallback(
        () => series.createContent(time, date),
        () => ({ title: label, body: '', link: '', channel: createToneChannel(t, DEFAULT_TONE_ID) }),
      ),
  };
}

/**
 * Every alert that is turned on and not paused. It changes with the settings, the location and the language, not
 * each minute. A fault in one feature's alerts has no effect on the others.
 */
export const alertSeriesAtom = atom((get) => {
  const seriesAtoms = get(stateModulesAtom).flatMap((module) => module.alertSeriesAtom ?? []);
  const isPausedForTravel = get(isPausedForTravelAtom);
  return readSeriesAtoms(get, seriesAtoms)
    .filter(({ recurrence }) => !(isPausedForTravel && recurrence.type === 'solar'))
    .map((series) => guardSeries(get, series));
});
