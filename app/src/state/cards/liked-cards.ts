import type { Card } from '@remembrance/content/types/cards';
import { atom } from 'jotai/vanilla';
import { z } from 'zod';

import { cardSchema, getCardId } from '../../domain/cards/card';
import { servicesAtom } from '../core/services';
import { createStoredCollection } from '../storage/stored-atoms';
import { hasCardContent } from './describe-card';

/** Each record holds the whole card, so it outlasts the pool or feed that it came from. */
export const likedCards = createStoredCollection({
  key: 'likedCards',
  version: 1,
  schema: z.object({ card: cardSchema, likedAt: z.iso.datetime() }),
  isBackedUp: true,
});

/** Newest first. */
export const likedCardListAtom = atom((get) =>
  get(likedCards.recordsAtom)
    .filter(({ card }) => hasCardContent(card))
    .sort((first, second) => Date.parse(second.likedAt) - Date.parse(first.likedAt))
    .map(({ card }) => card),
);

export const toggleCardLikeAtom = atom(null, (get, set, card: Card) => {
  const { clock, haptics } = get(servicesAtom);
  set(likedCards.getRecordAtom(getCardId(card)), (like) =>
    like ? undefined : { card, likedAt: clock.getNow().toISOString() },
  );
  haptics.playPattern('selection');
});
