import { atom } from 'jotai/vanilla';
import * as v from 'valibot';

import type { AlertSeries } from '../../domain/notifications/alert-series';
import { getEarliestTriggerTime } from '../../domain/notifications/notification-request';
import { isoInstantSchema } from '../../domain/storage/primitive-schemas';
import { isForegroundAtom } from '../core/device';
import { servicesAtom } from '../core/services';
import { gpsLocationAtom, hasLeftTimeZoneAtom } from '../location/location';
import { localeAtom } from '../settings/locale';
import { createStoredAtom } from '../storage/stored-atoms';
import { createFeatureSeries } from './feature-series';

/** The ISO instant of the notification that explains the pause, or null without a pause. */
export const travelNoticeTimeAtom = createStoredAtom({
  key: 'travelNoticeTime',
  version: 1,
  schema: v.nullable(isoInstantSchema),
  defaultValue: null,
  isBackedUp: false,
});

/** While true, no alert that follows the prayer times is scheduled, because they are those of the previous city. */
export const isPausedForTravelAtom = atom(
  (get) => get(travelNoticeTimeAtom) !== null && get(hasLeftTimeZoneAtom),
);

/** Starts the pause only in the background, where the app cannot read the position, and only if it stops an alert. */
export const updateTravelPauseAtom = atom(null, (get, set, seriesList: AlertSeries[]) => {
  if (!get(hasLeftTimeZoneAtom)) {
    set(travelNoticeTimeAtom, null);
  } else if (!get(isForegroundAtom) && seriesList.some(({ recurrence }) => recurrence.type === 'solar')) {
    set(travelNoticeTimeAtom, getEarliestTriggerTime(get(servicesAtom).clock.getNow()).toISOString());
  }
});

export const travelNoticeSeriesAtom = atom((get): AlertSeries[] => {
  const time = get(travelNoticeTimeAtom);
  if (time === null || get(gpsLocationAtom) === null) return [];
  const { t } = get(localeAtom);
  return [
    createFeatureSeries(t, {
      key: 'travel-notice',
      title: t('alerts.problems.pausedForTravel.title'),
      body: t('alerts.travelNotice'),
      link: 'prayer',
      recurrence: { type: 'once', time: new Date(time) },
    }),
  ];
});
