import { findBundledAsset } from '@remembrance/content/files/bundled-assets';
import type { ContentReader } from '@remembrance/content/files/content-reader';
import { Asset } from 'expo-asset';

async function resolveFileUri(fileId: string): Promise<string> {
  const assetModule = findBundledAsset(fileId);
  if (assetModule === undefined) throw new Error(`No bundled file has fileId "${fileId}"`);
  return Asset.fromModule(assetModule).uri;
}

/** Reads the bundled files from the server of the preview. */
export const browserContentReader: ContentReader = {
  resolveFileUri,
  async readText(fileId) {
    const response = await fetch(await resolveFileUri(fileId));
    if (!response.ok) throw new Error(`GET ${response.url} returned status ${response.status}`);
    return response.text();
  },
};
