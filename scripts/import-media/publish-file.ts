import { existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';

type WriteContent = (temporaryPath: string) => Promise<unknown>;

/** Writes a hidden file beside `filePath` and renames it, so that no reader sees a partial file. */
export async function replaceFile(filePath: string, writeContent: WriteContent): Promise<void> {
  const { dir: directory, base: fileName } = path.parse(filePath);
  const temporaryPath = path.join(directory, `.${process.pid}.${fileName}`);
  await mkdir(directory, { recursive: true });
  try {
    await writeContent(temporaryPath);
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

/** Leaves an existing file unchanged: phones cache it, and resume its download by byte offset. */
export async function publishFile(filePath: string, writeContent: WriteContent): Promise<void> {
  if (!existsSync(filePath)) await replaceFile(filePath, writeContent);
}
