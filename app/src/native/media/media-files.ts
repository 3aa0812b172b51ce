import { Directory, File, Paths } from 'expo-file-system';

import type { MediaFiles } from '../../services/media-services';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function findExistingFile(path: string): File | undefined {
  const file = getFile(path);
  return file.exists ? file : undefined;
}

export const mediaFiles: MediaFiles = {
  getFileUri: (path) => getFile(path).uri,
  listPaths(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    return directory.exists ? directory.list().map(({ name }) => `${directoryPath}/${name}`) : [];
  },
  getByteCount: (path) => findExistingFile(path)?.size ?? null,
  readText: (path) => findExistingFile(path)?.textSync() ?? null,
  writeText: (path, text) => getFile(path).writeSync(text),
  createDirectory: (path) =>
    new Directory(Paths.document, path).create({ intermediates: true, idempotent: true }),
  moveFile: (sourcePath, destinationPath) =>
    getFile(sourcePath).moveSync(getFile(destinationPath), { overwrite: true }),
  deleteFile: (path) => findExistingFile(path)?.delete(),
  getFreeByteCount: () => Paths.availableDiskSpace,
};
