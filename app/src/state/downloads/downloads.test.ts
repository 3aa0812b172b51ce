import type { Scenario } from '../../../../dev/scenario';
import { createTestPlayer } from '../../../test/create-test-player';
import { flushPromises } from '../../../test/create-test-store';
import { MediaConnectionError } from '../../services/media-services';
import { refreshAppStore } from '../create-app-store';
import { recitersAtom, refreshCatalogAtom } from '../recitation/reciters';
import {
  pauseDownloadsAtom,
  removeDownloadsAtom,
  resumeDownloadsAtom,
  startDownloadsAtom,
} from './download-actions';
import { getDownloadRequestsAtom } from './download-summary';
import { getDownloadStatusAtom, getReceivedByteCountAtom } from './downloads';

const MULK = { reciterId: 'alafasy', surah: 67, byteCount: 4_800_000 };

async function launchApp(fakes?: Scenario['fakes']) {
  const app = await createTestPlayer({ fakes });
  return { ...app, getStatus: () => app.store.get(getDownloadStatusAtom(MULK)) };
}

/** Returns an app that has half of Al-Mulk. */
async function startDownload() {
  const app = await launchApp();
  await app.runAction(startDownloadsAtom, [MULK]);
  const [task] = app.downloader.tasks;
  app.downloader.advanceTask(task, 0.5);
  const relaunchApp = (tasks = app.downloader.tasks, mediaFiles = {}) =>
    launchApp({
      storage: { entries: app.storage.entries },
      downloader: { tasks },
      mediaFiles: { files: app.mediaFiles.files, ...mediaFiles },
    });
  return {
    ...app,
    task,
    relaunchApp,
    listPartialPaths: () => app.mediaFiles.listPaths('recitations/_partial'),
  };
}

it('starts a native task for each of the 114 surahs immediately', async () => {
  const { store, downloader, runAction } = await startDownload();

  await runAction(startDownloadsAtom, store.get(getDownloadRequestsAtom('alafasy')));

  expect(downloader.tasks).toHaveLength(114);
});

it('resumes a paused download with the bytes that it has', async () => {
  const { downloader, task, runAction } = await startDownload();
  await runAction(pauseDownloadsAtom, [MULK]);

  await runAction(resumeDownloadsAtom, [MULK]);

  expect(downloader.tasks).toMatchObject([
    { taskId: task.taskId, state: 'running', receivedByteCount: 2_400_000 },
  ]);
});

it('fails a download that ends with too few bytes', async () => {
  const { downloader, task, getStatus } = await startDownload();

  downloader.endTask(task, 'done');

  expect(getStatus()).toBe('unavailable');
});

it('leaves no task or file after a cancellation', async () => {
  const { downloader, mediaFiles, runAction } = await startDownload();

  await runAction(removeDownloadsAtom, [MULK]);

  expect([downloader.tasks, mediaFiles.files]).toEqual([[], {}]);
});

it('retries a failed download when the connection returns', async () => {
  const { downloader, network, task, getStatus } = await startDownload();
  network.setOnline(false);
  downloader.endTask(task, 'failed');

  network.setOnline(true);

  expect(getStatus()).toBe('active');
});

it('sets a completed download to "ready"', async () => {
  const { downloader, getStatus } = await startDownload();
  downloader.completeRunningTasks();

  expect(getStatus()).toBe('ready');
});

it('returns a missing file to "remote"', async () => {
  const { store, downloader, mediaFiles, getStatus } = await startDownload();
  downloader.completeRunningTasks();

  mediaFiles.files = {};
  await refreshAppStore(store, 'foreground');

  expect(getStatus()).toBe('remote');
});

it('stores the timings of the other surahs when one request fails', async () => {
  const { store, mediaSource, mediaFiles, runAction } = await launchApp();
  jest.spyOn(mediaSource, 'fetchVerseTimings').mockRejectedValueOnce(new Error('Status 404'));

  await runAction(startDownloadsAtom, store.get(getDownloadRequestsAtom('alafasy')).slice(0, 2));

  expect(mediaFiles.listPaths('recitations/alafasy')).toEqual(['recitations/alafasy/2.json']);
});

it('requests no more timings once the server does not respond', async () => {
  const { store, mediaSource, runAction } = await launchApp();
  jest.spyOn(mediaSource, 'fetchVerseTimings').mockRejectedValue(new MediaConnectionError('Timeout'));

  await runAction(startDownloadsAtom, store.get(getDownloadRequestsAtom('alafasy')).slice(0, 3));

  expect(mediaSource.fetchVerseTimings).toHaveBeenCalledTimes(1);
});

