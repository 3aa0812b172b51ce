import type { FileFetcher } from '../../../app/src/services/media-services';
import type { FakeMediaFiles } from './fake-media-files';
import { FAKE_SHA256, type FakeMediaSource } from './fake-media-source';

/** Copies the edition files of FakeMediaSource. */
export class FakeFileFetcher implements FileFetcher {
  requestedUrls: string[] = [];
  /** Gives every file a checksum that differs from the catalog's. */
  isCorrupting = false;
  /** The requests after this many stay pending until `releaseRequests`. Null holds none. */
  maxResponseCount: number | null = null;
  private pendingRequests: (() => void)[] = [];

  constructor(
    private readonly mediaSource: FakeMediaSource,
    private readonly mediaFiles: FakeMediaFiles,
  ) {}

  async fetchFile(url: string, path: string): Promise<{ sha256: string }> {
    this.requestedUrls.push(url);
    if (this.requestedUrls.length > (this.maxResponseCount ?? Infinity))
      await new Promise<void>((resolve) => this.pendingRequests.push(resolve));
    const file = this.mediaSource.getEditionFile(url);
    if (file.byteCount > this.mediaFiles.freeByteCount)
      throw new Error(`Write failed: freeByteCount is ${this.mediaFiles.freeByteCount}`);
    this.mediaFiles.files[path] = file;
    return { sha256: this.isCorrupting ? 'f'.repeat(64) : FAKE_SHA256 };
  }

  releaseRequests(): void {
    this.maxResponseCount = null;
    for (const resolve of this.pendingRequests.splice(0)) resolve();
  }
}
