import * as v from 'valibot';

import { integerSchema } from './primitive-schemas';

/** A media key is a path below /media/. The catalog and the daily feed are the only files that change. */
export const CATALOG_KEY = 'catalog.json';

/** Safe as a directory name and inside an Android resource name. */
const mediaIdSchema = v.pipe(v.string(), v.regex(/^[a-z][a-z0-9_]{0,39}$/));

const nameSchema = v.pipe(v.string(), v.nonEmpty(), v.maxCodePoints(80));
/** Names by language code. */
const mediaNameSchema = v.objectWithRest({ en: nameSchema, ar: nameSchema }, nameSchema);

const recordingSchema = v.object({
  surah: v.pipe(integerSchema, v.minValue(1), v.maxValue(114)),
  byteCount: v.pipe(integerSchema, v.minValue(1)),
  durationMs: v.pipe(integerSchema, v.minValue(1)),
  hasTimings: v.boolean(),
});

export const reciterSchema = v.object({
  id: mediaIdSchema,
  name: mediaNameSchema,
  style: v.picklist(['murattal', 'mujawwad', 'muallim']),
  /** In surah order. */
  recordings: v.array(recordingSchema),
});

export const catalogVoiceSchema = v.object({ id: mediaIdSchema, name: mediaNameSchema, isFajr: v.boolean() });

export const mediaCatalogSchema = v.object({
  reciters: v.array(reciterSchema),
  adhanVoices: v.array(catalogVoiceSchema),
});

export type MediaCatalog = v.InferOutput<typeof mediaCatalogSchema>;

/** Element 0 is verse 1. */
export const verseTimingsSchema = v.pipe(
  v.array(
    v.object({ startMs: v.pipe(integerSchema, v.minValue(0)), endMs: v.pipe(integerSchema, v.minValue(1)) }),
  ),
  v.nonEmpty(),
);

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
