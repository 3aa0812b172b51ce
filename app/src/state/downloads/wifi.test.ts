import { createTestPlayer } from '../../../test/create-test-player';
import { flushPromises } from '../../../test/create-test-store';
import { allowMobileDataAtom, pauseDownloadsAtom, startDownloadsAtom } from './download-actions';
import { getDownloadRequestsAtom } from './download-summary';
import { getDownloadStatusAtom } from './downloads';
import { reconcileDownloadsAtom } from './reconcile-downloads';

async function startWifiDownloads({ hasWifi, waitsForWifi = false }) {
  const player = await createTestPlayer({ fakes: { network: { hasWifi }, downloader: { waitsForWifi } } });
  const requests = player.store.get(getDownloadRequestsAtom('alafasy')).slice(0, 2);
  await player.runAction(
    startDownloadsAtom,
    requests.map((request) => ({ ...request, requiresWifi: true })),
  );
  return { ...player, requests };
}

const listStates = ({ tasks }) => tasks.map(({ state }) => state);

it('starts nothing on mobile data', async () => {
  const { downloader, advanceSeconds } = await startWifiDownloads({ hasWifi: false });

  await advanceSeconds(60);

  expect(downloader.tasks).toEqual([]);
});

it('starts when the phone joins Wi-Fi', async () => {
  const { downloader, network } = await startWifiDownloads({ hasWifi: false });

  network.setWifi(true);
  await flushPromises();

  expect(listStates(downloader)).toEqual(['running', 'running']);
});

it('pauses when the phone leaves Wi-Fi', async () => {
  const { downloader, network } = await startWifiDownloads({ hasWifi: true });

  network.setWifi(false);
  await flushPromises();

  expect(listStates(downloader)).toEqual(['paused', 'paused']);
});

it('leaves the wait to an operating system that supports it', async () => {
  const { downloader } = await startWifiDownloads({ hasWifi: false, waitsForWifi: true });

  expect(downloader.tasks).toMatchObject([{ requiresWifi: true }, { requiresWifi: true }]);
});

it.each([false, true])(
  'uses mobile data once the user agrees, with waitsForWifi %s',
  async (waitsForWifi) => {
    const { downloader, runAction, requests } = await startWifiDownloads({ hasWifi: false, waitsForWifi });

    await runAction(allowMobileDataAtom, requests);

    expect(downloader.tasks).toMatchObject(Array(2).fill({ state: 'running', requiresWifi: false }));
  },
);

describe('a queue that has one mobile data setting for all its tasks', () => {
  async function startThirdSurah({ store, runAction }) {
    await runAction(startDownloadsAtom, store.get(getDownloadRequestsAtom('alafasy')).slice(2, 3));
  }

  async function setWifi({ network }, hasWifi: boolean) {
    network.setWifi(hasWifi);
    await flushPromises();
  }

  it('refuses mobile data while it runs the downloads that need Wi-Fi', async () => {
    const { downloader } = await startWifiDownloads({ hasWifi: true });

    expect([downloader.allowsMobileData, listStates(downloader)]).toEqual([false, ['running', 'running']]);
  });

  it('refuses it again after a launch has restored the default', async () => {
    const { downloader, runAction } = await startWifiDownloads({ hasWifi: true });
    downloader.allowsMobileData = true;

    await runAction(reconcileDownloadsAtom);

    expect([downloader.allowsMobileData, listStates(downloader)]).toEqual([false, ['running', 'running']]);
  });

  it('runs only a single surah that is requested on mobile data', async () => {
    const player = await startWifiDownloads({ hasWifi: true });
    await setWifi(player, false);

    await startThirdSurah(player);

    expect(player.downloader).toMatchObject({ allowsMobileData: true, tasks: [{ requiresWifi: undefined }] });
  });

  it('keeps the progress of its tasks when a single surah is added on Wi-Fi', async () => {
    const player = await startWifiDownloads({ hasWifi: true });
    player.downloader.receiveBytes(player.downloader.tasks[0], 100);

    await startThirdSurah(player);

    expect(player.downloader.tasks.map((task) => task.receivedByteCount)).toEqual([100, 0, 0]);
  });

  it('allows mobile data for running downloads once the user agrees', async () => {
    const { downloader, runAction, requests } = await startWifiDownloads({ hasWifi: true });

    await runAction(allowMobileDataAtom, requests);

    expect([downloader.allowsMobileData, listStates(downloader)]).toEqual([true, ['running', 'running']]);
  });

  it('leaves a paused download paused through a reset', async () => {
    const player = await startWifiDownloads({ hasWifi: true });
    await player.runAction(pauseDownloadsAtom, player.requests);

    await startThirdSurah(player);

    expect(player.store.get(getDownloadStatusAtom(player.requests[0]))).toBe('paused');
  });

  it('is not reset where each task has its own setting', async () => {
    const { downloader } = await startWifiDownloads({ hasWifi: true, waitsForWifi: true });

    expect(downloader.allowsMobileData).toBe(true);
  });
});
