import path from 'node:path';
import { parseArgs } from 'node:util';

import { describeError } from './describe-error';
import { assertFfmpegInstalled } from './ffmpeg';
import { importMedia } from './import-media';
import { readManifest } from './manifest';
import { getMediaDirectory } from './media-directory';
import { parseSurahs, selectEntries } from './parse-selection';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

const USAGE = `Usage: npm run import:media -- [options]

Fills MEDIA_DIRECTORY (default: media/) with recitations and adhan voices. See docs/media-import.md.

  --reciters IDS           all (default), none, or ids: alafasy,husary
  --surahs NUMBERS         all (default), or numbers and ranges: 1,36,78-114
  --voices IDS             all (default), none, or ids: makkah,doha_fajr
  --manifest FILE          default: content/media/manifest.json
  --sounds-directory PATH  default: app/assets/sounds/imported`;

const OPTIONS = {
  reciters: { type: 'string', default: 'all' },
  surahs: { type: 'string', default: 'all' },
  voices: { type: 'string', default: 'all' },
  manifest: { type: 'string', default: path.join(PROJECT_DIRECTORY, 'content/media/manifest.json') },
  'sounds-directory': { type: 'string', default: path.join(PROJECT_DIRECTORY, 'app/assets/sounds/imported') },
  help: { type: 'boolean', short: 'h' },
} as const;

/** The next line of output overwrites the progress. */
function showProgress(receivedByteCount: number): void {
  if (process.stdout.isTTY) process.stdout.write(`  ${(receivedByteCount / 1e6).toFixed(1)} MB   \r`);
}

async function main(): Promise<void> {
  const { values } = parseArgs({ options: OPTIONS });
  if (values.help) return console.log(USAGE);

  const manifest = await readManifest(values.manifest);
  const selection = {
    reciters: selectEntries(manifest.reciters, values.reciters, '--reciters'),
    adhanVoices: selectEntries(manifest.adhanVoices, values.voices, '--voices'),
    surahs: parseSurahs(values.surahs),
  };
  await assertFfmpegInstalled();
  const mediaDirectory = getMediaDirectory();
  const failures = await importMedia(selection, {
    mediaDirectory,
    soundsDirectory: path.resolve(values['sounds-directory']),
    downloadDirectory: path.join(PROJECT_DIRECTORY, '.cache/import-media'),
    idleTimeoutMs: 30_000,
    retryDelayMs: 2000,
    onProgress: showProgress,
    logLine: console.log,
  });
  if (failures.length > 0)
    throw new Error(
      [`${failures.length} failed. Run the command again to retry only these:`, ...failures].join('\n  '),
    );
  console.log(`The import into ${mediaDirectory} is complete.`);
}

main().catch((error: unknown) => {
  console.error(describeError(error));
  process.exitCode = 1;
});
