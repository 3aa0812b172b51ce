import { z } from 'zod';

/** A media key is a path below /media/. The catalog and the daily feed are the only files that change. */
export const CATALOG_KEY = 'catalog.json';

/** Safe as a directory name and inside an Android resource name. */
const mediaIdSchema = z.string().regex(/^[a-z][a-z0-9_]{0,39}$/);

const nameSchema = z.string().min(1).max(80);
/** Names by language code. */
const mediaNameSchema = z.object({ en: nameSchema, ar: nameSchema }).catchall(nameSchema);

const recordingSchema = z.object({
  surah: z.int().min(1).max(114),
  byteCount: z.int().positive(),
  durationMs: z.int().positive(),
  hasTimings: z.boolean(),
});

export const reciterSchema = z.object({
  id: mediaIdSchema,
  name: mediaNameSchema,
  style: z.enum(['murattal', 'mujawwad', 'muallim']),
  /** In surah order. */
  recordings: z.array(recordingSchema),
});

export const catalogVoiceSchema = z.object({ id: mediaIdSchema, name: mediaNameSchema, isFajr: z.boolean() });

export const mediaCatalogSchema = z.object({
  reciters: z.array(reciterSchema),
  adhanVoices: z.array(catalogVoiceSchema),
});

export type MediaCatalog = z.infer<typeof mediaCatalogSchema>;

/** Element 0 is verse 1. */
export const verseTimingsSchema = z
  .array(z.object({ startMs: z.int().nonnegative(), endMs: z.int().positive() }))
  .min(1);

function getSurahKey(reciterId: string, surah: number): string {
  return `recitations/${reciterId}/${String(surah).padStart(3, '0')}`;
}

export function getRecitationKey(reciterId: string, surah: number): string {
  return `${getSurahKey(reciterId, surah)}.mp3`;
}

export function getTimingsKey(reciterId: string, surah: number): string {
  return `${getSurahKey(reciterId, surah)}.json`;
}

export function getAdhanKey(voiceId: string): string {
  return `adhan/${voiceId}.mp3`;
}
