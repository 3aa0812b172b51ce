import { getRecitationKey, getTimingsKey } from '@remembrance/api/media-catalog';
import { getSurah } from '@remembrance/content/quran/surahs';
import { existsSync } from 'node:fs';
import { copyFile, readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Recording } from '../../app/src/domain/recitation/reciter';
import { convertTimings } from './convert-timings';
import { hasConstantBitrate, probeAudio, runFfmpeg } from './ffmpeg';
import type { ImportContext } from './import-context';
import { fillSurahTemplate, type ReciterEntry } from './manifest';
import { processSource } from './process-source';
import { publishFile } from './publish-file';

/**
 * Publishes one surah. An MP3 of a constant bitrate is copied unchanged. Other audio is converted to one, because
 * the phones' players only estimate a position in a variable bitrate, and would seek to another verse.
 */
export async function importAudio(
  reciter: ReciterEntry,
  surah: number,
  context: ImportContext,
): Promise<Recording> {
  const audioPath = path.join(context.mediaDirectory, getRecitationKey(reciter.id, surah));
  await publishFile(audioPath, (outputPath) =>
    processSource(fillSurahTemplate(reciter.source, surah), context, async (sourcePath) => {
      const { isMp3 } = await probeAudio(sourcePath);
      if (isMp3 && (await hasConstantBitrate(sourcePath))) await copyFile(sourcePath, outputPath);
      else await runFfmpeg(sourcePath, ['-b:a', '128k', outputPath]);
    }),
  );
  return {
    surah,
    byteCount: (await stat(audioPath)).size,
    durationMs: (await probeAudio(audioPath)).durationMs,
    hasTimings: existsSync(path.join(context.mediaDirectory, getTimingsKey(reciter.id, surah))),
  };
}

export async function importTimings(
  { id, timingsSource }: { id: string; timingsSource: string },
  recording: Recording,
  context: ImportContext,
): Promise<Recording> {
  const { surah, durationMs } = recording;
  await publishFile(path.join(context.mediaDirectory, getTimingsKey(id, surah)), (outputPath) =>
    processSource(fillSurahTemplate(timingsSource, surah), context, async (sourcePath) => {
      const sourceValue: unknown = JSON.parse(await readFile(sourcePath, 'utf8'));
      const timings = convertTimings(sourceValue, { verseCount: getSurah(surah).verseCount, durationMs });
      await writeFile(outputPath, JSON.stringify(timings));
    }),
  );
  return { ...recording, hasTimings: true };
}
