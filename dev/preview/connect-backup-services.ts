import type {
  BackupFiles,
  BackupServices,
  BackupSession,
  SessionStore,
} from '../../app/src/services/backup-services';
import { createHttpBackupAccount } from '../../app/src/services/http-backup-account';
import { createHttpBackupStore } from '../../app/src/services/http-backup-store';

const SESSION_KEY = 'backupSession';
const SIGNED_OUT_TOKENS_KEY = 'signedOutTokens';

const browserSessionStore: SessionStore = {
  readSession: async () => JSON.parse(localStorage.getItem(SESSION_KEY) ?? 'null') as BackupSession | null,
  writeSession: async (session) => localStorage.setItem(SESSION_KEY, JSON.stringify(session)),
  removeSession: async () => localStorage.removeItem(SESSION_KEY),
  readSignedOutTokens: async () =>
    JSON.parse(localStorage.getItem(SIGNED_OUT_TOKENS_KEY) ?? '[]') as string[],
  writeSignedOutTokens: async (tokens) => localStorage.setItem(SIGNED_OUT_TOKENS_KEY, JSON.stringify(tokens)),
};

const browserFiles: BackupFiles = {
  async shareFile(fileName, text, mimeType) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
  },
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.item(0) ?? null;
        resolve(
          file && {
            name: file.name,
            byteCount: file.size,
            readBytes: async () => new Uint8Array(await file.arrayBuffer()),
          },
        );
      };
      input.click();
    }),
};

/** Uses the real backend at `apiUrl`, with the browser's storage, download and file dialog. */
export function connectBackupServices(apiUrl: string): Partial<BackupServices> {
  return {
    backupStore: createHttpBackupStore(apiUrl),
    backupAccount: createHttpBackupAccount(apiUrl),
    sessionStore: browserSessionStore,
    backupFiles: browserFiles,
  };
}
