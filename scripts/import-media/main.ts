import { EDITIONS } from '@remembrance/content/editions/editions';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { describeError } from './describe-error';
import { assertFfmpegInstalled } from './ffmpeg';
import { importMedia } from './import-media';
import { readManifest } from './manifest';
import { getMediaDirectory } from './media-directory';
import { parseSurahs, selectEntries } from './parse-selection';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const SERVED_EDITIONS = EDITIONS.filter(({ delivery }) => delivery !== 'bundled');

const USAGE = `Usage: npm run import:media -- [options]

Fills MEDIA_DIRECTORY (default: media/) with recitations, adhan voices and Quran editions. With only audio options
it imports only audio, and with only edition options only editions. See docs/media-import.md.

Audio:
  --reciters IDS           all (default), none, or ids: alafasy,husary
  --surahs NUMBERS         all (default), or numbers and ranges: 1,36,78-114
  --voices IDS             all (default), none, or ids: makkah,doha_fajr
  --manifest FILE          default: content/media/manifest.json
  --sounds-directory PATH  default: app/assets/sounds/imported

Editions:
  --editions IDS           all (default), none, or ids: en-mukhtasar,ru-kuliev
  --edition-sources PATH   a directory to read the import-only files from, in place of their URLs`;

const AUDIO_OPTIONS = {
  reciters: { type: 'string', default: 'all' },
  surahs: { type: 'string', default: 'all' },
  voices: { type: 'string', default: 'all' },
  manifest: { type: 'string', default: path.join(PROJECT_DIRECTORY, 'content/media/manifest.json') },
  'sounds-directory': { type: 'string', default: path.join(PROJECT_DIRECTORY, 'app/assets/sounds/imported') },
} as const;

const EDITION_OPTIONS = {
  editions: { type: 'string', default: 'all' },
  'edition-sources': { type: 'string' },
} as const;

const OPTIONS = { ...AUDIO_OPTIONS, ...EDITION_OPTIONS, help: { type: 'boolean', short: 'h' } } as const;

/** The next line of output overwrites the progress. */
function showProgress(receivedByteCount: number): void {
  if (process.stdout.isTTY) process.stdout.write(`  ${(receivedByteCount / 1e6).toFixed(1)} MB   \r`);
}

async function main(): Promise<void> {
  const { values, tokens } = parseArgs({ options: OPTIONS, tokens: true });
  if (values.help) return console.log(USAGE);

  const isRequested = (options: object): boolean =>
    tokens.length === 0 || tokens.some((token) => token.kind === 'option' && token.name in options);
  const manifest = isRequested(AUDIO_OPTIONS)
    ? await readManifest(values.manifest)
    : { reciters: [], adhanVoices: [] };
  const reciters = selectEntries(manifest.reciters, values.reciters, '--reciters');
  const adhanVoices = selectEntries(manifest.adhanVoices, values.voices, '--voices');
  const importsAudio = reciters.length + adhanVoices.length > 0;
  const editions =
    isRequested(EDITION_OPTIONS) || !importsAudio
      ? selectEntries(SERVED_EDITIONS, values.editions, '--editions')
      : [];
  const selection = { reciters, adhanVoices, editions, surahs: parseSurahs(values.surahs) };
  if (importsAudio) await assertFfmpegInstalled();
  const mediaDirectory = getMediaDirectory();
  const failures = await importMedia(selection, {
    mediaDirectory,
    soundsDirectory: path.resolve(values['sounds-directory']),
    downloadDirectory: path.join(PROJECT_DIRECTORY, '.cache/import-media'),
    editionSourceDirectory: values['edition-sources'],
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
