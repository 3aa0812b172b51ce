import type { Card } from '@remembrance/content/types/cards';
import * as v from 'valibot';

import { integerSchema } from '../storage/primitive-schemas';
import { hashText } from '../text/hash-text';
import { localizedTextSchema } from '../text/localized-text-schema';

const imageKey = v.optional(v.string());

export const cardSchema: v.GenericSchema<unknown, Card> = v.union([
  v.object({ kind: v.literal('verse'), surah: integerSchema, ayah: integerSchema, imageKey }),
  v.object({ kind: v.picklist(['dhikr', 'dua']), catalogId: v.string() }),
  v.object({
    kind: v.picklist(['dhikr', 'dua', 'status']),
    text: v.string(),
    translation: v.optional(v.string()),
    source: v.optional(localizedTextSchema),
    imageKey,
  }),
]);

/** Depends only on the card's words, so a like follows the card into any pool or feed. */
export function getCardId(card: Card): string {
  if (card.kind === 'verse') return `verse-${card.surah}-${card.ayah}`;
  return 'catalogId' in card ? `catalog-${card.catalogId}` : `text-${hashText(card.text)}`;
}
