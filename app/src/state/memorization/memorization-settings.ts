import { isValidReference } from '@remembrance/content/quran/positions';
import { atom } from 'jotai/vanilla';
import { z } from 'zod';

import { MAX_DRILL_PASS_COUNT } from '../../domain/memorization/drill';
import { MAX_DAILY_PAGE_COUNT } from '../../domain/memorization/revision';
import { passageSchema } from '../../domain/recitation/passage-sequence';
import { createStoredAtom } from '../storage/stored-atoms';

const settingsSchema = z.object({
  /** Null follows the amount that is memorized. */
  dailyPageCount: z.int().min(1).max(MAX_DAILY_PAGE_COUNT).nullable(),
  passCount: z.int().min(1).max(MAX_DRILL_PASS_COUNT),
  hasPause: z.boolean(),
  /** The passage of the latest drill. */
  drillPassage: passageSchema
    .refine(
      ({ surah, firstAyah, lastAyah }) =>
        firstAyah <= lastAyah && isValidReference({ surah, ayah: lastAyah }),
    )
    .nullable(),
});

type MemorizationSettings = z.infer<typeof settingsSchema>;

export const memorizationSettingsAtom = createStoredAtom<MemorizationSettings>({
  key: 'memorizationSettings',
  version: 1,
  schema: settingsSchema,
  defaultValue: { dailyPageCount: null, passCount: 5, hasPause: false, drillPassage: null },
  isBackedUp: true,
});

export const updateMemorizationSettingsAtom = atom(
  null,
  (_get, set, changes: Partial<MemorizationSettings>) =>
    set(memorizationSettingsAtom, (settings) => ({ ...settings, ...changes })),
);
