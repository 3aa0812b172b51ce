import { findBundledAsset } from '@remembrance/content/files/bundled-assets';
import type { ContentReader } from '@remembrance/content/files/content-reader';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { mediaFiles } from './media-files';

async function resolveFileUri(fileId: string): Promise<string> {
  const assetModule = findBundledAsset(fileId);
  if (assetModule === undefined) return mediaFiles.getFileUri(fileId);
  // In a release build this uses no network or activity. iOS returns the file in the app bundle, and Android
  // copies the raw resource to the cache directory.
  const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
  if (localUri === null) throw new Error(`The asset of fileId "${fileId}" has no localUri`);
  return localUri;
}

export const contentReader: ContentReader = {
  resolveFileUri,
  readText: async (fileId) => new File(await resolveFileUri(fileId)).text(),
};
