import { isValidReference } from '@remembrance/content/quran/positions';
import { atom } from 'jotai/vanilla';
import * as v from 'valibot';

import { MAX_DRILL_PASS_COUNT } from '../../domain/memorization/drill';
import { MAX_DAILY_PAGE_COUNT } from '../../domain/memorization/revision';
import { passageSchema } from '../../domain/recitation/passage-sequence';
import { integerSchema } from '../../domain/storage/primitive-schemas';
import { createStoredAtom } from '../storage/stored-atoms';

const settingsSchema = v.object({
  /** Null follows the amount that is memorized. */
  dailyPageCount: v.nullable(v.pipe(integerSchema, v.minValue(1), v.maxValue(MAX_DAILY_PAGE_COUNT))),
  passCount: v.pipe(integerSchema, v.minValue(1), v.maxValue(MAX_DRILL_PASS_COUNT)),
  hasPause: v.boolean(),
  /** The passage of the latest drill. */
  drillPassage: v.nullable(
    v.pipe(
      passageSchema,
      v.check(
        ({ surah, firstAyah, lastAyah }) =>
          firstAyah <= lastAyah && isValidReference({ surah, ayah: lastAyah }),
      ),
    ),
  ),
});

type MemorizationSettings = v.InferOutput<typeof settingsSchema>;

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
