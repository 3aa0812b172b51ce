import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';
import { appendFileSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Adds `rules` to the R8 configuration of Android release builds, for code that is reached by reflection. */
export const withKeepRules: ConfigPlugin<string[]> = (config, rules) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      const rulesPath = path.join(modConfig.modRequest.platformProjectRoot, 'app/proguard-rules.pro');
      const existingRules = readFileSync(rulesPath, 'utf8');
      for (const rule of rules) if (!existingRules.includes(rule)) appendFileSync(rulesPath, `\n${rule}\n`);
      return modConfig;
    },
  ]);
