import type { MediaFiles } from '../../../app/src/services/media-services';

export interface FakeFile {
  byteCount: number;
  text?: string;
  /** Where a browser can load the bytes of the file. */
  contentUrl?: string;
}

export class FakeMediaFiles implements MediaFiles {
  /** By path relative to `documentUri`. */
  files: Record<string, FakeFile> = {};
  documentUri = 'file:///documents/';
  freeByteCount = 24_000_000_000;

  getFileUri(path: string): string {
    return this.documentUri + path;
  }

  getPath(fileUri: string): string {
    return fileUri.replace(this.documentUri, '');
  }

  listPaths(directory: string): string[] {
    return Object.keys(this.files).filter((path) => path.startsWith(`${directory}/`));
  }

  getByteCount(path: string): number | null {
    return this.files[path]?.byteCount ?? null;
  }

  readText(path: string): string | null {
    return this.files[path]?.text ?? null;
  }

  writeText(path: string, text: string): void {
    if (text.length > this.freeByteCount)
      throw new Error(`Write failed: freeByteCount is ${this.freeByteCount}`);
    this.files[path] = { byteCount: text.length, text };
  }

  createDirectory(): void {
    // The paths in `files` imply their directories.
  }

  moveFile(sourcePath: string, destinationPath: string): void {
    const file = this.files[sourcePath];
    if (file === undefined) throw new Error(`No file at sourcePath "${sourcePath}"`);
    this.deleteFile(sourcePath);
    this.files[destinationPath] = file;
  }

  deleteFile(path: string): void {
    delete this.files[path];
  }

  getFreeByteCount(): number {
    return this.freeByteCount;
  }
}
