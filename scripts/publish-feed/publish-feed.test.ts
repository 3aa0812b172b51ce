import { DAILY_FEED_KEY, dailyFeedSchema, MAX_FEED_TEXT_LENGTH } from '@remembrance/api/daily-feed';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import * as v from 'valibot';

import { addCivilDays } from '../../app/src/domain/calendar/civil-date';
import { MAX_IMAGE_BYTES, publishFeed } from './publish-feed';

const NOW = new Date('2025-03-01T06:00:00Z');
const CARD = { date: '2025-03-01', kind: 'dua', text: '…', imageKey: 'bg/12.jpg' };
const JPEG_CONTENT = '\xff\xd8\xff first image';

let directory;

const getMediaPath = (key = '') => path.join(directory, 'media', key);
const writeImage = (content) => writeFileSync(path.join(directory, CARD.imageKey), content, 'latin1');

function publishCards(cards) {
  writeFileSync(path.join(directory, 'cards.json'), JSON.stringify(cards));
  return publishFeed(path.join(directory, 'cards.json'), getMediaPath(), NOW);
}

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'publish-feed-'));
  mkdirSync(path.join(directory, 'bg'));
  writeImage(JPEG_CONTENT);
});
afterEach(() => rmSync(directory, { recursive: true }));

it('writes a feed that the app accepts', async () => {
  await publishCards([CARD]);

  const feed = v.parse(dailyFeedSchema, JSON.parse(readFileSync(getMediaPath(DAILY_FEED_KEY), 'utf8')));
  expect(feed).toEqual({ publishedAt: NOW.toISOString(), cards: [CARD] });
});

it('copies the images of the cards', async () => {
  await publishCards([CARD]);

  expect(readFileSync(getMediaPath(CARD.imageKey), 'latin1')).toBe(JPEG_CONTENT);
});

const OVERSIZED_CARDS = Array.from({ length: 300 }, (_, index) => ({
  ...CARD,
  date: addCivilDays(CARD.date, index),
  text: 'ن'.repeat(MAX_FEED_TEXT_LENGTH),
}));

it.each([
  ['no cards', [], 'Invalid length'],
  ['an impossible date', [{ ...CARD, date: '2025-02-30' }], 'at 0.date'],
  ['two cards of one kind on a date', [CARD, CARD], 'at most one card of each kind'],
  ['a verse given as text', [{ ...CARD, kind: 'verse' }], 'at 0.surah'],
  ['a verse beyond its surah', [{ date: CARD.date, kind: 'verse', surah: 1, ayah: 8 }], '1:8'],
  ['an imageKey outside bg/', [{ ...CARD, imageKey: '../12.jpg' }], 'at 0.imageKey'],
  ['a missing image', [{ ...CARD, imageKey: 'bg/13.jpg' }], '13.jpg'],
  ['too many bytes', OVERSIZED_CARDS, 'the limit is'],
])('publishes nothing for %s', async (_name, cards, expectedMessage) => {
  await expect(publishCards(cards)).rejects.toThrow(expectedMessage);

  expect(existsSync(getMediaPath())).toBe(false);
});

it.each([
  ['of another format', '<html>', 'is not a .jpg image'],
  ['above the size limit', JPEG_CONTENT.padEnd(MAX_IMAGE_BYTES + 1), 'the limit is'],
])('rejects an image %s', async (_name, content, expectedMessage) => {
  writeImage(content);

  await expect(publishCards([CARD])).rejects.toThrow(expectedMessage);
});

it('rejects a changed image under a published key', async () => {
  await publishCards([CARD]);
  writeImage('\xff\xd8\xff second image');

  await expect(publishCards([CARD])).rejects.toThrow('use a new imageKey');
});
