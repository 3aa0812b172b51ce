import { createTestPlayer } from '../../../test/create-test-player';
import { flushPromises } from '../../../test/create-test-store';
import { allowMobileDataAtom, startDownloadsAtom } from './download-actions';
import { getDownloadRequestsAtom } from './download-summary';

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
