import type { Card, CardKind } from '../types/cards';

export type CardPoolId = CardKind | 'friday' | 'assorted';

const POOL_LOADERS: Record<CardPoolId, () => readonly Card[]> = {
  verse: () => require('../../cards/verses.json'),
  dhikr: () => require('../../cards/adhkar.json'),
  dua: () => require('../../cards/supplications.json'),
  status: () => require('../../cards/statuses.json'),
  friday: () => require('../../cards/friday-greetings.json'),
  assorted: () => require('../../cards/assorted.json'),
};

/** Loads no other pool, and none of the texts that the cards refer to. */
export function listCards(poolId: CardPoolId): readonly Card[] {
  return POOL_LOADERS[poolId]();
}

/** Returns the card at `index`, which wraps around at both ends of the pool. */
export function getPoolCard(poolId: CardPoolId, index: number): Card {
  const cards = listCards(poolId);
  const card = cards.at(index % cards.length);
  if (card === undefined) throw new RangeError(`poolId must identify a non-empty pool, received ${poolId}`);
  return card;
}
