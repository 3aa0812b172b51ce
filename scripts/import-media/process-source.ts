import { createHash } from 'node:crypto';
import { access, mkdir } from 'node:fs/promises';
import path from 'node:path';

import { deleteDownload, downloadFile } from './download-file';
import type { ImportContext } from './import-context';
import { isHttpUrl } from './manifest';

/** Calls `processFile` with a local path of `source`. A URL is downloaded first and its copy deleted afterwards. */
export async function processSource<Result>(
  source: string,
  context: ImportContext,
  processFile: (filePath: string) => Promise<Result>,
): Promise<Result> {
  if (!isHttpUrl(source)) {
    await access(source);
    return processFile(source);
  }
  await mkdir(context.downloadDirectory, { recursive: true });
  const filePath = path.join(context.downloadDirectory, createHash('sha256').update(source).digest('hex'));
  await downloadFile(source, filePath, context);
  try {
    return await processFile(filePath);
  } finally {
    await deleteDownload(filePath);
  }
}
