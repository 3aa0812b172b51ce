import { DEFAULT_READER_SETTINGS } from '../../app/src/domain/quran/reader-settings';
import { MANIFEST_RECITERS } from '@remembrance/content/media/media-manifest';

import { getAudioPath } from '../../app/src/domain/downloads/download-paths';
import { MAX_CONTENT_WIDTH } from '../../app/src/ui/tokens/layout';
import { getFakeRecordingSize } from '../../dev/fakes/media/fake-media-source';
import type { Scenario } from '../../dev/scenario';
import { defineScene, type SceneContext } from '../support/define-scene';
import { expect } from '../support/fixtures';

const { id: reciterId, name: reciterName } = MANIFEST_RECITERS[1];
const OFFLINE = { network: { isConnected: false } };

const SAVED_PLAYBACK = {
  recitationSettings: { reciterId, rate: 1, repeatsSurah: false },
  recitationTrack: { reciterId, reciterName, surah: 67, durationMs: 300_000 },
  recitationPositionMs: 74_000,
};

function createFiles(surahs: number[]) {
  return Object.fromEntries(
    surahs.map((surah) => [getAudioPath({ reciterId, surah }), getFakeRecordingSize(surah)]),
  );
}

async function startPlayback({ openApp, page, t }: SceneContext, link: string, fakes?: Scenario['fakes']) {
  await openApp(link, { storedValues: SAVED_PLAYBACK, fakes });
  await page.getByRole('button', { name: t('player.play'), exact: true }).click();
}

defineScene('recitation-mini-player', async (context) => {
  await startPlayback(context, 'quran');
  const pauseButton = context.page.getByRole('button', { name: context.t('player.pause'), exact: true });
  const distanceFromCenter = (await pauseButton.boundingBox()).x - context.page.viewportSize().width / 2;
  expect(Math.abs(distanceFromCenter)).toBeLessThan(MAX_CONTENT_WIDTH / 2);
});
defineScene('recitation-mini-player-offline', (context) => startPlayback(context, 'quran', OFFLINE));

defineScene('recitation-player', async (context) => {
  await startPlayback(context, 'player');
  await context.pressControl(context.t('player.sleep.title'));
  await context.pressControl(context.t('calendar.minuteCount', { count: 30 }), 'radio');
  await context.page.getByRole('dialog').waitFor({ state: 'detached' });
  const seekBarBox = await context.page.getByRole('slider').boundingBox();
  expect(seekBarBox.width).toBeLessThan(MAX_CONTENT_WIDTH);
});

/** Plays Ayat al-Kursi from `elapsedMs`. Each verse of the fake server lasts 10 seconds. */
async function playLongVerse(
  { openApp, pressControl, page, t }: SceneContext,
  elapsedMs: number,
  displaySettings = {},
) {
  await openApp('player', {
    displaySettings,
    storedValues: {
      ...SAVED_PLAYBACK,
      recitationTrack: { reciterId, reciterName, surah: 2, durationMs: 2_860_000 },
      recitationPositionMs: 2_540_000 + elapsedMs,
    },
  });
  await pressControl(new RegExp(`^${t('player.play')}$`));
  await page.getByText(t('quran.reader.versePosition', { ayah: 255, verseCount: 286 })).waitFor();
}

defineScene('recitation-player-long-verse', async (context) => {
  await playLongVerse(context, 0);
  await expect(context.page.getByTestId('overflow-bottom').first()).toBeVisible();
  await expect(context.page.getByRole('button', { name: context.t('player.pause') })).toBeInViewport({
    ratio: 1,
  });
  await expect(context.page.getByTestId('overflow-top')).toHaveCount(0);
});
defineScene('recitation-player-long-verse-end', async (context) => {
  await playLongVerse(context, 9700);
  await expect(context.page.getByTestId('overflow-bottom')).toHaveCount(0);
});
defineScene('recitation-player-large-text', async (context) => {
  const { page, t } = context;
  await page.setViewportSize({ width: 390, height: 844 });
  await playLongVerse(context, 5000, { textScalePercent: 160 });
  await expect(page.getByRole('button', { name: t('player.sleep.title') })).toBeInViewport({ ratio: 1 });
});
defineScene('recitation-player-split-screen', async (context) => {
  const { page, t } = context;
  await page.setViewportSize({ width: 390, height: 400 });
  await playLongVerse(context, 0);
  await expect(page.getByRole('button', { name: t('player.pause') })).toBeInViewport({ ratio: 1 });
});
defineScene('recitation-player-connection-lost', async (context) => {
  const { page, t } = context;
  await playLongVerse(context, 0);
  await page.evaluate(() => window.fakes.network.setOnline(false));
  await page.evaluate(() => window.fakes.clock.advanceBy(31_000));
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeInViewport({ ratio: 1 });
});
defineScene('recitation-player-buffering', (context) =>
  startPlayback(context, 'player', { audioPlayer: { isStalled: true } }),
);
defineScene('recitation-player-unavailable', (context) =>
  startPlayback(context, 'player', { mediaSource: { missingSurahs: [67] } }),
);
defineScene('recitation-player-empty', ({ openApp }) => openApp('player'));
defineScene('recitation-speed', async (context) => {
  await startPlayback(context, 'player');
  await context.pressControl(context.t('player.speed.title'));
});
defineScene('recitation-sleep-timer', async (context) => {
  await startPlayback(context, 'player');
  await context.pressControl(context.t('player.sleep.title'));
});
defineScene('recitation-repeat-mode', async (context) => {
  await startPlayback(context, 'player');
  await context.pressControl(context.t('player.repeat.title'));
});
defineScene('recitation-repeat-verses', async (context) => {
  await startPlayback(context, 'player');
  await context.pressControl(context.t('player.repeat.title'));
  await context.pressControl(context.t('player.repeat.verses'), 'radio');
  await context.page.getByRole('button', { name: context.t('player.repeat.start') }).waitFor();
});

