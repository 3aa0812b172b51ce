import { atom } from 'jotai/vanilla';

import { localeAtom } from '../settings/locale';
import { prayerSettingsAtom } from '../settings/settings';
import { prayerScheduleAtom } from './prayer-times';

/** Names the source of today's times: the mosque's timetable or the method. */
export const timesSourceLabelAtom = atom((get) => {
  const { t } = get(localeAtom);
  return get(prayerScheduleAtom)?.todayTimes.importedTimeNames.length
    ? t('myMosque.timetable')
    : t(`settings.methods.${get(prayerSettingsAtom).method}`);
});
