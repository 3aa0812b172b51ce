import { z } from 'zod';

/** The key of the edition catalog under `/media/`. */
export const EDITION_CATALOG_KEY = 'editions/catalog.json';

/** Safe as one segment of a path. */
const pathSegmentSchema = z.string().regex(/^[a-z0-9][a-z0-9.-]{0,59}$/);

const editionFileSchema = z.object({
  name: pathSegmentSchema,
  byteCount: z.int().positive(),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
});

export type EditionFile = z.infer<typeof editionFileSchema>;

export const publishedEditionSchema = z.object({
  id: pathSegmentSchema,
  files: z.array(editionFileSchema).min(1),
});

export type PublishedEdition = z.infer<typeof publishedEditionSchema>;

export const editionCatalogSchema = z.object({ editions: z.array(publishedEditionSchema) });

/**
 * Returns the file's ID, which is its key under `/media/` and its path on a phone. It contains the checksum, so a
 * corrected file never replaces one that a cache or a phone has.
 */
export function getEditionFileId(editionId: string, { name, sha256 }: EditionFile): string {
  return `editions/${editionId}/${sha256.slice(0, 16)}-${name}`;
}
