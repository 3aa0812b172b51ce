import {
  DAILY_FEED_KEY,
  feedCardsSchema,
  MAX_DAILY_FEED_BYTES,
  type DailyFeed,
  type FeedCard,
} from '@remembrance/api/daily-feed';
import { isValidReference } from '@remembrance/content/quran/positions';
import { existsSync } from 'node:fs';
import { copyFile, readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import * as v from 'valibot';

import { publishFile, replaceFile } from '../import-media/publish-file';

export const MAX_IMAGE_BYTES = 1024 * 1024;

/** The first bytes of a file, read as Latin-1, by extension. */
const IMAGE_SIGNATURES: Record<string, RegExp> = {
  '.jpg': /^\xff\xd8\xff/,
  '.png': /^\x89PNG/,
  '.webp': /^RIFF.{4}WEBP/s,
};

async function readCards(cardsPath: string): Promise<FeedCard[]> {
  const result = v.safeParse(feedCardsSchema, JSON.parse(await readFile(cardsPath, 'utf8')));
  if (!result.success) throw new Error(`${cardsPath} is invalid:\n${v.summarize(result.issues)}`);
  for (const card of result.output) {
    if (card.kind === 'verse' && !isValidReference(card))
      throw new RangeError(
        `The card for ${card.date} refers to ${card.surah}:${card.ayah}, which is not a verse`,
      );
  }
  return result.output;
}

async function validateImage(sourcePath: string, publishedPath: string): Promise<void> {
  const { size: byteCount } = await stat(sourcePath);
  if (byteCount > MAX_IMAGE_BYTES)
    throw new RangeError(`${sourcePath} has ${byteCount} bytes; the limit is ${MAX_IMAGE_BYTES}`);
  const content = await readFile(sourcePath, 'latin1');
  const extension = path.extname(sourcePath);
  if (!IMAGE_SIGNATURES[extension]?.test(content))
    throw new Error(`${sourcePath} is not a ${extension} image`);
  if (existsSync(publishedPath) && (await readFile(publishedPath, 'latin1')) !== content)
    throw new Error(
      `${sourcePath} differs from the published image, which phones have cached: use a new imageKey`,
    );
}

/**
 * Publishes the cards in `cardsPath` and their images, whose keys are relative to that file. Validates
 * everything first and replaces the feed last, so a phone never sees a feed without its images.
 */
export async function publishFeed(cardsPath: string, mediaDirectory: string, now: Date): Promise<DailyFeed> {
  const feed = { publishedAt: now.toISOString(), cards: await readCards(cardsPath) };
  const feedText = JSON.stringify(feed);
  const byteCount = Buffer.byteLength(feedText);
  if (byteCount > MAX_DAILY_FEED_BYTES)
    throw new RangeError(`The feed has ${byteCount} bytes; the limit is ${MAX_DAILY_FEED_BYTES}`);

  const images = [...new Set(feed.cards.flatMap(({ imageKey }) => imageKey ?? []))].map((imageKey) => ({
    sourcePath: path.join(path.dirname(cardsPath), imageKey),
    publishedPath: path.join(mediaDirectory, imageKey),
  }));
  for (const { sourcePath, publishedPath } of images) await validateImage(sourcePath, publishedPath);

  for (const { sourcePath, publishedPath } of images)
    await publishFile(publishedPath, (temporaryPath) => copyFile(sourcePath, temporaryPath));
  await replaceFile(path.join(mediaDirectory, DAILY_FEED_KEY), (temporaryPath) =>
    writeFile(temporaryPath, feedText),
  );
  return feed;
}
