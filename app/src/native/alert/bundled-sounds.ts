import Constants from 'expo-constants';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { BundledSounds } from '../../services/alert-services';

/** plugins/with-alerts.ts copies the files into the native projects and lists them in `extra`. */
export const bundledSounds: BundledSounds = {
  fileNames: Constants.expoConfig?.extra?.soundFileNames ?? [],
  getUri: (fileName) =>
    Platform.OS === 'android' ? `file:///android_res/raw/${fileName}` : new File(Paths.bundle, fileName).uri,
};
