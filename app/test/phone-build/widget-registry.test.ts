import { execFileSync } from 'node:child_process';

import { readAppFile, resolveAppPath } from './prebuild-output';

const BUNDLING_TIMEOUT_MS = 600_000;
const OUTPUT_PATH = '../.cache/widget-registry.json';

it(
  'embeds three widget layouts in the Xcode build phase of a build without an API address',
  () => {
    const scriptPath = resolveAppPath('../node_modules/expo-widgets/scripts/build-layout-registry.mjs');

    execFileSync(process.execPath, [scriptPath, resolveAppPath('.'), 'ios', OUTPUT_PATH], {
      env: { ...process.env, NODE_ENV: 'production', EXPO_PUBLIC_API_URL: '' },
    });

    expect(Object.keys(JSON.parse(readAppFile(OUTPUT_PATH)).widgets)).toHaveLength(3);
  },
  BUNDLING_TIMEOUT_MS,
);
