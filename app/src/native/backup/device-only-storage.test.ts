import { disk, fileTexts } from '../../../test/file-system-mock';
import { deviceOnlyStorage } from './device-only-storage';

jest.mock('expo-file-system', () => require('../../../test/file-system-mock').fileSystemMock);

const ENTRY = ['data/gpsLocation', 'text'];

beforeEach(async () => {
  fileTexts.clear();
  disk.isFull = false;
  await deviceOnlyStorage.writeEntries([ENTRY]);
});

it('writes into the directory that the system does not back up', () => {
  expect([...fileTexts.keys()]).toEqual(['file:///documents/device-only/data.gpsLocation']);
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
  disk.isFull = true;

  await expect(deviceOnlyStorage.writeEntries([['data/gpsLocation', 'new text']])).rejects.toThrow('full');

  expect(await deviceOnlyStorage.readEntries('data/')).toEqual([ENTRY]);
});
