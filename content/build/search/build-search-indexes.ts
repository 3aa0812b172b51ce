import { readBundledText } from '../../src/editions/edition-text';
import { TRANSLITERATION_EDITION } from '../../src/editions/editions';
import { nodeContentReader } from '../../src/files/node-content-reader';
import {
  ADHKAR_PHRASE_FILE_ID,
  ARABIC_INDEX_FILE_ID,
  getAdhkarWordFileId,
  getEditionIndexFileId,
  listSearchedTranslations,
} from '../../src/search/index-files';
import { listSearchedLanguages } from '../../src/search/language-rules';
import { createWordIndexFile, type SearchField } from '../../src/search/word-index';
import { loadLanguagePack } from '../../src/text/language-packs';
import { LANGUAGES, type Language } from '../../src/types/language';
import { writeAsset } from '../assets';
import { readSourceJson, SOURCES } from '../quran/sources';
import {
  createAdhkarPhraseFile,
  listArabicFields,
  listCategoryDocuments,
  listLanguageFields,
} from './adhkar-documents';
import { createArabicIndex, createTranslationIndex, createTransliterationIndex } from './quran-indexes';
import { storeWords } from './store-words';

function writeIndex(fileId: string, index: object): void {
  writeAsset(fileId, JSON.stringify(index));
}

/** Runs after the Quran, edition and language pack builds, because it reads their output. */
export async function buildSearchIndexes(): Promise<void> {
  const modernTexts = readSourceJson(SOURCES.simpleText);
  const transliteration = await readBundledText(TRANSLITERATION_EDITION.id, nodeContentReader);
  writeIndex(ARABIC_INDEX_FILE_ID, createArabicIndex(modernTexts, readSourceJson(SOURCES.displayText)));
  writeIndex(getEditionIndexFileId(TRANSLITERATION_EDITION.id), createTransliterationIndex(transliteration));
  const adhkarPhraseFile = createAdhkarPhraseFile(modernTexts, transliteration);
  writeIndex(ADHKAR_PHRASE_FILE_ID, adhkarPhraseFile);

  const adhkarFields = new Map<Language, SearchField[][]>();
  for (const language of LANGUAGES) {
    await loadLanguagePack(language, nodeContentReader);
    const edition = listSearchedTranslations(language).find(({ language: { code } }) => code === language);
    const translation = edition
      ? { id: edition.id, text: await readBundledText(edition.id, nodeContentReader) }
      : null;
    if (translation)
      writeIndex(getEditionIndexFileId(translation.id), createTranslationIndex(translation, language));
    adhkarFields.set(language, listLanguageFields(language, translation));
  }

  const arabicFields = listArabicFields(modernTexts);
  for (const language of LANGUAGES) {
    const entryDocuments = arabicFields.map((arabicField, documentIndex) => [
      arabicField,
      ...listSearchedLanguages(language).flatMap((code) => adhkarFields.get(code)?.[documentIndex] ?? []),
    ]);
    const documents = [...entryDocuments, ...listCategoryDocuments(language)];
    const wordFile = createWordIndexFile(documents, language);
    writeIndex(getAdhkarWordFileId(language), storeWords(wordFile, adhkarPhraseFile.phrases, language));
  }
}
