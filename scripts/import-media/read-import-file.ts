import type { ImportFile } from '@remembrance/content/types/edition';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { assertSha256 } from '../../content/build/checksum';
import type { ImportContext } from './import-context';
import { processSource } from './process-source';

async function findLocalFile(directory: string, fileName: string): Promise<string> {
  const relativePaths = await readdir(directory, { recursive: true });
  const relativePath = relativePaths.find((candidate) => path.basename(candidate) === fileName);
  if (relativePath === undefined) throw new Error(`${directory} contains no file named ${fileName}`);
  return path.join(directory, relativePath);
}

/** Reads the file from `editionSourceDirectory` if that is set, and from its URL otherwise. */
export async function readImportFile({ url, sha256 }: ImportFile, context: ImportContext): Promise<Buffer> {
  const directory = context.editionSourceDirectory;
  const source = directory === undefined ? url : await findLocalFile(directory, path.posix.basename(url));
  const content = await processSource(source, context, (filePath) => readFile(filePath));
  assertSha256(source, content, sha256);
  return content;
}
