import { runFfmpeg } from './ffmpeg';
import { findClipBounds, WINDOW_SECONDS } from './find-clip-bounds';
import type { VoiceEntry } from './manifest';

export const TARGET_LOUDNESS_LUFS = -14;
/** ebur128 reports this for audio without any sound. */
const SILENCE_LUFS = -70;
/** Limits the peaks to -1.5 dBFS after the gain. */
const LIMITER_FILTER = 'alimiter=limit=0.84:level=false';
const MONO_FILTER = 'aformat=channel_layouts=mono';
const ANALYSIS_SAMPLE_RATE = 8000;
const BYTES_PER_SAMPLE = 2;

/** Returns the integrated loudness (EBU R 128) of `filePath` after `filters`. */
export async function measureLoudnessLufs(filePath: string, filters: string[]): Promise<number> {
  const filterChain = [...filters, 'ebur128=framelog=verbose'].join(',');
  const { stderr } = await runFfmpeg(filePath, ['-af', filterChain, '-f', 'null', '-']);
  const loudnessLufs = Number([...String(stderr).matchAll(/I:\s+(-?[\d.]+) LUFS/g)].at(-1)?.[1]);
  if (!(loudnessLufs > SILENCE_LUFS)) throw new RangeError('The selected part of the recording is silent');
  return loudnessLufs;
}

/** Returns `filters` followed by one constant gain, which keeps the dynamics of the voice. */
async function createNormalizedChain(filePath: string, filters: string[]): Promise<string> {
  const gainDb = TARGET_LOUDNESS_LUFS - (await measureLoudnessLufs(filePath, filters));
  return [...filters, `volume=${gainDb.toFixed(1)}dB`, LIMITER_FILTER].join(',');
}

/** Returns the mean power of each WINDOW_SECONDS of `filePath`. */
async function measureLevelsDb(filePath: string): Promise<number[]> {
  const { stdout: samples } = await runFfmpeg(filePath, [
    '-ac',
    '1',
    '-ar',
    String(ANALYSIS_SAMPLE_RATE),
    '-f',
    's16le',
    '-',
  ]);
  const windowSampleCount = ANALYSIS_SAMPLE_RATE * WINDOW_SECONDS;
  const windowCount = Math.floor(samples.length / BYTES_PER_SAMPLE / windowSampleCount);
  return Array.from({ length: windowCount }, (_, windowIndex) => {
    let sumOfSquares = 0;
    for (let index = 0; index < windowSampleCount; index++)
      sumOfSquares += samples.readInt16LE((windowIndex * windowSampleCount + index) * BYTES_PER_SAMPLE) ** 2;
    return 10 * Math.log10(1 + sumOfSquares / windowSampleCount);
  });
}

function createTrimFilter(startSeconds = 0, endSeconds?: number): string {
  const endOption = endSeconds === undefined ? '' : `:end=${endSeconds.toFixed(3)}`;
  return `atrim=start=${startSeconds.toFixed(3)}${endOption},asetpts=N/SR/TB`;
}

export async function writeFullAdhan(
  sourcePath: string,
  outputPath: string,
  voice: VoiceEntry,
): Promise<void> {
  const filters = [createTrimFilter(voice.startSeconds, voice.endSeconds), MONO_FILTER];
  const filterChain = await createNormalizedChain(sourcePath, filters);
  await runFfmpeg(sourcePath, ['-af', filterChain, '-ar', '44100', '-b:a', '64k', outputPath]);
}

/** Writes linear PCM, because iOS accepts no MP3 as a notification sound. */
export async function writeAdhanClip(fullAdhanPath: string, outputPath: string): Promise<void> {
  const { startSeconds, fadeStartSeconds, endSeconds } = findClipBounds(await measureLevelsDb(fullAdhanPath));
  const filterChain = await createNormalizedChain(fullAdhanPath, [
    createTrimFilter(startSeconds, endSeconds),
    'afade=type=in:duration=0.05',
    `afade=type=out:start_time=${fadeStartSeconds - startSeconds}:duration=${endSeconds - fadeStartSeconds}`,
  ]);
  await runFfmpeg(fullAdhanPath, ['-af', filterChain, '-ar', '22050', '-c:a', 'pcm_s16le', outputPath]);
}
