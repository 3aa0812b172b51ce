import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getPackFileId, PACK_LANGUAGES, type LanguagePack } from '../src/text/language-packs';
import type { Language } from '../src/types/language';
import { writeAsset } from './assets';

/** Returns the JSON files of a directory of the content workspace, by name. */
function readJsonDirectory<Value>(relativePath: string): Record<string, Record<string, Value>> {
  const directory = path.join(__dirname, '..', relativePath);
  const fileNames = readdirSync(directory).filter((name) => name.endsWith('.json'));
  return Object.fromEntries(
    fileNames.map((name) => [
      path.parse(name).name,
      JSON.parse(readFileSync(path.join(directory, name), 'utf8')),
    ]),
  );
}

export function readAdhkarTexts(language: Language): LanguagePack['adhkar'] {
  return readJsonDirectory(`adhkar/languages/${language}`);
}

export function readContentTexts(language: Language): LanguagePack['texts'] {
  return Object.assign({}, ...Object.values(readJsonDirectory(`languages/${language}`)));
}

export function buildLanguagePacks(): void {
  for (const language of PACK_LANGUAGES) {
    const pack: LanguagePack = { adhkar: readAdhkarTexts(language), texts: readContentTexts(language) };
    writeAsset(getPackFileId(language), JSON.stringify(pack));
  }
}
