import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import * as v from 'valibot';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

const probeSchema = v.object({
  format: v.object({
    format_name: v.string(),
    duration: v.pipe(v.unknown(), v.toNumber(), v.finite(), v.gtValue(0)),
  }),
  streams: v.pipe(v.array(v.unknown()), v.nonEmpty()),
});

async function runProgram(
  program: string,
  programArguments: string[],
): Promise<{ stdout: Buffer; stderr: Buffer }> {
  try {
    return await promisify(execFile)(program, ['-hide_banner', ...programArguments], {
      encoding: 'buffer',
      maxBuffer: MAX_OUTPUT_BYTES,
    });
  } catch (error) {
    const { code, stderr } = error as { code?: unknown; stderr?: Buffer };
    if (code === 'ENOENT') throw new Error(`${program} is not on PATH; the media import requires FFmpeg`);
    throw new Error(`${program} failed: ${String(stderr).trim().split('\n').at(-1)}`);
  }
}

export async function assertFfmpegInstalled(): Promise<void> {
  await runProgram('ffmpeg', ['-version']);
  await runProgram('ffprobe', ['-version']);
}

/** Processes the audio of `inputPath` without its video and tags. */
export function runFfmpeg(
  inputPath: string,
  outputArguments: string[],
): Promise<{ stdout: Buffer; stderr: Buffer }> {
  return runProgram('ffmpeg', [
    '-nostdin',
    '-nostats',
    '-y',
    '-i',
    inputPath,
    '-vn',
    '-map_metadata',
    '-1',
    ...outputArguments,
  ]);
}

/** Rejects if `filePath` has no audio. */
export async function probeAudio(filePath: string): Promise<{ isMp3: boolean; durationMs: number }> {
  const { stdout } = await runProgram('ffprobe', [
    '-of',
    'json',
    '-show_format',
    '-show_streams',
    '-select_streams',
    'a',
    filePath,
  ]);
  const result = v.safeParse(probeSchema, JSON.parse(String(stdout)));
  if (!result.success) throw new Error(`${filePath} has no audio stream`);
  const { format_name: formatName, duration } = result.output.format;
  return { isMp3: formatName === 'mp3', durationMs: Math.round(duration * 1000) };
}

/** The frames of a constant bitrate differ by at most a padding byte. The last frame can be cut short. */
export async function hasConstantBitrate(filePath: string): Promise<boolean> {
  const { stdout } = await runProgram('ffprobe', [
    '-of',
    'default=noprint_wrappers=1:nokey=1',
    '-show_entries',
    'packet=size',
    '-select_streams',
    'a',
    filePath,
  ]);
  const frameSizes = new Set(String(stdout).trim().split('\n').slice(0, -1).map(Number));
  return Math.max(...frameSizes) - Math.min(...frameSizes) <= 1;
}
