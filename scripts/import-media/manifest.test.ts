import path from 'node:path';

import { readManifest } from './manifest';

it('has a valid committed manifest with at least 8 reciters and 6 voices, 2 of them for Fajr', async () => {
  const { reciters, adhanVoices } = await readManifest(
    path.join(__dirname, '../../content/media/manifest.json'),
  );

  expect(reciters.length).toBeGreaterThanOrEqual(8);
  expect(adhanVoices.length).toBeGreaterThanOrEqual(6);
  expect(adhanVoices.filter(({ isFajr }) => isFajr).length).toBeGreaterThanOrEqual(2);
});
