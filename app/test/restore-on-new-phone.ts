import { screen } from '@testing-library/react-native';

import { serializeBackup } from '../src/domain/backup/backup-document';
import { collectBackupRecords } from '../src/state/backup/backup-records';
import { restoreBackupAtom } from '../src/state/backup/restore';
import { loadBackupFileAtom } from '../src/state/backup/restore-sources';
import { renderApp, runAndSettle, type RenderOptions } from './render-app';

/** Backs up the rendered app to a file, then restores that file in a new installation. */
export async function restoreOnNewPhone({ services, loadStore }, options: RenderOptions = {}) {
  const records = collectBackupRecords((await loadStore()).get);
  const pickedText = serializeBackup({ createdAt: services.clock.getNow().toISOString(), records });
  await screen.unmount();

  const app = await renderApp({ ...options, fakes: { ...options.fakes, backupFiles: { pickedText } } });
  const store = await app.loadStore();
  await runAndSettle(async () => store.set(restoreBackupAtom, (await store.set(loadBackupFileAtom)).value));
  return app;
}
