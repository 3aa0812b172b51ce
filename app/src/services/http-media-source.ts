import { DAILY_FEED_KEY, dailyFeedSchema, MAX_DAILY_FEED_BYTES } from '@remembrance/api/daily-feed';
import { EDITION_CATALOG_KEY, editionCatalogSchema } from '@remembrance/api/edition-catalog';
import {
  CATALOG_KEY,
  getRecitationKey,
  getTimingsKey,
  mediaCatalogSchema,
  verseTimingsSchema,
} from '@remembrance/api/media-catalog';
import * as v from 'valibot';

import { sendHttpRequest } from './http-request';
import { MediaConnectionError, type MediaSource } from './media-services';

export const MEDIA_REQUEST_TIMEOUT_MS = 15_000;

/** About 250 complete reciters. */
const MAX_CATALOG_BYTES = 2 * 1024 * 1024;
const MAX_TIMINGS_BYTES = 64 * 1024;

/** Reads the files below `apiUrl`/media/. No request has a token or any other identity. */
export function createHttpMediaSource(apiUrl: string): MediaSource {
  const getMediaUrl = (mediaKey: string): string => `${apiUrl.replace(/\/$/, '')}/media/${mediaKey}`;

  /** Resolves to `absentValue`, if there is one, for status 404. */
  const fetchJson = async (
    mediaKey: string,
    maxByteCount: number,
    absentValue?: object,
  ): Promise<unknown> => {
    const url = getMediaUrl(mediaKey);
    const { status, body } = await sendHttpRequest(url, { timeoutMs: MEDIA_REQUEST_TIMEOUT_MS }).catch(
      (cause: unknown) => {
        throw new MediaConnectionError(`GET ${url} received no response: ${String(cause)}`, { cause });
      },
    );
    if (status === 404 && absentValue) return absentValue;
    if (status !== 200) throw new Error(`GET ${url} returned status ${status}`);
    if (new TextEncoder().encode(body).length > maxByteCount)
      throw new RangeError(`GET ${url} returned more than ${maxByteCount} bytes`);
    return JSON.parse(body);
  };

  return {
    getMediaUrl,
    getRecitationUrl: ({ reciterId, surah }) => getMediaUrl(getRecitationKey(reciterId, surah)),
    listReciters: async () =>
      v.parse(mediaCatalogSchema, await fetchJson(CATALOG_KEY, MAX_CATALOG_BYTES)).reciters,
    listEditions: async () =>
      v.parse(editionCatalogSchema, await fetchJson(EDITION_CATALOG_KEY, MAX_CATALOG_BYTES, { editions: [] }))
        .editions,
    fetchVerseTimings: async ({ reciterId, surah }) =>
      v.parse(verseTimingsSchema, await fetchJson(getTimingsKey(reciterId, surah), MAX_TIMINGS_BYTES)),
    fetchDailyFeed: async () =>
      v.parse(dailyFeedSchema, await fetchJson(DAILY_FEED_KEY, MAX_DAILY_FEED_BYTES)),
  };
}
