import { atom } from 'jotai/vanilla';
import * as v from 'valibot';

import {
  applyUserChanges,
  getDefaultPrayerSettings,
  prayerSettingsSchema,
  type PrayerSettings,
} from '../../domain/prayer/prayer-settings';
import type { PrayerTimeName } from '../../domain/prayer/prayer-times';
import { migratePrayerSettings } from '../../domain/prayer/upgrade-prayer-settings';
import {
  DEFAULT_DISPLAY_SETTINGS,
  displaySettingsSchema,
  migrateDisplaySettings,
  type DisplaySettings,
} from '../../domain/settings/display-settings';
import { createStoredAtom } from '../storage/stored-atoms';

export const displaySettingsAtom = createStoredAtom({
  key: 'displaySettings',
  version: 2,
  migrate: migrateDisplaySettings,
  schema: displaySettingsSchema,
  defaultValue: DEFAULT_DISPLAY_SETTINGS,
  isBackedUp: true,
});

export const updateDisplaySettingsAtom = atom(null, (_get, set, changes: Partial<DisplaySettings>) =>
  set(displaySettingsAtom, (settings) => ({ ...settings, ...changes })),
);

export const prayerSettingsAtom = createStoredAtom({
  key: 'prayerSettings',
  version: 3,
  schema: prayerSettingsSchema,
  migrate: migratePrayerSettings,
  defaultValue: getDefaultPrayerSettings(''),
  isBackedUp: true,
});

export const updatePrayerSettingsAtom = atom(null, (_get, set, changes: Partial<PrayerSettings>) =>
  set(prayerSettingsAtom, (settings) => applyUserChanges(settings, changes)),
);

export const setPrayerOffsetAtom = atom(null, (get, set, name: PrayerTimeName, minutes: number) =>
  set(updatePrayerSettingsAtom, { offsets: { ...get(prayerSettingsAtom).offsets, [name]: minutes } }),
);

export const ONBOARDING_STEPS = ['language', 'location', 'times', 'notifications'] as const;
export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

export const onboardingStepAtom = createStoredAtom<OnboardingStep | 'complete'>({
  key: 'onboardingStep',
  version: 1,
  schema: v.picklist([...ONBOARDING_STEPS, 'complete']),
  defaultValue: 'language',
  isBackedUp: false,
});
