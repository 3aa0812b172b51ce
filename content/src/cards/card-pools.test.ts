import { findDhikr, getDhikr } from '../adhkar/catalog';
import { findPrimarySource } from '../adhkar/gradings';
import { resolveDhikrText } from '../adhkar/resolve-text';
import { nodeContentReader } from '../files/node-content-reader';
import { isValidReference } from '../quran/positions';
import { getBundledEntry } from '../editions/test/bundled-texts';
import { loadVerseSearchIndex } from '../quran/search-verses';
import { getBundledVerse } from '../quran/test/bundled-verses';
import { findPhrase } from '../search/phrase-index';
import { normalizeSearchText } from '../text/normalize';
import { CARD_KINDS } from '../types/cards';
import { listCards } from './card-pools';

const DAILY_CARDS = [...CARD_KINDS, 'friday'].flatMap(listCards);
const ALL_CARDS = [...DAILY_CARDS, ...listCards('assorted')];
const VERSE_CARDS = ALL_CARDS.filter(({ kind }) => kind === 'verse');
const STATUS_CARDS = ALL_CARDS.filter(({ kind }) => kind === 'status');
const CATALOG_IDS = ALL_CARDS.flatMap(({ catalogId }) => catalogId ?? []);

function getCardText(card) {
  if (card.kind === 'verse') return getBundledVerse(card.surah, card.ayah).standardText;
  return card.text ?? resolveDhikrText(getDhikr(card.catalogId)).plainText;
}

const countDistinctTexts = (cards) =>
  new Set(cards.map((card) => normalizeSearchText(getCardText(card)))).size;

it('has at least 366 daily cards', () => {
  expect(DAILY_CARDS.length).toBeGreaterThanOrEqual(366);
});

it('repeats no text among the daily cards', () => {
  expect(countDistinctTexts(DAILY_CARDS)).toBe(DAILY_CARDS.length);
});

it('has at least 60 distinct assorted cards', () => {
  expect(countDistinctTexts(listCards('assorted'))).toBeGreaterThanOrEqual(60);
});

it.each(CARD_KINDS)('has only cards of its own kind in the %s pool', (kind) => {
  expect(listCards(kind).filter((card) => card.kind !== kind)).toEqual([]);
});

it('refers only to existing verses', () => {
  expect(VERSE_CARDS.filter((card) => !isValidReference(card))).toEqual([]);
});

it('has no verse whose translation runs into an adjacent verse', () => {
  const isIncomplete = (text) => !/[.?!]["\]]*$/.test(text) || text.split('"').length % 2 === 0;

  expect(
    VERSE_CARDS.filter(({ surah, ayah }) => isIncomplete(getBundledEntry('en-sahih', surah, ayah))),
  ).toEqual([]);
});

it('refers only to existing catalog entries', () => {
  expect(CATALOG_IDS.filter((id) => findDhikr(id) === null)).toEqual([]);
});

it('uses no catalog entry whose grading is disputed or unverified', () => {
  const isUnverified = (dhikr) => dhikr.dispute || findPrimarySource(dhikr)?.collection === 'hisn-al-muslim';

  expect(CATALOG_IDS.filter((id) => isUnverified(getDhikr(id)))).toEqual([]);
});

it('has each status in both languages, with no source', () => {
  for (const card of STATUS_CARDS) {
    expect(card).toEqual({
      kind: 'status',
      text: expect.stringMatching(/^[^a-z]+$/i),
      translation: expect.stringMatching(/^[A-Z]/),
    });
  }
});

it('has no status that is an uncredited verse', async () => {
  const { arabic, parseQuery } = await loadVerseSearchIndex('ar', nodeContentReader);

  expect(STATUS_CARDS.filter(({ text }) => findPhrase(arabic.phrases, parseQuery(text)).length > 0)).toEqual(
    [],
  );
});