defineScene('recitation-reciters', async ({ openApp, pressControl, t, localize }) => {
  await openApp('reciters', {
    storedValues: SAVED_PLAYBACK,
    fakes: { mediaFiles: { files: createFiles([1, 2, 36, 67]) } },
  });
  await pressControl(t('recitation.playPreview', { name: localize(MANIFEST_RECITERS[0].name) }));
});
defineScene('recitation-reciters-offline', ({ openApp }) => openApp('reciters', { fakes: OFFLINE }));

defineScene('recitation-downloads', ({ openApp }) => openApp(`reciters/${reciterId}`));
defineScene('recitation-downloads-unreachable', ({ openApp }) =>
  openApp(`reciters/${reciterId}`, { fakes: { mediaSource: { isReachable: false } } }),
);
defineScene('recitation-downloads-confirm', async ({ openApp, pressControl, t }) => {
  await openApp(`reciters/${reciterId}`);
  await pressControl(t('downloads.downloadAll'));
});
defineScene('recitation-downloads-no-space', async ({ openApp, pressControl, t }) => {
  await openApp(`reciters/${reciterId}`, { fakes: { mediaFiles: { freeByteCount: 420_000_000 } } });
  await pressControl(t('downloads.downloadAll'));
});
defineScene('recitation-downloads-progress', async ({ openApp, pressControl, page, t }) => {
  await openApp(`reciters/${reciterId}`);
  await pressControl(t('downloads.downloadAll'));
  await page.getByRole('button', { name: t('downloads.confirmDownload.confirm'), exact: true }).click();
  await page.waitForFunction(() => window.fakes.downloader.tasks.length > 0);
  await page.evaluate(() => {
    const { downloader } = window.fakes;
    const tasks = [...downloader.tasks];
    [1, 1, 0.62, 0.3].forEach((fraction, index) => downloader.advanceTask(tasks[index], fraction));
    downloader.endTask(tasks[4], 'failed');
  });
  // An accessible name has plain spaces where the text has non-breaking ones.
  await pressControl(new RegExp(t('downloads.actions.pause', { name: '.+' }).replace(/\s/g, ' ')));
});
defineScene('recitation-downloads-cancel', async ({ openApp, pressControl, page, t }) => {
  await openApp(`reciters/${reciterId}`);
  await pressControl(t('downloads.downloadAll'));
  await page.getByRole('button', { name: t('downloads.confirmDownload.confirm'), exact: true }).click();
  await page.waitForFunction(() => window.fakes.downloader.tasks.length > 0);
  await page.evaluate(() => window.fakes.downloader.advanceTask(window.fakes.downloader.tasks[0], 0.5));
  await pressControl(t('downloads.cancelAll'));
  await page.getByText(t('downloads.confirmCancel.message')).waitFor();
});
defineScene('recitation-downloads-delete', async ({ openApp, pressControl, t }) => {
  await openApp(`reciters/${reciterId}`, { fakes: { mediaFiles: { files: createFiles([1, 2]) } } });
  await pressControl(t('downloads.deleteAll'));
});

const createReaderScenario = (mode: string) => ({
  storedValues: { quranReaderSettings: { ...DEFAULT_READER_SETTINGS, mode } },
});

defineScene('recitation-reader-repeating', async ({ openApp, pressControl, page, t }) => {
  await openApp('quran/67/1', createReaderScenario('verses'));
  await pressControl(new RegExp(`^${t('quran.verse', { ayah: 1 })}[,،]`));
  await page.getByRole('dialog').waitFor();
  await pressControl(t('recitation.selectVerses'));
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await pressControl(t('player.repeat.title'));
  await page.getByRole('button', { name: t('player.repeat.start') }).click();
  await page.getByRole('dialog').first().waitFor({ state: 'detached' });
  await page.getByRole('button', { name: t('player.pause'), exact: true }).waitFor();
});
// Verse 12 ends page 562, and each verse of the fake server lasts 10 seconds.
defineScene('recitation-mushaf-following', async ({ openApp, pressControl, page, t }) => {
  await openApp('quran/67/12', createReaderScenario('mushaf'));
  await pressControl(t('quran.reader.listen'));
  await page.getByRole('button', { name: t('player.pause'), exact: true }).waitFor();
  await page.evaluate(() => window.fakes.clock.advanceBy(30_000));
  await page
    .getByRole('link', { name: new RegExp(`^${t('quran.verse', { ayah: 15 })}[,،]`) })
    .first()
    .waitFor();
});
