import { getEdition, listEditions, TRANSLITERATION_EDITION } from '@remembrance/content/editions/editions';
import type { Edition } from '@remembrance/content/types/edition';
import { atom, type Getter } from 'jotai/vanilla';

import { MAX_TRANSLATION_COUNT } from '../../domain/quran/reader-settings';
import { LANGUAGE_LOADERS } from '../../i18n/languages';
import { createAtomFamily } from '../core/atom-family';
import { readerSettingsAtom, showsTranslationAtom, updateReaderSettingsAtom } from '../quran/reader-settings';
import { languageAtom } from '../settings/locale';
import { startEditionDownloadAtom } from './edition-downloads';
import { getEditionStatusAtom } from './edition-files';

export function isEditionReady(get: Getter, { id }: Edition): boolean {
  return get(getEditionStatusAtom(id)) === 'ready';
}

/** The editions on the phone or on the server, those in the interface language first. */
export const getOfferedEditionsAtom = createAtomFamily((kind: Edition['kind']) =>
  atom((get) => {
    const editions = listEditions(kind).filter(({ id }) => get(getEditionStatusAtom(id)) !== 'notOffered');
    return [
      ...new Set([...editions.filter(({ language }) => language.code === get(languageAtom)), ...editions]),
    ];
  }),
);

/** Ignores a choice that is neither on the phone nor being downloaded, as after a restore while offline. */
function findChosenEdition(
  get: Getter,
  kind: Edition['kind'],
  editionId: string | null,
): Edition | undefined {
  const edition = listEditions(kind).find(({ id }) => id === editionId);
  const status = edition && get(getEditionStatusAtom(edition.id));
  return status === 'remote' || status === 'notOffered' ? undefined : edition;
}

const downloadIfMissingAtom = atom(null, (get, set, edition: Edition) => {
  if (!isEditionReady(get, edition)) void set(startEditionDownloadAtom, edition.id);
});

export const defaultTranslationIdAtom = atom(
  (get) => LANGUAGE_LOADERS[get(languageAtom)]().defaultTranslationId,
);

const chosenTranslationsAtom = atom((get) => {
  const { translationIds } = get(readerSettingsAtom);
  const editions = translationIds.flatMap((id) => findChosenEdition(get, 'translation', id) ?? []);
  return editions.length > 0 ? editions : [getEdition(get(defaultTranslationIdAtom))];
});

/** The checked rows of the translation list, which can still be downloading. */
export const selectedTranslationsAtom = atom((get) =>
  get(showsTranslationAtom) ? get(chosenTranslationsAtom) : [],
);

/** The chosen translations that are on the phone, or else the default. Ignores whether the reader hides them. */
export const readableTranslationsAtom = atom((get) => {
  const editions = get(chosenTranslationsAtom).filter((edition) => isEditionReady(get, edition));
  return editions.length > 0 ? editions : [getEdition(get(defaultTranslationIdAtom))];
});

export const shownTranslationsAtom = atom((get) =>
  get(showsTranslationAtom) ? get(readableTranslationsAtom) : [],
);

/** What the reader shows below each verse, in order. */
export const verseEditionsAtom = atom((get) => [
  ...(get(readerSettingsAtom).showsTransliteration ? [TRANSLITERATION_EDITION] : []),
  ...get(shownTranslationsAtom),
]);

/** One translation too many replaces the earliest. Clearing the last one hides it, and keeps it as the choice. */
export const toggleTranslationAtom = atom(null, (get, set, edition: Edition) => {
  const selectedIds = get(selectedTranslationsAtom).map(({ id }) => id);
  if (!selectedIds.includes(edition.id)) {
    const translationIds = [...selectedIds, edition.id].slice(-MAX_TRANSLATION_COUNT);
    set(updateReaderSettingsAtom, { translationIds, showsTranslation: true });
    set(downloadIfMissingAtom, edition);
  } else if (selectedIds.length === 1) {
    set(updateReaderSettingsAtom, { showsTranslation: false });
  } else {
    set(updateReaderSettingsAtom, { translationIds: selectedIds.filter((id) => id !== edition.id) });
  }
});

/** The user's choice or the default of the interface language. It may not be on the phone yet. */
export const preferredTafsirAtom = atom(
  (get) =>
    findChosenEdition(get, 'tafsir', get(readerSettingsAtom).tafsirId) ??
    getEdition(LANGUAGE_LOADERS[get(languageAtom)]().defaultTafsirId),
);

/** The checked row of the tafsir list. */
export const selectedTafsirAtom = atom(
  (get) =>
    findChosenEdition(get, 'tafsir', get(preferredTafsirAtom).id) ??
    listEditions('tafsir').find(({ delivery }) => delivery === 'bundled'),
);

export const selectTafsirAtom = atom(null, (_get, set, edition: Edition) => {
  set(updateReaderSettingsAtom, { tafsirId: edition.id });
  set(downloadIfMissingAtom, edition);
});
