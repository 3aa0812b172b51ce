import {
  EDITION_CATALOG_KEY,
  editionCatalogSchema,
  getEditionFileId,
  type EditionFile,
  type PublishedEdition,
} from '@remembrance/api/edition-catalog';
import type { Edition } from '@remembrance/content/types/edition';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import * as v from 'valibot';

import { calculateSha256 } from '../../content/build/checksum';
import { buildEditionFiles } from '../../content/build/editions/build-edition-files';
import type { ImportFileReader } from '../../content/build/editions/edition-builder';
import { upsertEntry } from './catalog-file';
import { publishFile, replaceFile } from './publish-file';

export async function listPublishedEditions(mediaDirectory: string): Promise<PublishedEdition[]> {
  const catalogPath = path.join(mediaDirectory, EDITION_CATALOG_KEY);
  if (!existsSync(catalogPath)) return [];
  return v.parse(editionCatalogSchema, JSON.parse(await readFile(catalogPath, 'utf8'))).editions;
}

/** Writes every file of `edition`, and then lists it in the edition catalog. */
export async function publishEdition(
  edition: Edition,
  mediaDirectory: string,
  readImportFile: ImportFileReader,
): Promise<void> {
  const files: EditionFile[] = [];
  for await (const { name, content } of buildEditionFiles(edition, readImportFile)) {
    const file = { name, byteCount: Buffer.byteLength(content), sha256: calculateSha256(content) };
    const filePath = path.join(mediaDirectory, getEditionFileId(edition.id, file));
    await publishFile(filePath, (outputPath) => writeFile(outputPath, content));
    files.push(file);
  }
  const editions = upsertEntry(await listPublishedEditions(mediaDirectory), { id: edition.id, files });
  const catalogText = JSON.stringify(v.parse(editionCatalogSchema, { editions }));
  await replaceFile(path.join(mediaDirectory, EDITION_CATALOG_KEY), (outputPath) =>
    writeFile(outputPath, catalogText),
  );
}
