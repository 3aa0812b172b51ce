import { hashText } from '../../../app/src/domain/text/hash-text';
import type {
  BackupFiles,
  BackupServices,
  BackupSession,
  PickedFile,
  SessionStore,
} from '../../../app/src/services/backup-services';
import type { FakeDeviceServices } from '../device/fake-device-services';
import { FakeStorage } from '../device/fake-storage';
import { FakeBackupAccount } from './fake-backup-account';
import { FakeBackupStore } from './fake-backup-store';

class FakeSessionStore implements SessionStore {
  session: BackupSession | null = null;
  signedOutTokens: string[] = [];
  isLocked = false;

  async readSession(): Promise<BackupSession | null> {
    if (this.isLocked) throw new Error('Read failed: isLocked is true');
    return this.session;
  }

  async writeSession(session: BackupSession): Promise<void> {
    this.session = session;
  }

  async removeSession(): Promise<void> {
    this.session = null;
  }

  async readSignedOutTokens(): Promise<string[]> {
    return this.signedOutTokens;
  }

  async writeSignedOutTokens(tokens: string[]): Promise<void> {
    this.signedOutTokens = tokens;
  }
}

class FakeBackupFiles implements BackupFiles {
  readonly sharedFiles: { fileName: string; text: string }[] = [];
  /** The content of the file that the user picks. Null cancels the picker. */
  pickedText: string | null = null;
  pickedFileName = 'picked';

  async shareFile(fileName: string, text: string): Promise<void> {
    this.sharedFiles.push({ fileName, text });
  }

  async pickFile(): Promise<PickedFile | null> {
    if (this.pickedText === null) return null;
    const bytes = new TextEncoder().encode(this.pickedText);
    return { name: this.pickedFileName, byteCount: bytes.length, readBytes: async () => bytes };
  }
}

export interface FakeBackupServices extends BackupServices {
  backupStore: FakeBackupStore;
  backupAccount: FakeBackupAccount;
  sessionStore: FakeSessionStore;
  deviceOnlyStorage: FakeStorage;
  backupFiles: FakeBackupFiles;
}

export function createFakeBackupServices({ clock }: FakeDeviceServices): FakeBackupServices {
  const backupStore = new FakeBackupStore(clock);
  return {
    backupStore,
    backupAccount: new FakeBackupAccount(backupStore),
    sessionStore: new FakeSessionStore(),
    deviceOnlyStorage: new FakeStorage(),
    backupFiles: new FakeBackupFiles(),
    // `crypto.subtle` resolves from another thread, which would make tests wait on real time.
    textHasher: { hashText: async (text) => hashText(text) },
  };
}
