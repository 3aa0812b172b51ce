import type { DailyFeed } from '@remembrance/api/daily-feed';
import type { PublishedEdition } from '@remembrance/api/edition-catalog';
import { getRecitationKey } from '@remembrance/api/media-catalog';
import { MANIFEST_RECITERS } from '@remembrance/content/media/media-manifest';
import { getSurah, listSurahs } from '@remembrance/content/quran/surahs';

import type { Reciter, Recording, RecordingReference } from '../../../app/src/domain/recitation/reciter';
import type { VerseTimings } from '../../../app/src/domain/recitation/verse-timings';
import { MediaConnectionError, type MediaSource } from '../../../app/src/services/media-services';
import { createEvenTimings } from '../../media/even-timings';
import type { FakeNetwork } from '../device/fake-system';
import type { FakeFile } from './fake-media-files';

export const FAKE_SHA256 = '0'.repeat(64);
const FAKE_VERSE_DURATION_MS = 10_000;
const BYTES_PER_VERSE = 160_000;

export function getFakeRecordingSize(surah: number): Pick<Recording, 'byteCount' | 'durationMs'> {
  const { verseCount } = getSurah(surah);
  return { byteCount: verseCount * BYTES_PER_VERSE, durationMs: verseCount * FAKE_VERSE_DURATION_MS };
}

/** Parses a recitation's URL or file URI. Returns null for any other audio. */
export function parseRecordingUri(uri: string): RecordingReference | null {
  const [, reciterId, surah] = /recitations\/(\w+)\/(\d+)\.mp3$/.exec(uri) ?? [];
  return reciterId === undefined ? null : { reciterId, surah: Number(surah) };
}

/** A server that has every surah by every reciter of the manifest, at 10 seconds a verse. */
export class FakeMediaSource implements MediaSource {
  isReachable = true;
  /** The surahs that are in the catalog but return status 404. */
  missingSurahs: number[] = [];
  reciterIdsWithoutTimings = ['muaiqly'];
  /** Null makes `fetchDailyFeed` reject. */
  dailyFeed: DailyFeed | null = null;
  dailyFeedRequestCount = 0;
  /** By edition ID and file name. */
  editionFiles: Record<string, Record<string, FakeFile>> = {};

  constructor(private readonly network: FakeNetwork) {}

  getMediaUrl(mediaKey: string): string {
    return `https://backend.invalid/media/${mediaKey}`;
  }

  getRecitationUrl({ reciterId, surah }: RecordingReference): string {
    return this.getMediaUrl(getRecitationKey(reciterId, surah));
  }

  async listReciters(): Promise<Reciter[]> {
    this.assertReachable();
    return MANIFEST_RECITERS.map(({ id, name, style }) => {
      const hasTimings = !this.reciterIdsWithoutTimings.includes(id);
      const recordings = listSurahs().map(({ number }) => ({
        surah: number,
        hasTimings,
        ...getFakeRecordingSize(number),
      }));
      return { id, name, style, recordings };
    });
  }

  async listEditions(): Promise<PublishedEdition[]> {
    this.assertReachable();
    return Object.entries(this.editionFiles).map(([id, files]) => ({
      id,
      files: Object.entries(files).map(([name, { byteCount }]) => ({ name, byteCount, sha256: FAKE_SHA256 })),
    }));
  }

  getEditionFile(url: string): FakeFile {
    this.assertReachable();
    const [, editionId = '', fileName = ''] = /editions\/([^/]+)\/0+-(.+)$/.exec(url) ?? [];
    const file = this.editionFiles[editionId]?.[fileName];
    if (file === undefined) throw new Error(`GET ${url} returned status 404`);
    return file;
  }

  async fetchVerseTimings({ surah }: RecordingReference): Promise<VerseTimings> {
    this.assertReachable();
    return createEvenTimings(getSurah(surah).verseCount, FAKE_VERSE_DURATION_MS);
  }

  async fetchDailyFeed(): Promise<DailyFeed> {
    this.dailyFeedRequestCount++;
    this.assertReachable();
    if (this.dailyFeed === null) throw new Error('Request failed: dailyFeed is null');
    return this.dailyFeed;
  }

  canServeSurah(surah: number): boolean {
    return this.network.isConnected && this.isReachable && !this.missingSurahs.includes(surah);
  }

  private assertReachable(): void {
    if (!this.network.isConnected || !this.isReachable)
      throw new MediaConnectionError('Request failed: network.isConnected or isReachable is false');
  }
}
