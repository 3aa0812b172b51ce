import { z } from 'zod';

import { BACKGROUND_IDS } from '../appearance/appearance';

export const IMAGE_FORMATS = ['square', 'story'] as const;

export type ImageFormat = (typeof IMAGE_FORMATS)[number];

/** In pixels. */
export const IMAGE_SIZES: Record<ImageFormat, { width: number; height: number }> = {
  square: { width: 1080, height: 1080 },
  story: { width: 1080, height: 1920 },
};

export const cardSettingsSchema = z.object({
  backgroundId: z.enum(BACKGROUND_IDS),
  imageFormat: z.enum(IMAGE_FORMATS),
  isNotificationEnabled: z.boolean(),
});

export type CardSettings = z.infer<typeof cardSettingsSchema>;

export const DEFAULT_CARD_SETTINGS: CardSettings = {
  backgroundId: 'mihrab',
  imageFormat: 'square',
  isNotificationEnabled: true,
};
