import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Returns the absolute path of a file that `expo prebuild` wrote under app/. */
export const resolveAppPath = (relativePath: string) => path.join(__dirname, '../..', relativePath);

export const readAppFile = (relativePath: string) => readFileSync(resolveAppPath(relativePath), 'utf8');

export const readPlist = (relativePath: string) => plist.parse(readAppFile(relativePath));

export const readInfoPlist = () => readPlist('ios/Remembrance/Info.plist');

export const readAndroidManifest = () =>
  AndroidConfig.Manifest.readAndroidManifestAsync(resolveAppPath('android/app/src/main/AndroidManifest.xml'));
