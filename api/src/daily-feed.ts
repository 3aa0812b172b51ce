import * as v from 'valibot';

import { integerSchema, isoDateSchema, isoInstantSchema } from './primitive-schemas';

/** The key of the feed under `/media/`. */
export const DAILY_FEED_KEY = 'feed/daily.json';
export const MAX_DAILY_FEED_BYTES = 256 * 1024;
const MAX_FEED_CARD_COUNT = 400;
export const MAX_FEED_TEXT_LENGTH = 600;

const textSchema = v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxCodePoints(MAX_FEED_TEXT_LENGTH));
const sourceSchema = v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxCodePoints(100));

const sharedFields = {
  date: isoDateSchema,
  /** The key of the card's background under `/media/`. */
  imageKey: v.optional(
    v.pipe(v.string(), v.regex(/^bg\/[\w-]{1,64}\.(jpg|png|webp)$/, 'Expected bg/<name>.jpg, .png or .webp')),
  ),
};

const feedCardSchema = v.variant('kind', [
  // A verse is a reference, so Quran text always comes from the app's own copy.
  v.object({
    ...sharedFields,
    kind: v.literal('verse'),
    surah: v.pipe(integerSchema, v.minValue(1), v.maxValue(114)),
    ayah: v.pipe(integerSchema, v.minValue(1), v.maxValue(286)),
  }),
  v.object({
    ...sharedFields,
    kind: v.picklist(['dhikr', 'dua', 'status']),
    /** In Arabic. */
    text: textSchema,
    /** In English. */
    translation: v.optional(textSchema),
    source: v.optional(v.objectWithRest({ en: sourceSchema, ar: sourceSchema }, sourceSchema)),
  }),
]);

export type FeedCard = v.InferOutput<typeof feedCardSchema>;

export const feedCardsSchema = v.pipe(
  v.array(feedCardSchema),
  v.nonEmpty(),
  v.maxLength(MAX_FEED_CARD_COUNT),
  v.check(
    (cards) => new Set(cards.map(({ date, kind }) => `${date}/${kind}`)).size === cards.length,
    'Expected at most one card of each kind per date',
  ),
);

export const dailyFeedSchema = v.object({ publishedAt: isoInstantSchema, cards: feedCardsSchema });

export type DailyFeed = v.InferOutput<typeof dailyFeedSchema>;
