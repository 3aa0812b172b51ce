import { File } from 'expo-file-system';

import type { FileFetcher } from '../../services/media-services';
import { mediaFiles } from './media-files';

export const fileFetcher: FileFetcher = {
  async fetchFile(url, path) {
    const destination = new File(mediaFiles.getFileUri(path));
    const file = await File.downloadFileAsync(url, destination, { idempotent: true });
    return { sha256: await file.digest('SHA-256') };
  },
};
