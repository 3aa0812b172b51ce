import { findBundledAsset } from '@remembrance/content/files/bundled-assets';
import type { ContentReader } from '@remembrance/content/files/content-reader';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { readAsStringAsync } from 'expo-file-system/legacy';

import { mediaFiles } from './media-files';

async function resolveFileUri(fileId: string): Promise<string> {
  const assetModule = findBundledAsset(fileId);
  if (assetModule === undefined) return mediaFiles.getFileUri(fileId);
  // On iOS, a release build returns the file in the app bundle. Other builds copy the asset to the cache directory.
  const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
  if (localUri === null) throw new Error(`The asset of fileId "${fileId}" has no localUri`);
  return localUri;
}

/** In an Android release build, the `uri` of an asset has no scheme: it is the name of a raw resource. */
function findRawResourceName(fileId: string): string | undefined {
  const assetModule = findBundledAsset(fileId);
  if (assetModule === undefined) return undefined;
  const { uri } = Asset.fromModule(assetModule);
  return uri.includes(':') ? undefined : uri;
}

async function readText(fileId: string): Promise<string> {
  const resourceName = findRawResourceName(fileId);
  // Only the legacy API reads a raw resource in place. A copy would fail on full storage.
  if (resourceName !== undefined) return readAsStringAsync(resourceName);
  return new File(await resolveFileUri(fileId)).text();
}

export const contentReader: ContentReader = { resolveFileUri, readText };
