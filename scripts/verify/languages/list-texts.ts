import { COLLECTION_NAMES, GRADE_NAMES, GRADER_NAMES } from '@remembrance/content/adhkar/source-names';
import { listCards } from '@remembrance/content/cards/card-pools';
import { EDITIONS } from '@remembrance/content/editions/editions';
import { ADHAN_VOICES, MANIFEST_RECITERS } from '@remembrance/content/media/media-manifest';
import { listSurahs } from '@remembrance/content/quran/surahs';
import { PACK_LANGUAGES } from '@remembrance/content/text/language-packs';
import { CARD_KINDS } from '@remembrance/content/types/cards';
import type { Language, TranslatableText } from '@remembrance/content/types/language';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGE_LOADERS } from '../../../app/src/i18n/languages';
import { readAdhkarTexts, readContentTexts } from '../../../content/build/build-language-packs';

/** Texts by their dotted path. */
export type Texts = Record<string, string>;

export type Part = 'interface' | 'system' | 'mail' | 'adhkar' | 'names' | 'cards';

function flattenTexts(value: unknown, key = ''): Texts {
  if (typeof value === 'string') return { [key]: value };
  const children = Object.entries(value ?? {}).map(([name, child]) =>
    flattenTexts(child, key ? `${key}.${name}` : name),
  );
  return Object.assign({}, ...children);
}

function readTextFile(relativePath: string): Texts {
  const filePath = path.join(__dirname, '../../..', relativePath);
  return existsSync(filePath) ? flattenTexts(JSON.parse(readFileSync(filePath, 'utf8'))) : {};
}

function listNames(): TranslatableText[] {
  return [
    ...listSurahs().flatMap(({ name, meaning }) => [name, { ...name, en: meaning }]),
    ...[COLLECTION_NAMES, GRADE_NAMES, GRADER_NAMES].flatMap(Object.values<TranslatableText>),
    ...EDITIONS.flatMap(({ name, language, publisher }) => [
      name,
      language.name,
      publisher.name,
      publisher.licence,
    ]),
    ...[...ADHAN_VOICES, ...MANIFEST_RECITERS].map(({ name }) => name),
  ];
}

function listCardTexts(): TranslatableText[] {
  return ([...CARD_KINDS, 'friday', 'assorted'] as const)
    .flatMap(listCards)
    .flatMap((card) => ('text' in card && card.translation ? [{ en: card.translation, ar: card.text }] : []));
}

/** Returns every text that `language` has. Names and cards are keyed by their English text. */
export function listTexts(language: Language): Record<Part, Texts> {
  const packTexts = PACK_LANGUAGES.includes(language) ? readContentTexts(language) : {};
  const localizeAll = (texts: TranslatableText[]): Texts =>
    Object.fromEntries(texts.map((text) => [text.en, text[language] ?? packTexts[text.en] ?? '']));
  return {
    interface: flattenTexts(LANGUAGE_LOADERS[language]().catalog),
    system: readTextFile(`app/locales/${language}.json`),
    mail: readTextFile(`server/mail/${language}.json`),
    adhkar: flattenTexts(readAdhkarTexts(language)),
    names: localizeAll(listNames()),
    cards: localizeAll(listCardTexts()),
  };
}
