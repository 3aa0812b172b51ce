import { MUSHAF_IDS } from '@remembrance/content/types/mushaf';
import * as v from 'valibot';

import { clampNumber } from '../math/clamp-number';
import { integerSchema } from '../storage/primitive-schemas';

/** Its pages are bundled, and its fonts download as they are needed. */
export const DEFAULT_MUSHAF_ID = 'mushaf-madinah';

export const ZOOM_PERCENT = { min: 100, max: 300, step: 20 } as const;

export const mushafSettingsSchema = v.object({
  editionId: v.picklist(MUSHAF_IDS),
  zoomPercent: v.pipe(integerSchema, v.minValue(ZOOM_PERCENT.min), v.maxValue(ZOOM_PERCENT.max)),
  isSepia: v.boolean(),
});

export type MushafSettings = v.InferOutput<typeof mushafSettingsSchema>;

export const DEFAULT_MUSHAF_SETTINGS: MushafSettings = {
  editionId: DEFAULT_MUSHAF_ID,
  zoomPercent: 100,
  isSepia: false,
};

export interface PercentRange {
  min: number;
  max: number;
  step: number;
}

/** Returns the step of `range` that is nearest to `percent` times `scale`. */
export function scalePercent(percent: number, scale: number, { min, max, step }: PercentRange): number {
  return clampNumber(Math.round((percent * scale) / step) * step, min, max);
}
