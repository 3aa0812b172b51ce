import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { ASSET_DIRECTORY, ASSET_EXTENSION, getAssetPath } from '../src/files/node-content-reader';

/** Writes a file that the app bundles as an asset and reads with `ContentReader.readText(fileId)`. */
export function writeAsset(fileId: string, text: string): void {
  const assetPath = getAssetPath(fileId);
  mkdirSync(path.dirname(assetPath), { recursive: true });
  writeFileSync(assetPath, text);
}

/** Writes the module that has a loader for every asset, because Metro resolves only literal paths. */
export function writeAssetIndex(): void {
  mkdirSync(ASSET_DIRECTORY, { recursive: true });
  const entries = readdirSync(ASSET_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => relativePath.endsWith(ASSET_EXTENSION))
    .map((relativePath) => relativePath.replaceAll(path.sep, '/').slice(0, -ASSET_EXTENSION.length))
    .sort()
    .map((fileId) => `  '${fileId}': () => require('./${fileId}${ASSET_EXTENSION}'),\n`);
  writeFileSync(path.join(ASSET_DIRECTORY, 'index.js'), `module.exports = {\n${entries.join('')}};\n`);
}
