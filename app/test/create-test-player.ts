import type { Scenario } from '../../dev/scenario';
import { startDownloadsAtom } from '../src/state/downloads/download-actions';
import { getDownloadRequestsAtom } from '../src/state/downloads/download-summary';
import { playingVerseAtom } from '../src/state/recitation/playing-verse';
import { createTestStore, flushPromises } from './create-test-store';

/** Creates the real store with helpers for playback. Each verse of the fake server lasts 10 seconds. */
export async function createTestPlayer(scenario?: Scenario) {
  const { store, services } = await createTestStore(scenario);
  const runAction = async (actionAtom, ...parameters) => {
    store.set(actionAtom, ...parameters);
    await flushPromises();
  };
  const advanceSeconds = async (seconds: number) => {
    services.clock.advanceBy(seconds * 1000);
    await flushPromises();
  };
  const downloadSurah = async (surah: number) => {
    await runAction(startDownloadsAtom, [store.get(getDownloadRequestsAtom('alafasy'))[surah - 1]]);
    services.downloader.completeRunningTasks();
  };
  const recordAyahs = () => {
    const ayahs = [];
    store.sub(playingVerseAtom, () => ayahs.push(store.get(playingVerseAtom)?.ayah));
    return ayahs;
  };
  return { store, ...services, runAction, advanceSeconds, downloadSurah, recordAyahs };
}
