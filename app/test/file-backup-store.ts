import { existsSync, readFileSync, writeFileSync } from 'node:fs';

import { FakeBackupStore } from '../../dev/fakes/backup/fake-backup-store';
import type { BackupStore } from '../src/services/backup-services';
import { createSerialQueue } from '../src/state/core/serial-queue';

/** Creates a store of one account whose backups are in the JSON file at `filePath`. */
export function createFileBackupStore(filePath: string): BackupStore {
  const queue = createSerialQueue();

  function runOnFile<Result>(operation: (store: BackupStore) => Promise<Result>): Promise<Result> {
    return queue.enqueueTask(async () => {
      const store = new FakeBackupStore({ getNow: () => new Date() });
      if (existsSync(filePath)) store.backups = JSON.parse(readFileSync(filePath, 'utf8'));
      const result = await operation(store);
      writeFileSync(filePath, JSON.stringify(store.backups));
      return result;
    });
  }

  return {
    readBackup: (token) => runOnFile((store) => store.readBackup(token)),
    writeBackup: (...parameters) => runOnFile((store) => store.writeBackup(...parameters)),
    listPreviousBackups: (token) => runOnFile((store) => store.listPreviousBackups(token)),
    readPreviousBackup: (token, index) => runOnFile((store) => store.readPreviousBackup(token, index)),
  };
}
