import type { Card } from '@remembrance/content/types/cards';
import { z } from 'zod';

import { hashText } from '../text/hash-text';
import { localizedTextSchema } from '../text/localized-text-schema';

const imageKey = z.string().optional();

export const cardSchema: z.ZodType<Card> = z.union([
  z.object({ kind: z.literal('verse'), surah: z.int(), ayah: z.int(), imageKey }),
  z.object({ kind: z.enum(['dhikr', 'dua']), catalogId: z.string() }),
  z.object({
    kind: z.enum(['dhikr', 'dua', 'status']),
    text: z.string(),
    translation: z.string().optional(),
    source: localizedTextSchema.optional(),
    imageKey,
  }),
]);

/** Depends only on the card's words, so a like follows the card into any pool or feed. */
export function getCardId(card: Card): string {
  if (card.kind === 'verse') return `verse-${card.surah}-${card.ayah}`;
  return 'catalogId' in card ? `catalog-${card.catalogId}` : `text-${hashText(card.text)}`;
}
