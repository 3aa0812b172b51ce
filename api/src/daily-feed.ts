import { z } from 'zod';

/** The key of the feed under `/media/`. */
export const DAILY_FEED_KEY = 'feed/daily.json';
export const MAX_DAILY_FEED_BYTES = 256 * 1024;
const MAX_FEED_CARD_COUNT = 400;
export const MAX_FEED_TEXT_LENGTH = 600;

const textSchema = z.string().trim().min(1).max(MAX_FEED_TEXT_LENGTH);
const sourceSchema = z.string().trim().min(1).max(100);

const sharedFields = {
  date: z.iso.date(),
  /** The key of the card's background under `/media/`. */
  imageKey: z
    .string()
    .regex(/^bg\/[\w-]{1,64}\.(jpg|png|webp)$/, 'Expected bg/<name>.jpg, .png or .webp')
    .optional(),
};

const feedCardSchema = z.discriminatedUnion('kind', [
  // A verse is a reference, so Quran text always comes from the app's own copy.
  z.object({
    ...sharedFields,
    kind: z.literal('verse'),
    surah: z.int().min(1).max(114),
    ayah: z.int().min(1).max(286),
  }),
  z.object({
    ...sharedFields,
    kind: z.enum(['dhikr', 'dua', 'status']),
    /** In Arabic. */
    text: textSchema,
    /** In English. */
    translation: textSchema.optional(),
    source: z.object({ en: sourceSchema, ar: sourceSchema }).catchall(sourceSchema).optional(),
  }),
]);

export type FeedCard = z.infer<typeof feedCardSchema>;

export const feedCardsSchema = z
  .array(feedCardSchema)
  .min(1)
  .max(MAX_FEED_CARD_COUNT)
  .refine(
    (cards) => new Set(cards.map(({ date, kind }) => `${date}/${kind}`)).size === cards.length,
    'Expected at most one card of each kind per date',
  );

export const dailyFeedSchema = z.object({ publishedAt: z.iso.datetime(), cards: feedCardsSchema });

export type DailyFeed = z.infer<typeof dailyFeedSchema>;
