import { LANGUAGES } from '@remembrance/content/types/language';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_PATH = path.join(__dirname, '../app/src/i18n/generated/language-loaders.ts');

// Metro resolves only literal paths, and evaluates an imported module on its first use.
const lines = [
  '// Written by `npm run generate:language-loaders`.',
  ...LANGUAGES.map((code) => `import { definition as ${code}Definition } from '../${code}/language';`),
  '',
  'export const GENERATED_LOADERS = {',
  ...LANGUAGES.map((code) => `  ${code}: () => ${code}Definition,`),
  '};',
];

mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, `${lines.join('\n')}\n`);
