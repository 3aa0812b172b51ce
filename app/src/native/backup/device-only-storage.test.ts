import { deviceOnlyStorage } from './device-only-storage';

const mockFileTexts = new Map();
const mockDisk = { isFull: false };

jest.mock('expo-file-system', () => ({
  Paths: { document: 'file:///documents' },
  Directory: jest.fn(() => ({
    exists: mockFileTexts.size > 0,
    list: () => [...mockFileTexts.keys()].map((uri) => ({ name: uri.split('/').at(-1) })),
  })),
  File: jest.fn((...segments) => {
    const uri = segments.join('/');
    return {
      uri,
      exists: mockFileTexts.has(uri),
      create: () => mockFileTexts.set(uri, ''),
      delete: () => mockFileTexts.delete(uri),
      textSync: () => mockFileTexts.get(uri),
      writeSync(text) {
        mockFileTexts.set(uri, mockDisk.isFull ? '' : text);
        if (mockDisk.isFull) throw new Error('No space left on device');
      },
      moveSync(destination) {
        mockFileTexts.set(destination.uri, mockFileTexts.get(uri));
        mockFileTexts.delete(uri);
      },
    };
  }),
}));

const ENTRY = ['data/gpsLocation', 'text'];

beforeEach(async () => {
  mockFileTexts.clear();
  mockDisk.isFull = false;
  await deviceOnlyStorage.writeEntries([ENTRY]);
});

it('writes into the directory that the system does not back up', () => {
  expect([...mockFileTexts.keys()]).toEqual(['file:///documents/device-only/data.gpsLocation']);
});

it('reads the entries with a key prefix', async () => {
  await deviceOnlyStorage.writeEntries([['recovery/gpsLocation', 'other text']]);

  expect(await deviceOnlyStorage.readEntries('data/')).toEqual([ENTRY]);
});

it('removes an entry and ignores an absent key', async () => {
  await deviceOnlyStorage.removeEntries(['data/gpsLocation', 'data/absent']);

  expect(await deviceOnlyStorage.readEntries('')).toEqual([]);
});

it('keeps the stored text when a write fails', async () => {
  mockDisk.isFull = true;

  await expect(deviceOnlyStorage.writeEntries([['data/gpsLocation', 'new text']])).rejects.toThrow('full');

  expect(await deviceOnlyStorage.readEntries('data/')).toEqual([ENTRY]);
});
