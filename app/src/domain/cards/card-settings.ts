import * as v from 'valibot';

import { BACKGROUND_IDS } from '../appearance/appearance';

export const IMAGE_FORMATS = ['square', 'story'] as const;

export type ImageFormat = (typeof IMAGE_FORMATS)[number];

/** In pixels. */
export const IMAGE_SIZES: Record<ImageFormat, { width: number; height: number }> = {
  square: { width: 1080, height: 1080 },
  story: { width: 1080, height: 1920 },
};

export const cardSettingsSchema = v.object({
  backgroundId: v.picklist(BACKGROUND_IDS),
  imageFormat: v.picklist(IMAGE_FORMATS),
  isNotificationEnabled: v.boolean(),
});

export type CardSettings = v.InferOutput<typeof cardSettingsSchema>;

export const DEFAULT_CARD_SETTINGS: CardSettings = {
  backgroundId: 'mihrab',
  imageFormat: 'square',
  isNotificationEnabled: true,
};
