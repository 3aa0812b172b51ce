import { ASSET_DIRECTORY, ASSET_EXTENSION } from '@remembrance/content/files/node-content-reader';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = path.join(__dirname, '../../../.cache/phone-export');
const MAX_BYTECODE_BYTES = 9_500_000;

const readJson = (relativePath: string) =>
  JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8'));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  const { bundle, assets } = readJson('metadata.json').fileMetadata[platform];
  const projectSources = readJson(`${bundle}.map`).sources.filter(
    (source) => !source.includes('node_modules'),
  );

  it('contains the native services', () => {
    expect(projectSources).toContainEqual(expect.stringContaining('native/create-native-services.ts'));
  });

  it('contains no dev or test module', () => {
    expect(projectSources.filter((source) => /(^|\/)(dev|test|e2e)\/|\.test\./.test(source))).toEqual([]);
  });

  it('does not contain the major cities, which are for tests and the preview', () => {
    expect(projectSources.filter((source) => source.includes('major-cities'))).toEqual([]);
  });

  it('has at most 9.5 MB of Hermes bytecode', () => {
    expect(bundle).toMatch(/\.hbc$/);
    expect(statSync(path.join(EXPORT_DIRECTORY, bundle)).size).toBeLessThanOrEqual(MAX_BYTECODE_BYTES);
  });

  it('has every bundled content file as an asset', () => {
    const filePaths = readdirSync(ASSET_DIRECTORY, { recursive: true, encoding: 'utf8' });

    expect(assets.filter(({ ext }) => `.${ext}` === ASSET_EXTENSION)).toHaveLength(
      filePaths.filter((filePath) => filePath.endsWith(ASSET_EXTENSION)).length,
    );
  });

  it('has only the six fonts of the interface and the seven of other scripts', () => {
    expect(new Set(assets.filter(({ ext }) => ext === 'ttf').map((asset) => asset.path)).size).toBe(13);
  });
});
