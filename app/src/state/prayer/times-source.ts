import { atom } from 'jotai/vanilla';

import { mosqueScheduleAtom } from '../mosque/mosque';
import { localeAtom } from '../settings/locale';
import { prayerSettingsAtom } from '../settings/settings';
import { todayAtom } from './today';

/**
 * Names the source of today's times: the mosque's timetable or the method.
 * It calculates no time, so that More opens even if that fails.
 */
export const timesSourceLabelAtom = atom((get) => {
  const { t } = get(localeAtom);
  const importedStarts = get(mosqueScheduleAtom)?.findDay(get(todayAtom))?.start ?? {};
  return Object.keys(importedStarts).length > 0
    ? t('myMosque.timetable')
    : t(`settings.methods.${get(prayerSettingsAtom).method}`);
});
