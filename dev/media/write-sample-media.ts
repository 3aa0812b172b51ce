import {
  CATALOG_KEY,
  getRecitationKey,
  getTimingsKey,
  type MediaCatalog,
} from '@remembrance/api/media-catalog';
import { listSurahs } from '@remembrance/content/quran/surahs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Recording } from '../../app/src/domain/recitation/reciter';
import { createEvenTimings } from './even-timings';

/** An MP3 of one fading 440 Hz tone. It has no header or bit reservoir, so copies can be concatenated. */
const TONE_PATH = path.join(__dirname, 'sample-tone.mp3');
/** At the tone's constant 8 kbit/s. */
const TONE_BYTES_PER_MS = 1;
const UNTIMED_TONE_COUNT = 5;

const SAMPLE_RECITERS = [
  {
    id: 'sample_timed',
    name: { en: 'Sample tones, one per verse', ar: 'نغمات تجريبية بعدد الآيات' },
    hasTimings: true,
  },
  { id: 'sample_untimed', name: { en: 'Sample tones, short', ar: 'نغمات تجريبية قصيرة' }, hasTimings: false },
];

/** Fills `directory` with a catalog whose every recording is a series of tones. */
export async function writeSampleMedia(directory: string): Promise<void> {
  const writeMediaFile = async (mediaKey: string, content: string | Buffer): Promise<void> => {
    const filePath = path.join(directory, mediaKey);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
  };
  const tone = await readFile(TONE_PATH);
  const toneDurationMs = tone.length / TONE_BYTES_PER_MS;
  const catalog: MediaCatalog = { reciters: [], adhanVoices: [] };

  for (const { id, name, hasTimings } of SAMPLE_RECITERS) {
    const recordings: Recording[] = [];
    for (const { number: surah, verseCount } of listSurahs()) {
      const toneCount = hasTimings ? verseCount : UNTIMED_TONE_COUNT;
      const audio = Buffer.alloc(tone.length * toneCount, tone);
      await writeMediaFile(getRecitationKey(id, surah), audio);
      if (hasTimings) {
        const timings = createEvenTimings(verseCount, toneDurationMs);
        await writeMediaFile(getTimingsKey(id, surah), JSON.stringify(timings));
      }
      recordings.push({ surah, byteCount: audio.length, durationMs: toneCount * toneDurationMs, hasTimings });
    }
    catalog.reciters.push({ id, name, style: 'murattal', recordings });
  }
  await writeMediaFile(CATALOG_KEY, JSON.stringify(catalog));
}
