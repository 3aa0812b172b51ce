import { MAX_DAILY_FEED_BYTES } from '@remembrance/api/daily-feed';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { createHttpMediaSource } from './http-media-source';

const RECITER = { id: 'husary', name: { en: 'Al-Husary', ar: 'الحصري' }, style: 'murattal', recordings: [] };
const FEED = {
  publishedAt: '2027-01-09T00:00:00Z',
  cards: [{ date: '2027-01-09', kind: 'verse', surah: 94, ayah: 6 }],
};

let bodiesByPath;
let requestHeaders;
let mediaSource;

const server = createServer((request, response) => {
  requestHeaders = request.headers;
  response
    .writeHead(request.url in bodiesByPath ? 200 : 404, { Connection: 'close' })
    .end(bodiesByPath[request.url]);
});

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  mediaSource = createHttpMediaSource(`http://127.0.0.1:${server.address().port}/`);
});
afterAll(() => once(server.close(), 'close'));

it('lists the reciters of the catalog', async () => {
  bodiesByPath = { '/media/catalog.json': JSON.stringify({ reciters: [RECITER], adhanVoices: [] }) };

  expect(await mediaSource.listReciters()).toEqual([RECITER]);
});

it('rejects a reciter id that is not safe as a directory name', async () => {
  bodiesByPath = {
    '/media/catalog.json': JSON.stringify({ reciters: [{ ...RECITER, id: '../x' }], adhanVoices: [] }),
  };

  await expect(mediaSource.listReciters()).rejects.toThrow('Invalid format');
});

it('rejects an error status', async () => {
  bodiesByPath = {};

  await expect(mediaSource.fetchVerseTimings({ reciterId: 'husary', surah: 1 })).rejects.toThrow(
    '/media/recitations/husary/001.json returned status 404',
  );
});

it('fetches the feed', async () => {
  bodiesByPath = { '/media/feed/daily.json': JSON.stringify(FEED) };

  expect(await mediaSource.fetchDailyFeed()).toEqual(FEED);
});

it('sends no token or cookie', async () => {
  bodiesByPath = { '/media/feed/daily.json': JSON.stringify(FEED) };

  await mediaSource.fetchDailyFeed();

  expect([requestHeaders.authorization, requestHeaders.cookie]).toEqual([undefined, undefined]);
});

it('rejects a feed above the size limit', async () => {
  bodiesByPath = { '/media/feed/daily.json': JSON.stringify(FEED).padEnd(MAX_DAILY_FEED_BYTES + 1) };

  await expect(mediaSource.fetchDailyFeed()).rejects.toThrow(`more than ${MAX_DAILY_FEED_BYTES} bytes`);
});

it('lists no editions for a server that has published none', async () => {
  bodiesByPath = {};

  expect(await mediaSource.listEditions()).toEqual([]);
});

it('rejects an edition file name that is not safe in a path', async () => {
  const files = [{ name: '../x', byteCount: 1, sha256: '0'.repeat(64) }];
  bodiesByPath = {
    '/media/editions/catalog.json': JSON.stringify({ editions: [{ id: 'en-itani', files }] }),
  };

  await expect(mediaSource.listEditions()).rejects.toThrow('Invalid format');
});