it('keeps a downloaded recording that the server no longer lists', async () => {
  const { store, downloader, mediaSource, runAction } = await startDownload();
  downloader.completeRunningTasks();
  mediaSource.listReciters = async () => [];

  await runAction(refreshCatalogAtom);

  expect(store.get(recitersAtom)).toMatchObject([{ id: 'alafasy', recordings: [{ surah: 67 }] }]);
});

describe('after a lost connection', () => {
  it('continues from the bytes that it has', async () => {
    const { downloader, task, advanceSeconds } = await startDownload();
    downloader.endTask(task, 'interrupted');

    await advanceSeconds(10);
    await advanceSeconds(10);

    expect(downloader.tasks).toMatchObject([{ state: 'running', receivedByteCount: 2_400_000 }]);
  });

  it('starts no task in the background', async () => {
    const { appLifecycle, downloader, task, advanceSeconds } = await startDownload();
    appLifecycle.setForeground(false);
    downloader.endTask(task, 'interrupted');

    await advanceSeconds(60);

    expect(downloader.tasks).toEqual([]);
  });

  it('fails a download that has no bytes', async () => {
    const { downloader, runAction, getStatus } = await launchApp();
    await runAction(startDownloadsAtom, [MULK]);

    downloader.endTask(downloader.tasks[0], 'interrupted');

    expect(getStatus()).toBe('unavailable');
  });

  it('reconnects a task that stalled without an event', async () => {
    const { downloader, task, advanceSeconds, getStatus } = await startDownload();
    task.isStalled = true;

    await advanceSeconds(60);
    downloader.completeRunningTasks();

    expect(getStatus()).toBe('ready');
  });
});

it('does not reconnect a slow task', async () => {
  const { downloader, task, advanceSeconds } = await startDownload();
  const pauseStalledTask = jest.spyOn(downloader, 'pauseStalledTask');

  await advanceSeconds(40);
  downloader.advanceTask(task, 0.6);
  await advanceSeconds(40);

  expect(pauseStalledTask).not.toHaveBeenCalled();
});

describe('with a full storage', () => {
  it('refuses a download that does not fit', async () => {
    const { downloader, toast, runAction } = await launchApp({ mediaFiles: { freeByteCount: 52_000_000 } });

    await runAction(startDownloadsAtom, [MULK]);

    expect([downloader.tasks, toast.messages]).toEqual([[], ['Not enough space']]);
  });

  it('shows one toast and removes the partial files when a batch fails', async () => {
    const { store, downloader, mediaFiles, toast, runAction, listPartialPaths } = await startDownload();
    await runAction(startDownloadsAtom, store.get(getDownloadRequestsAtom('alafasy')));

    mediaFiles.freeByteCount = 0;
    for (const task of [...downloader.tasks]) downloader.endTask(task, 'interrupted');

    expect([toast.messages, listPartialPaths()]).toEqual([['Not enough space'], []]);
  });
});

describe('after a relaunch', () => {
  it('shows the progress of a task that is still running', async () => {
    const { store } = await (await startDownload()).relaunchApp();

    expect(store.get(getReceivedByteCountAtom(MULK))).toBe(2_400_000);
  });

  it('resumes a task that the system paused', async () => {
    const { task, relaunchApp } = await startDownload();

    const { downloader } = await relaunchApp([{ ...task, state: 'paused' }]);

    expect(downloader.tasks).toMatchObject([{ taskId: task.taskId, state: 'running' }]);
  });

  it('continues a dropped task from its partial file', async () => {
    const { downloader, advanceSeconds } = await (await startDownload()).relaunchApp([]);

    await advanceSeconds(10);

    expect(downloader.tasks).toMatchObject([{ state: 'running', receivedByteCount: 2_400_000 }]);
  });

  it('restarts a dropped task that has no partial file', async () => {
    const { downloader } = await (await startDownload()).relaunchApp([], { files: {} });

    expect(downloader.tasks).toMatchObject([{ state: 'running', receivedByteCount: 0 }]);
  });

  it('completes a download that finished while the app was closed', async () => {
    const { mediaFiles, relaunchApp, listPartialPaths } = await startDownload();
    mediaFiles.files[listPartialPaths()[0]] = { byteCount: MULK.byteCount };

    const { getStatus } = await relaunchApp([]);

    expect(getStatus()).toBe('ready');
  });

  it('finds its files in a document directory that has moved', async () => {
    const { downloader, relaunchApp } = await startDownload();
    downloader.completeRunningTasks();
    await flushPromises();

    const { getStatus } = await relaunchApp([], { documentUri: 'file:///moved/' });

    expect(getStatus()).toBe('ready');
  });
});
