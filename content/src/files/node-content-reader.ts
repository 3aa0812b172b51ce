import { readFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { ContentReader } from './content-reader';

export const ASSET_DIRECTORY = path.join(__dirname, '../../generated/assets');
/** Metro compiles a .json file into bytecode. It copies a file with this extension into the app instead. */
export const ASSET_EXTENSION = '.txt';

export function getAssetPath(fileId: string): string {
  return path.join(ASSET_DIRECTORY, fileId + ASSET_EXTENSION);
}

/** Reads the bundled files under Node, for tests and scripts. The app never imports this module. */
export const nodeContentReader: ContentReader = {
  readText: async (fileId) => readFileSync(getAssetPath(fileId), 'utf8'),
  resolveFileUri: async (fileId) => pathToFileURL(getAssetPath(fileId)).href,
};
