import { catalogVoiceSchema, reciterSchema } from '@remembrance/api/media-catalog';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import * as v from 'valibot';

import { finiteNumberSchema, nonArraySchema } from '../../app/src/domain/storage/primitive-schemas';

const sourceFields = {
  /** An HTTP URL, or a path relative to the manifest. */
  source: v.pipe(v.string(), v.nonEmpty()),
  licence: v.pipe(v.string(), v.nonEmpty()),
  credit: v.pipe(v.string(), v.nonEmpty()),
  creditUrl: v.pipe(v.string(), v.trim(), v.url()),
};

const surahTemplateSchema = v.pipe(
  v.string(),
  v.regex(/\{surah(:3)?\}/, 'Expected {surah} or {surah:3} in the source'),
);

const manifestReciterSchema = v.strictObject({
  ...v.omit(reciterSchema, ['recordings']).entries,
  ...sourceFields,
  source: surahTemplateSchema,
  timingsSource: v.optional(surahTemplateSchema),
});

const manifestVoiceSchema = v.strictObject({
  ...catalogVoiceSchema.entries,
  ...sourceFields,
  startSeconds: v.optional(v.pipe(finiteNumberSchema, v.minValue(0))),
  endSeconds: v.optional(v.pipe(finiteNumberSchema, v.gtValue(0))),
});

function hasUniqueIds<Entry extends { id: string }>(entries: Entry[]): boolean {
  return new Set(entries.map(({ id }) => id)).size === entries.length;
}

const manifestSchema = v.pipe(
  nonArraySchema,
  v.strictObject({
    reciters: v.optional(
      v.pipe(v.array(manifestReciterSchema), v.check(hasUniqueIds, 'Expected unique ids')),
      [],
    ),
    adhanVoices: v.optional(
      v.pipe(v.array(manifestVoiceSchema), v.check(hasUniqueIds, 'Expected unique ids')),
      [],
    ),
  }),
);

export type ReciterEntry = v.InferOutput<typeof manifestReciterSchema>;
export type VoiceEntry = v.InferOutput<typeof manifestVoiceSchema>;
export type Manifest = v.InferOutput<typeof manifestSchema>;

export function isHttpUrl(source: string): boolean {
  return /^https?:\/\//.test(source);
}

export function fillSurahTemplate(template: string, surah: number): string {
  return template
    .replaceAll('{surah:3}', String(surah).padStart(3, '0'))
    .replaceAll('{surah}', String(surah));
}

/** Returns the validated manifest, with every local source as an absolute path. */
export async function readManifest(manifestPath: string): Promise<Manifest> {
  const result = v.safeParse(manifestSchema, JSON.parse(await readFile(manifestPath, 'utf8')));
  if (!result.success) throw new Error(`${manifestPath} is invalid:\n${v.summarize(result.issues)}`);

  const resolveSource = (source: string): string =>
    isHttpUrl(source) ? source : path.resolve(path.dirname(manifestPath), source);
  return {
    reciters: result.output.reciters.map((reciter) => ({
      ...reciter,
      source: resolveSource(reciter.source),
      timingsSource: reciter.timingsSource && resolveSource(reciter.timingsSource),
    })),
    adhanVoices: result.output.adhanVoices.map((voice) => ({
      ...voice,
      source: resolveSource(voice.source),
    })),
  };
}
