import { spawnSync } from 'node:child_process';

import { resolveAppPath } from './prebuild-output';

const BUNDLING_TIMEOUT_MS = 600_000;

it.each(['build-bundle.mjs', 'build-layout-registry.mjs'])(
  'passes %s of the widgets’ Xcode build phase without an API address, as in a debug build',
  (scriptName) => {
    const scriptPath = resolveAppPath(`../node_modules/expo-widgets/scripts/${scriptName}`);

    const result = spawnSync(process.execPath, [scriptPath, resolveAppPath('.'), 'ios'], {
      env: { ...process.env, NODE_ENV: 'production', EXPO_PUBLIC_API_URL: '' },
      encoding: 'utf8',
    });

    expect(result).toMatchObject({ status: 0 });
  },
  BUNDLING_TIMEOUT_MS,
);
