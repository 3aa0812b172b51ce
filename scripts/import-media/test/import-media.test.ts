import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { measureLoudnessLufs, TARGET_LOUDNESS_LUFS } from '../adhan-audio';
import { readCatalog } from '../catalog-file';
import { hasConstantBitrate, probeAudio } from '../ffmpeg';
import { importMedia } from '../import-media';
import { SourceServer } from './source-server';

function createAudio(expression: string, seconds: number, format: string, encoderArguments: string[] = []) {
  const input = `aevalsrc='sin(2*PI*440*t)*${expression}':s=16000:d=${seconds}`;
  return execFileSync(
    'ffmpeg',
    ['-v', 'error', '-f', 'lavfi', '-i', input, ...encoderArguments, '-f', format, '-'],
    {
      maxBuffer: Infinity,
    },
  );
}

const TONE = createAudio('0.5', 4, 'mp3');
const OTHER_TONE = createAudio('0.2', 5, 'mp3');
const TIMINGS = [1, 2, 3, 4].map((ayah) => ({ ayah, start_time: ayah * 1000 - 1000, end_time: ayah * 1000 }));
const ENTRY = {
  id: 'tones',
  name: { en: 'Tones', ar: 'نغمات' },
  licence: 'CC0',
  credit: 'Test',
  creditUrl: 'https://example.com',
};

let server;
let directory;

beforeEach(async () => {
  directory = mkdtempSync(path.join(tmpdir(), 'import-media-'));
  server = new SourceServer();
  server.bodiesByPath = { '/112.mp3': TONE, '/timings/112': Buffer.from(JSON.stringify(TIMINGS)) };
  await server.startServer();
});

afterEach(() => {
  server.stopServer();
  rmSync(directory, { recursive: true });
});

const resolvePath = (relativePath: string) => path.join(directory, relativePath);
const readPublishedAudio = () => readFileSync(resolvePath('media/recitations/tones/112.mp3'));
const readRecordings = async () => (await readCatalog(resolvePath('media'))).reciters[0]?.recordings;

function runImport(selection) {
  return importMedia(
    { reciters: [], adhanVoices: [], surahs: [], ...selection },
    {
      mediaDirectory: resolvePath('media'),
      soundsDirectory: resolvePath('sounds'),
      downloadDirectory: resolvePath('downloads'),
      idleTimeoutMs: server.stallAfterByteCount === Infinity ? 10_000 : 400,
      retryDelayMs: 0,
      onProgress: jest.fn(),
      logLine: jest.fn(),
    },
  );
}

function importSurahs(...surahs: number[]) {
  const sources = {
    source: `${server.origin}/{surah:3}.mp3`,
    timingsSource: `${server.origin}/timings/{surah}`,
  };
  return runImport({ reciters: [{ ...ENTRY, ...sources, style: 'murattal' }], surahs });
}

