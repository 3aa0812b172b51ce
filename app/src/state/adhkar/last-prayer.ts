import { atom } from 'jotai/vanilla';

import { prayerScheduleAtom } from '../prayer/prayer-times';

/** Null without a location. */
export const lastPrayerNameAtom = atom((get) => get(prayerScheduleAtom)?.period.previous.name ?? null);
