import type { ContentReader } from '@remembrance/content/files/content-reader';

import type { FakeMediaFiles } from './fake-media-files';

/** Reads the downloaded files from `mediaFiles`, and the real bundled ones from `bundledContent`. */
export class FakeContentReader implements ContentReader {
  /** Makes every read reject. */
  isUnreadable = false;
  /** Makes the reads of these files reject. */
  unreadableFileIds: string[] = [];
  readFileIds: string[] = [];

  constructor(
    private readonly bundledContent: ContentReader,
    private readonly mediaFiles: FakeMediaFiles,
  ) {}

  async readText(fileId: string): Promise<string> {
    if (this.isUnreadable) throw new Error('Read failed: isUnreadable is true');
    if (this.unreadableFileIds.includes(fileId))
      throw new Error(`Read failed: fileId=${fileId} is unreadable`);
    this.readFileIds.push(fileId);
    return this.mediaFiles.readText(fileId) ?? this.bundledContent.readText(fileId);
  }

  async resolveFileUri(fileId: string): Promise<string> {
    const file = this.mediaFiles.files[fileId];
    if (file === undefined) return this.bundledContent.resolveFileUri(fileId);
    return file.contentUrl ?? this.mediaFiles.getFileUri(fileId);
  }
}
