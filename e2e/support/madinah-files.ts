import { buildMadinahFiles } from '../../content/build/mushaf/madinah-edition';

/** Returns the fakes of a server that has the Madinah mushaf with the real fonts of `pages` only. */
export async function createMadinahFakes(pages: number[]) {
  const files = {};
  for await (const { name, content } of buildMadinahFiles(pages)) {
    files[name] =
      typeof content === 'string'
        ? { byteCount: content.length, text: content }
        : {
            byteCount: content.length,
            contentUrl: `data:font/ttf;base64,${Buffer.from(content).toString('base64')}`,
          };
  }
  return { mediaSource: { editionFiles: { 'mushaf-madinah': files } } };
}
