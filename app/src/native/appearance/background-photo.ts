import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Dimensions } from 'react-native';

import { calculateDownscaledSize } from '../../domain/appearance/photo-size';
import type { BackgroundPhoto } from '../../services/appearance-services';

const JPEG_QUALITY = 0.85;

/** Bounds the memory that decoding takes. It exceeds the height of any phone's screen. */
const MAX_DECODED_PIXELS_PER_SIDE = 4096;

/** iOS moves the documents directory on an update, so no path is stored. */
function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'background-photo');
}

function listPhotoFiles(): (File | Directory)[] {
  const directory = getPhotoDirectory();
  return directory.exists ? directory.list() : [];
}

/** Returns a file in the cache. Its name is unique, so expo-image cannot confuse it with an earlier photo. */
async function downscaleToScreen(uri: string): Promise<File> {
  const { width, height, scale } = Dimensions.get('screen');
  const loadOptions = { maxWidth: MAX_DECODED_PIXELS_PER_SIDE, maxHeight: MAX_DECODED_PIXELS_PER_SIDE };
  const photo = await ImageManipulator.manipulate(uri, loadOptions).renderAsync();
  const size = calculateDownscaledSize(photo, { width: width * scale, height: height * scale });
  const downscaledPhoto = await ImageManipulator.manipulate(photo).resize(size).renderAsync();
  const result = await downscaledPhoto.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return new File(result.uri);
}

export const backgroundPhoto: BackgroundPhoto = {
  findPhotoUri: () => listPhotoFiles()[0]?.uri ?? null,

  async pickPhoto() {
    // The system's picker runs outside the app, so it needs no permission.
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    if (!assets?.[0]) return false;

    const file = await downscaleToScreen(assets[0].uri);
    const previousFiles = listPhotoFiles();
    const directory = getPhotoDirectory();
    directory.create({ idempotent: true });
    await file.move(directory);
    for (const previousFile of previousFiles) previousFile.delete();
    return true;
  },

  deletePhoto() {
    for (const file of listPhotoFiles()) file.delete();
  },
};
