import path from 'node:path';

import { getCardId } from '../../app/src/domain/cards/card';
import { DEFAULT_CARD_SETTINGS, type CardSettings } from '../../app/src/domain/cards/card-settings';
import { MAX_CONTENT_WIDTH } from '../../app/src/ui/tokens/layout';
import { listCards } from '../../content/src/cards/card-pools';
import type { Card } from '../../content/src/types/cards';
import { defineScene, type SceneContext } from '../support/define-scene';
import { expect } from '../support/fixtures';

const PALE_IMAGE_PATH = path.join(__dirname, '../../app/assets/backgrounds/rosette-light.webp');
const SHORTEST_DHIKR: Card = { kind: 'dhikr', catalogId: 'praise-allahu-akbar' };

const storeLike = (card: Card) => ({
  [`likedCards/${getCardId(card)}`]: { card, likedAt: '2027-01-01T10:00:00Z' },
});

async function expectTextToFit({ page }: SceneContext) {
  const content = page.getByTestId('fitted-content');
  await expect(content).toHaveCSS('opacity', '1');
  const overflowHeight = await content.evaluate(
    (element) => element.clientHeight - element.parentElement.clientHeight,
  );
  expect(overflowHeight).toBeLessThanOrEqual(0);
}

function defineShareScene(name: string, card: Card, settings: Partial<CardSettings>) {
  defineScene(`cards-share-${name}`, async (context) => {
    const { openApp, pressControl, t } = context;
    await openApp('cards/today', {
      storedValues: { ...storeLike(card), cardSettings: { ...DEFAULT_CARD_SETTINGS, ...settings } },
    });
    await pressControl(t('cards.tabs.liked'), 'radio');
    await pressControl(t('common.share'));
    await expectTextToFit(context);
  });
}

function defineHomeScene(name: string, now?: string) {
  defineScene(`cards-home-${name}`, async ({ openApp, page, t }) => {
    await openApp('', { now });
    await page.getByRole('button', { name: t('cards.moreToday') }).evaluate((link) => link.scrollIntoView());
  });
}

defineHomeScene('verse');
defineHomeScene('friday', '2027-01-15T08:00:00Z');

defineScene('cards-today', ({ openApp }) => openApp('cards/today'));
defineScene('cards-liked', async ({ openApp, pressControl, t }) => {
  const supplication: Card = { kind: 'dua', catalogId: 'supplications-steadfast-heart' };
  await openApp('cards/today', {
    storedValues: { ...storeLike(SHORTEST_DHIKR), ...storeLike(supplication) },
  });
  await pressControl(t('cards.tabs.liked'), 'radio');
});
defineScene('cards-liked-empty', async ({ openApp, pressControl, t }) => {
  await openApp('cards/today');
  await pressControl(t('cards.tabs.liked'), 'radio');
});

defineScene('cards-assorted', async ({ openApp, page, t }) => {
  await openApp('cards');
  const artworkBox = await page.getByTestId('card-artwork').last().boundingBox();
  const shareButtonBox = await page.getByRole('button', { name: t('common.share') }).boundingBox();
  expect(artworkBox.width).toBeLessThanOrEqual(MAX_CONTENT_WIDTH);
  expect(shareButtonBox.width).toBeLessThan(artworkBox.width);
});
defineScene('cards-assorted-long', ({ openApp }) =>
  openApp('cards', {
    storedValues: {
      assortedCardIndex: 61,
      cardSettings: { ...DEFAULT_CARD_SETTINGS, backgroundId: 'rosette' },
    },
  }),
);
defineScene('cards-backgrounds', async ({ openApp, pressControl, t }) => {
  await openApp('cards');
  await pressControl(t('cards.background'));
});

defineShareScene('shortest', SHORTEST_DHIKR, { backgroundId: 'lanterns' });
defineShareScene(
  'ayat-al-kursi',
  { kind: 'verse', surah: 2, ayah: 255 },
  { backgroundId: 'dawn', imageFormat: 'story' },
);
defineShareScene('series', { kind: 'dhikr', catalogId: 'sleep-al-mulk' }, {});
defineShareScene('longest', { kind: 'verse', surah: 2, ayah: 282 }, {});

defineScene('cards-share-feed-image', async (context) => {
  const { page, openApp, pressControl, t } = context;
  await page.route('**/media/bg/*', (route) => route.fulfill({ path: PALE_IMAGE_PATH }));
  const card = { ...listCards('friday')[3], date: '2027-01-09', imageKey: 'bg/pale.webp' };
  await openApp('', {
    fakes: { mediaSource: { dailyFeed: { publishedAt: '2027-01-09T00:00:00Z', cards: [card] } } },
  });
  await pressControl(t('common.share'));
  await expectTextToFit(context);
});
