import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import type { BackupServices } from '../../services/backup-services';
import { createHttpBackupAccount } from '../../services/http-backup-account';
import { createHttpBackupStore } from '../../services/http-backup-store';
import { backupFiles } from './backup-files';
import { deviceOnlyStorage } from './device-only-storage';
import { sessionStore } from './session-store';

export function createNativeBackupServices(apiUrl: string | undefined): BackupServices {
  return {
    backupStore: createHttpBackupStore(apiUrl),
    backupAccount: createHttpBackupAccount(apiUrl),
    sessionStore,
    deviceOnlyStorage,
    backupFiles,
    textHasher: { hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text) },
  };
}
