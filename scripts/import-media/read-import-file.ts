import type { ImportFile } from '@remembrance/content/types/edition';
import { readFileSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { assertSha256, calculateSha256 } from '../../content/build/checksum';
import type { ImportContext } from './import-context';
import { processSource } from './process-source';

/** Of several files named `fileName`, returns the one that has `sha256`. */
async function findLocalFile(directory: string, fileName: string, sha256: string): Promise<string> {
  const filePaths = (await readdir(directory, { recursive: true }))
    .filter((relativePath) => path.basename(relativePath) === fileName)
    .map((relativePath) => path.join(directory, relativePath));
  const filePath =
    filePaths.find((candidate) => calculateSha256(readFileSync(candidate)) === sha256) ?? filePaths[0];
  if (filePath === undefined) throw new Error(`${directory} contains no file named ${fileName}`);
  return filePath;
}

/** Reads the file from `editionSourceDirectory` if that is set, and from its URL otherwise. */
export async function readImportFile({ url, sha256 }: ImportFile, context: ImportContext): Promise<Buffer> {
  const directory = context.editionSourceDirectory;
  const source =
    directory === undefined ? url : await findLocalFile(directory, path.posix.basename(url), sha256);
  const content = await processSource(source, context, (filePath) => readFile(filePath));
  assertSha256(source, content, sha256);
  return content;
}
