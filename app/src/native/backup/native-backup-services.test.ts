import { getDocumentAsync } from 'expo-document-picker';
import { setItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';

import { backupFiles } from './backup-files';
import { sessionStore } from './session-store';

const mockSecureItems = new Map();
const mockFileTexts = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: async (key) => mockSecureItems.get(key) ?? null,
  setItemAsync: jest.fn(async (key, text) => mockSecureItems.set(key, text)),
  deleteItemAsync: async (key) => mockSecureItems.delete(key),
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...segments) => {
    const uri = segments.join('/');
    const bytes = Buffer.from(mockFileTexts.get(uri) ?? '');
    return {
      uri,
      size: bytes.length,
      bytes: async () => bytes,
      write: async (text) => mockFileTexts.set(uri, text),
    };
  }),
}));

const SESSION = { token: 'token', email: 'name@example.com' };

describe('sessionStore', () => {
  it('reads a written session', async () => {
    await sessionStore.writeSession(SESSION);

    expect(await sessionStore.readSession()).toEqual(SESSION);
  });

  it('reads null after the session is removed', async () => {
    await sessionStore.writeSession(SESSION);

    await sessionStore.removeSession();

    expect(await sessionStore.readSession()).toBeNull();
  });

  it('restricts the Keychain item to this device', async () => {
    await sessionStore.writeSession(SESSION);

    expect(setItemAsync.mock.lastCall[2]).toEqual({ keychainAccessible: 'afterFirstUnlockThisDeviceOnly' });
  });
});

describe('backupFiles', () => {
  it('shares a JSON file from the cache directory', async () => {
    await backupFiles.shareFile('backup.json', '{}', 'application/json');

    expect(mockFileTexts.get('file:///cache/backup.json')).toBe('{}');
    expect(shareAsync).toHaveBeenCalledWith('file:///cache/backup.json', {
      mimeType: 'application/json',
      UTI: 'public.json',
    });
  });

  it('returns the size and content of the picked file', async () => {
    mockFileTexts.set('file:///cache/picked', '[]');
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///cache/picked' }] });

    const file = await backupFiles.pickFile();

    expect([file.byteCount, String(await file.readBytes())]).toEqual([2, '[]']);
  });

  it('returns null when the picker is canceled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await backupFiles.pickFile()).toBeNull();
  });
});
