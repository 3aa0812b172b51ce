import { catalogVoiceSchema, reciterSchema } from '@remembrance/api/media-catalog';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';

const sourceFields = {
  /** An HTTP URL, or a path relative to the manifest. */
  source: z.string().min(1),
  licence: z.string().min(1),
  credit: z.string().min(1),
  creditUrl: z.url(),
};

const surahTemplateSchema = z.string().regex(/\{surah(:3)?\}/, 'Expected {surah} or {surah:3} in the source');

const manifestReciterSchema = z.strictObject({
  ...reciterSchema.omit({ recordings: true }).shape,
  ...sourceFields,
  source: surahTemplateSchema,
  timingsSource: surahTemplateSchema.optional(),
});

const manifestVoiceSchema = z.strictObject({
  ...catalogVoiceSchema.shape,
  ...sourceFields,
  startSeconds: z.number().nonnegative().optional(),
  endSeconds: z.number().positive().optional(),
});

function hasUniqueIds(entries: { id: string }[]): boolean {
  return new Set(entries.map(({ id }) => id)).size === entries.length;
}

const manifestSchema = z.strictObject({
  reciters: z.array(manifestReciterSchema).refine(hasUniqueIds, 'Expected unique ids').default([]),
  adhanVoices: z.array(manifestVoiceSchema).refine(hasUniqueIds, 'Expected unique ids').default([]),
});

export type ReciterEntry = z.infer<typeof manifestReciterSchema>;
export type VoiceEntry = z.infer<typeof manifestVoiceSchema>;
export type Manifest = z.infer<typeof manifestSchema>;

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
  const result = manifestSchema.safeParse(JSON.parse(await readFile(manifestPath, 'utf8')));
  if (!result.success) throw new Error(`${manifestPath} is invalid:\n${z.prettifyError(result.error)}`);

  const resolveSource = (source: string): string =>
    isHttpUrl(source) ? source : path.resolve(path.dirname(manifestPath), source);
  return {
    reciters: result.data.reciters.map((reciter) => ({
      ...reciter,
      source: resolveSource(reciter.source),
      timingsSource: reciter.timingsSource && resolveSource(reciter.timingsSource),
    })),
    adhanVoices: result.data.adhanVoices.map((voice) => ({ ...voice, source: resolveSource(voice.source) })),
  };
}
