/**
 * Reads large content by its file ID, such as "cities/table.json", whether the file is bundled or downloaded.
 * A promise rejects for a file that is not on the device.
 */
export interface ContentReader {
  readText(fileId: string): Promise<string>;
  /** Returns a local URI, for a consumer that opens the file itself, such as the font loader. */
  resolveFileUri(fileId: string): Promise<string>;
}

export async function readJsonFile<Value>(reader: ContentReader, fileId: string): Promise<Value> {
  return JSON.parse(await reader.readText(fileId));
}

/** Returns `load` with its result cached for each reader. A rejection is not cached, so a caller can retry. */
export function createCachedLoader<Value>(
  load: (reader: ContentReader) => Promise<Value>,
): (reader: ContentReader) => Promise<Value> {
  const results = new WeakMap<ContentReader, Promise<Value>>();
  return (reader) => {
    const result =
      results.get(reader) ??
      load(reader).catch((error: unknown) => {
        results.delete(reader);
        throw error;
      });
    results.set(reader, result);
    return result;
  };
}
