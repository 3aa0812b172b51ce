import { existsSync, readFileSync, writeFileSync } from 'node:fs';

import { FakeBackupStore } from '../../dev/fakes/backup/fake-backup-store';
import type { BackupStore } from '../src/services/backup-services';

/** Creates a store of one account whose backups are in the JSON file at `filePath`. */
export function createFileBackupStore(filePath: string): BackupStore {
  let lastOperation: Promise<unknown> = Promise.resolve();

  function runOnFile<Result>(operation: (store: BackupStore) => Promise<Result>): Promise<Result> {
    const completion = Promise.allSettled([lastOperation]).then(async () => {
      const store = new FakeBackupStore({ getNow: () => new Date() });
      if (existsSync(filePath)) store.backups = JSON.parse(readFileSync(filePath, 'utf8'));
      const result = await operation(store);
      writeFileSync(filePath, JSON.stringify(store.backups));
      return result;
    });
    lastOperation = completion;
    return completion;
  }

  return {
    readBackup: (token) => runOnFile((store) => store.readBackup(token)),
    writeBackup: (...parameters) => runOnFile((store) => store.writeBackup(...parameters)),
    listPreviousBackups: (token) => runOnFile((store) => store.listPreviousBackups(token)),
    readPreviousBackup: (token, index) => runOnFile((store) => store.readPreviousBackup(token, index)),
  };
}
