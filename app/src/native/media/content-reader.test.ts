import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { readAsStringAsync } from 'expo-file-system/legacy';

import { mockAssetReferences } from '../../../test/production/mock-phone';
import { contentReader } from './content-reader';
import { mediaFiles } from './media-files';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));

const SURAH_FILE_ID = 'quran/surahs/96.json';

beforeAll(mockAssetReferences);

it('reads an Android raw resource on full storage', async () => {
  const resources = { quran_surahs_96json: 'verses' };
  Asset.fromModule.mockReturnValue({
    uri: 'quran_surahs_96json',
    downloadAsync: () => Promise.reject(new Error('ENOSPC')),
  });
  readAsStringAsync.mockImplementation(async (resourceName) => resources[resourceName]);

  expect(await contentReader.readText(SURAH_FILE_ID)).toBe('verses');
});

it.each([
  ['the iOS app bundle', 'file:///Remembrance.app/assets/96.json.txt'],
  ['a development server', 'http://localhost:8081/assets/96.json.txt'],
])('reads an asset of %s from its local file', async (_source, uri) => {
  const file = new File(Paths.cache, 'asset.txt');
  file.writeSync('verses');
  Asset.fromModule.mockReturnValue({ uri, downloadAsync: async () => ({ localUri: file.uri }) });

  expect(await contentReader.readText(SURAH_FILE_ID)).toBe('verses');
});

it('reads a downloaded file', async () => {
  mediaFiles.writeText('downloaded.json', 'translation');

  expect(await contentReader.readText('downloaded.json')).toBe('translation');
});
