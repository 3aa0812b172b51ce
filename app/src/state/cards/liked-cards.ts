import type { Card } from '@remembrance/content/types/cards';
import { atom } from 'jotai/vanilla';
import * as v from 'valibot';

import { cardSchema, getCardId } from '../../domain/cards/card';
import { sortBy } from '../../domain/collections/sort-by';
import { isoInstantSchema } from '../../domain/storage/primitive-schemas';
import type { Locale } from '../../i18n/locale';
import { servicesAtom } from '../core/services';
import { formatVerseTitle } from '../quran/format-titles';
import { localeAtom } from '../settings/locale';
import { createDeleteAction } from '../storage/deleted-records';
import { createStoredCollection } from '../storage/stored-atoms';
import { describeCard, hasCardContent } from './describe-card';

/** Each record holds the whole card, so it outlasts the pool or feed that it came from. */
export const likedCards = createStoredCollection({
  key: 'likedCards',
  version: 1,
  schema: v.object({ card: cardSchema, likedAt: isoInstantSchema }),
  isBackedUp: true,
  getRecordId: ({ card }) => getCardId(card),
  summary: { icon: 'heart', getLabel: (t) => t('backup.summary.items.likes'), countItems: () => 1 },
});

/** Newest first. */
export const likedCardListAtom = atom((get) => {
  const records = get(likedCards.recordsAtom).filter(({ card }) => hasCardContent(card));
  return sortBy(records, ({ likedAt }) => -Date.parse(likedAt)).map(({ card }) => card);
});

/** The list of deleted records has no Quran font, so it names a passage by its citation. */
function formatDeletedTitle(card: Card, locale: Locale): string {
  if (card.kind === 'verse') return formatVerseTitle(locale, card);
  const { isQuran, citation, text } = describeCard(card, locale);
  return (isQuran ? citation : null) ?? text;
}

const deleteLikeAtom = createDeleteAction(likedCards, (get, { card }) => {
  const locale = get(localeAtom);
  return { message: locale.t('backup.deletions.likeRemoved'), title: formatDeletedTitle(card, locale) };
});

export const toggleCardLikeAtom = atom(null, (get, set, card: Card) => {
  const { clock, haptics } = get(servicesAtom);
  const id = getCardId(card);
  if (get(likedCards.getRecordAtom(id))) set(deleteLikeAtom, id);
  else set(likedCards.getRecordAtom(id), { card, likedAt: clock.getNow().toISOString() });
  haptics.playPattern('selection');
});
