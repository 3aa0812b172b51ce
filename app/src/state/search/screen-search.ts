import { listSearchedLanguages } from '@remembrance/content/search/language-rules';
import { findItems } from '@remembrance/content/search/match-words';
import type { SearchQuery } from '@remembrance/content/search/search-query';
import { createWordIndex, type SearchField } from '@remembrance/content/search/word-index';
import { atom } from 'jotai/vanilla';

import { createLocale, type Locale } from '../../i18n/locale';
import { localeAtom } from '../settings/locale';
import { SCREEN_NAMES, SCREEN_TITLE_KEYS, type ScreenName } from './searched-screens';

const FIELD_WEIGHTS = { title: 100, term: 80, context: 50, other: 10 };
const TERM_SEPARATOR = /[,،]\s*/;

export interface ScreenMatch {
  name: ScreenName;
  /** The setting or subject of the screen that matched. */
  term?: string;
}

/** Returns a document for each title and each term. A term is shown only in the interface language. */
function listDocuments({ t }: Locale, showsTerms: boolean): { match: ScreenMatch; fields: SearchField[] }[] {
  const actionField = { text: t('search.actionTerms'), weight: FIELD_WEIGHTS.other };
  return SCREEN_NAMES.flatMap((name) => {
    const title = t(SCREEN_TITLE_KEYS[name]);
    const terms = t(`search.screenTerms.${name}`);
    // The words of a query can come from several terms: "dark theme".
    const otherWords = { text: `${terms} ${t('search.actionTerms')}`, weight: FIELD_WEIGHTS.other };
    const termDocuments = terms.split(TERM_SEPARATOR).map((term) => ({
      match: showsTerms ? { name, term } : { name },
      fields: [
        { text: term, weight: FIELD_WEIGHTS.term },
        { text: title, weight: FIELD_WEIGHTS.context },
        actionField,
      ],
    }));
    return [
      { match: { name }, fields: [{ text: title, weight: FIELD_WEIGHTS.title }, otherWords] },
      ...termDocuments,
    ];
  });
}

export const screenSearchAtom = atom((get) => {
  const locale = get(localeAtom);
  const documents = listSearchedLanguages(locale.language).flatMap((language) =>
    language === locale.language
      ? listDocuments(locale, true)
      : listDocuments(createLocale({ language }), false),
  );
  const wordIndex = createWordIndex(
    documents.map(({ fields }) => fields),
    locale.language,
  );
  const findScreens = (query: SearchQuery): ScreenMatch[] => {
    const matchesByName = new Map<ScreenName, ScreenMatch>();
    for (const { match } of findItems(wordIndex, query, documents))
      if (!matchesByName.has(match.name)) matchesByName.set(match.name, match);
    return [...matchesByName.values()];
  };
  return { wordIndex, findScreens };
});
