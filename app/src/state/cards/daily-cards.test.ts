import { listCards } from '@remembrance/content/cards/card-pools';
import { CARD_KINDS } from '@remembrance/content/types/cards';
import fc from 'fast-check';

import { createTestStore } from '../../../test/create-test-store';
import { addCivilDays } from '../../domain/calendar/civil-date';
import { getCardId } from '../../domain/cards/card';
import { refreshAppStore } from '../create-app-store';
import { featuredCardAtom, getBundledCard, todayCardsAtom } from './daily-cards';

const TODAY = '2027-01-09';
const FRIDAY_DATE = '2027-01-15';
const CARD = { kind: 'dua', text: 'نص أول' };
const FEED = { publishedAt: '2027-01-09T00:00:00Z', cards: [{ ...CARD, date: TODAY }] };
const NEWER_CARD = { kind: 'status', text: 'نص ثان' };
const NEWER_FEED = { publishedAt: '2027-01-09T01:00:00Z', cards: [{ ...NEWER_CARD, date: TODAY }] };

const launchWithFeed = (dailyFeed, now) => createTestStore({ now, fakes: { mediaSource: { dailyFeed } } });

async function refreshAfterFirstFeed(secondFeed) {
  const { store, services } = await launchWithFeed(FEED);
  services.mediaSource.dailyFeed = secondFeed;
  await refreshAppStore(store, 'background');
  return store;
}

describe('the bundled pool', () => {
  it('shows at least 366 distinct cards in any year', () => {
    const countYearCards = (startDay) => {
      const dates = Array.from({ length: 365 }, (_, index) => addCivilDays(TODAY, startDay + index));
      return new Set(dates.flatMap((date) => CARD_KINDS.map((kind) => getCardId(getBundledCard(date, kind)))))
        .size;
    };

    fc.assert(
      fc.property(fc.nat(10_000), (startDay) => countYearCards(startDay) >= 366),
      { numRuns: 10 },
    );
  });

  it('has a Friday greeting on Fridays only', () => {
    fc.assert(
      fc.property(fc.nat(10_000), (dayCount) => {
        const status = getBundledCard(addCivilDays(FRIDAY_DATE, dayCount), 'status');
        expect(listCards('friday').includes(status)).toBe(dayCount % 7 === 0);
      }),
    );
  });

  it('supplies the kinds that the feed lacks', async () => {
    const { store } = await launchWithFeed(FEED);

    expect(store.get(todayCardsAtom)).toEqual(
      CARD_KINDS.map((kind) => (kind === 'dua' ? CARD : getBundledCard(TODAY, kind))),
    );
  });

  it('supplies a date that the feed lacks', async () => {
    const { store } = await launchWithFeed(FEED, '2027-01-10T10:00:00Z');

    expect(store.get(featuredCardAtom)).toBe(getBundledCard('2027-01-10', 'dua'));
  });

  it('keeps the Friday greeting on Home when the feed has another kind', async () => {
    const { store } = await launchWithFeed(
      { ...FEED, cards: [{ ...CARD, date: FRIDAY_DATE }] },
      `${FRIDAY_DATE}T10:00:00Z`,
    );

    expect(listCards('friday')).toContain(store.get(featuredCardAtom));
  });
});

describe('a refresh', () => {
  it('replaces the whole stored feed with a newer one', async () => {
    const cards = (await refreshAfterFirstFeed(NEWER_FEED)).get(todayCardsAtom);

    expect(cards).toContainEqual(NEWER_CARD);
    expect(cards).not.toContainEqual(CARD);
  });

  it.each([
    ['fails', null],
    ['is older', { ...NEWER_FEED, publishedAt: '2027-01-08T00:00:00Z' }],
    ['has the same publishedAt', { ...NEWER_FEED, publishedAt: FEED.publishedAt }],
    ['has a publishedAt in the future', { ...NEWER_FEED, publishedAt: '2072-01-09T00:00:00Z' }],
    [
      'refers to a missing verse',
      { ...NEWER_FEED, cards: [{ date: TODAY, kind: 'verse', surah: 1, ayah: 8 }] },
    ],
  ])('keeps the stored feed when the new one %s', async (_name, secondFeed) => {
    const store = await refreshAfterFirstFeed(secondFeed);

    expect(store.get(featuredCardAtom)).toEqual(CARD);
  });

  it('schedules the notification before a background task ends', async () => {
    const { store, services } = await createTestStore();
    services.mediaSource.fetchDailyFeed = () => new Promise((resolve) => setImmediate(resolve, FEED));

    await refreshAppStore(store, 'background');

    expect(services.notifications.listPending()).toContainEqual(
      expect.objectContaining({ link: expect.stringContaining('cards/today') }),
    );
  });
});
