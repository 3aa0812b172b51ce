import { getPoolCard, listCards } from '@remembrance/content/cards/card-pools';
import { atom } from 'jotai/vanilla';
import * as v from 'valibot';

import { integerSchema } from '../../domain/storage/primitive-schemas';
import { createStoredAtom } from '../storage/stored-atoms';

/** Stored, so that each visit continues from the last card. */
export const assortedCardIndexAtom = createStoredAtom({
  key: 'assortedCardIndex',
  version: 1,
  schema: v.pipe(integerSchema, v.minValue(0)),
  defaultValue: 0,
  isBackedUp: false,
});

export const assortedCardAtom = atom((get) => {
  const cardCount = listCards('assorted').length;
  const index = get(assortedCardIndexAtom) % cardCount;
  return { card: getPoolCard('assorted', index), cardNumber: index + 1, cardCount };
});

/** Moves by `step`, which is 1 or -1, and wraps around at both ends. */
export const stepAssortedCardAtom = atom(null, (get, set, step: number) => {
  const { cardCount } = get(assortedCardAtom);
  set(assortedCardIndexAtom, (index) => (index + step + cardCount) % cardCount);
});