describe('recitations', () => {
  it('publishes the audio unchanged and lists it with its timings', async () => {
    expect(await importSurahs(112)).toEqual([]);

    expect(readPublishedAudio().equals(TONE)).toBe(true);
    expect(await readRecordings()).toEqual([
      { surah: 112, byteCount: TONE.length, durationMs: expect.closeTo(4000, -3), hasTimings: true },
    ]);
  });

  it('converts an MP3 of a variable bitrate to a constant one', async () => {
    const variableTone = createAudio('random(0)*lt(t,2)', 4, 'mp3', ['-q:a', '2']);
    server.bodiesByPath['/112.mp3'] = variableTone;

    await importSurahs(112);

    expect(readPublishedAudio().equals(variableTone)).toBe(false);
    expect(await hasConstantBitrate(resolvePath('media/recitations/tones/112.mp3'))).toBe(true);
  });

  it('lists a failure and imports the rest', async () => {
    const failures = await importSurahs(1, 112);

    expect(failures).toEqual([`tones surah 1: GET ${server.origin}/001.mp3 failed: HTTP status 404`]);
    expect(await readRecordings()).toMatchObject([{ surah: 112 }]);
  });

  it('publishes nothing of an interrupted download', async () => {
    server.stallAfterByteCount = 1000;

    expect(await importSurahs(112)).toEqual([expect.stringContaining('No data for 400 ms')]);
    expect(readdirSync(resolvePath('media/recitations/tones'))).toEqual([]);
  });

  it('resumes an interrupted download in the next run', async () => {
    server.stallAfterByteCount = 1000;
    await importSurahs(112);
    Object.assign(server, { stallAfterByteCount: Infinity, requests: [] });

    await importSurahs(112);

    expect(server.requests[0].range).toMatch(/^bytes=[1-3]000-$/);
    expect(readPublishedAudio().equals(TONE)).toBe(true);
  });

  it('restarts an interrupted download whose source has changed', async () => {
    server.stallAfterByteCount = 1000;
    await importSurahs(112);
    server.stallAfterByteCount = Infinity;
    server.bodiesByPath['/112.mp3'] = OTHER_TONE;

    await importSurahs(112);

    expect(readPublishedAudio().equals(OTHER_TONE)).toBe(true);
  });

  it('never changes a published file', async () => {
    await importSurahs(112);
    server.bodiesByPath['/112.mp3'] = OTHER_TONE;

    await importSurahs(112);

    expect(readPublishedAudio().equals(TONE)).toBe(true);
  });

  it('refuses an error page that is served with status 200', async () => {
    server.bodiesByPath['/112.mp3'] = Buffer.from('<html>Not found</html>');

    expect(await importSurahs(112)).toEqual([expect.stringContaining('ffprobe failed')]);
    expect(await readRecordings()).toBeUndefined();
  });

  it('publishes audio without timings that do not fit it', async () => {
    server.bodiesByPath['/timings/112'] = Buffer.from(JSON.stringify(TIMINGS.slice(1)));

    expect(await importSurahs(112)).toEqual([expect.stringContaining('Published without verse timings')]);
    expect(await readRecordings()).toMatchObject([{ hasTimings: false }]);
  });

  it('converts the team’s own local files from the command line', async () => {
    writeFileSync(resolvePath('112.wav'), createAudio('0.5', 2, 'wav'));
    writeFileSync(
      resolvePath('own.json'),
      JSON.stringify({ reciters: [{ ...ENTRY, style: 'murattal', source: '{surah}.wav' }] }),
    );
    const commandArguments = [
      path.join(__dirname, '../main.ts'),
      '--manifest',
      resolvePath('own.json'),
      '--surahs',
      '112',
    ];

    const { stdout } = spawnSync(process.execPath, ['--import', 'tsx', ...commandArguments], {
      env: { ...process.env, MEDIA_DIRECTORY: resolvePath('media') },
    });

    expect(String(stdout)).toContain('[1/1] tones surah 112');
    expect(await probeAudio(resolvePath('media/recitations/tones/112.mp3'))).toMatchObject({ isMp3: true });
  });
});

describe('voices', () => {
  /** Imports 3 s of silence, then tones of 10 s between pauses of 2 s. */
  function importTones(amplitude: number, trimOptions = {}) {
    server.bodiesByPath['/voice.wav'] = createAudio(`${amplitude}*gte(t,3)*lt(mod(t-3,12),10)`, 40, 'wav');
    return runImport({
      adhanVoices: [{ ...ENTRY, ...trimOptions, isFajr: false, source: `${server.origin}/voice.wav` }],
    });
  }

  it('cuts the clip from the first sound to the last pause within 30 seconds', async () => {
    await importTones(0.5);

    const { durationMs } = await probeAudio(resolvePath('sounds/adhan_tones_clip.wav'));

    // A lead-in of 0.3 s, two tones around a pause, and a fade of 1.5 s.
    expect(Math.abs(durationMs - 23_800)).toBeLessThan(200);
  });

  it.each([0.02, 0.9])('brings a source of amplitude %d to the target loudness', async (amplitude) => {
    await importTones(amplitude);

    for (const fileName of ['adhan_tones_clip.wav', 'adhan_tones_full.mp3']) {
      const loudnessLufs = await measureLoudnessLufs(resolvePath(`sounds/${fileName}`), []);
      expect(Math.abs(loudnessLufs - TARGET_LOUDNESS_LUFS)).toBeLessThan(1);
    }
  });

  it('keeps only the part that the manifest selects', async () => {
    await importTones(0.5, { startSeconds: 2, endSeconds: 27 });

    expect((await probeAudio(resolvePath('media/adhan/tones.mp3'))).durationMs).toBeCloseTo(25_000, -3);
  });

  it('does not publish a voice that has no pause to cut at', async () => {
    expect(await importTones(0.5, { endSeconds: 12 })).toEqual([expect.stringContaining('No pause')]);
    expect(readdirSync(resolvePath('media/adhan'))).toEqual([]);
  });
});
