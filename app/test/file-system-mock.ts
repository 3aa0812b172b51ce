/** The text of each file, by URI. */
export const fileTexts = new Map<string, string>();
export const disk = { isFull: false };

/** The part of expo-file-system that `deviceOnlyStorage` uses. */
export const fileSystemMock = {
  Paths: { document: 'file:///documents' },
  Directory: jest.fn(() => ({
    exists: fileTexts.size > 0,
    list: () => [...fileTexts.keys()].map((uri) => ({ name: uri.split('/').at(-1) })),
  })),
  File: jest.fn((...segments) => {
    const uri = segments.join('/');
    return {
      uri,
      exists: fileTexts.has(uri),
      create: () => fileTexts.set(uri, ''),
      delete: () => fileTexts.delete(uri),
      textSync: () => fileTexts.get(uri),
      writeSync(text) {
        fileTexts.set(uri, disk.isFull ? '' : text);
        if (disk.isFull) throw new Error('No space left on device');
      },
      moveSync(destination) {
        fileTexts.set(destination.uri, fileTexts.get(uri));
        fileTexts.delete(uri);
      },
    };
  }),
};
