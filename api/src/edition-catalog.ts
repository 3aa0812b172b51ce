import * as v from 'valibot';

import { integerSchema } from './primitive-schemas';

/** The key of the edition catalog under `/media/`. */
export const EDITION_CATALOG_KEY = 'editions/catalog.json';

/** Safe as one segment of a path. */
const pathSegmentSchema = v.pipe(v.string(), v.regex(/^[a-z0-9][a-z0-9.-]{0,59}$/));

const editionFileSchema = v.object({
  name: pathSegmentSchema,
  byteCount: v.pipe(integerSchema, v.minValue(1)),
  sha256: v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/)),
});

export type EditionFile = v.InferOutput<typeof editionFileSchema>;

export const publishedEditionSchema = v.object({
  id: pathSegmentSchema,
  files: v.pipe(v.array(editionFileSchema), v.nonEmpty()),
});

export type PublishedEdition = v.InferOutput<typeof publishedEditionSchema>;

export const editionCatalogSchema = v.object({ editions: v.array(publishedEditionSchema) });

/**
 * Returns the file's ID, which is its key under `/media/` and its path on a phone. It contains the checksum, so a
 * corrected file never replaces one that a cache or a phone has.
 */
export function getEditionFileId(editionId: string, { name, sha256 }: EditionFile): string {
  return `editions/${editionId}/${sha256.slice(0, 16)}-${name}`;
}
