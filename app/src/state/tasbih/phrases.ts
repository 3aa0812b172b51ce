import { findDhikr } from '@remembrance/content/adhkar/catalog';
import { DEFAULT_TASBIH_IDS } from '@remembrance/content/adhkar/entry-ids';
import { getHadithMeaning } from '@remembrance/content/adhkar/localized-texts';
import { getMeaningLanguage } from '@remembrance/content/adhkar/meaning-language';
import type { HadithDhikr } from '@remembrance/content/types/adhkar';
import type { Language } from '@remembrance/content/types/language';
import { atom, type Getter } from 'jotai/vanilla';
import * as v from 'valibot';

import { mergeListsById } from '../../domain/storage/merge-lists';
import {
  DEFAULT_PHRASE_TARGET,
  MAX_PHRASE_COUNT,
  storedPhrasesSchema,
  type PhraseFields,
  type StoredPhrase,
  type TasbihPhrase,
} from '../../domain/tasbih/phrase';
import { SEQUENCE_IDS } from '../../domain/tasbih/sequence';
import { changeTallyTarget } from '../../domain/tasbih/tally';
import { createAtomFamily } from '../core/atom-family';
import { servicesAtom } from '../core/services';
import { pushUndoAtom } from '../core/undo';
import { localeAtom } from '../settings/locale';
import { createStoredAtom } from '../storage/stored-atoms';
import { tallies } from './tallies';

const DEFAULT_PHRASES = DEFAULT_TASBIH_IDS.map((id): StoredPhrase => ({
  id,
  text: null,
  target: DEFAULT_PHRASE_TARGET,
}));

export const storedPhrasesAtom = createStoredAtom({
  key: 'tasbihPhrases',
  version: 1,
  schema: storedPhrasesSchema,
  defaultValue: DEFAULT_PHRASES,
  isBackedUp: true,
  merge: (local, remote, base) => mergeListsById(local, remote, ({ id }) => id, base),
  summary: {
    icon: 'beads',
    getLabel: (t) => t('backup.summary.items.tasbihPhrases'),
    countItems: (phrases) => phrases.filter(({ text }) => text !== null).length,
  },
});

export const selectedPhraseIdAtom = createStoredAtom({
  key: 'selectedTasbihPhraseId',
  version: 1,
  schema: v.nullable(v.string()),
  defaultValue: null,
  isBackedUp: false,
});

type PhraseWording = Pick<TasbihPhrase, 'text' | 'meaning'>;

export function getPhraseWording(dhikr: HadithDhikr, language: Language): PhraseWording {
  return {
    text: dhikr.text,
    meaning: { text: getHadithMeaning(dhikr, language), language: getMeaningLanguage(dhikr, language, null) },
  };
}

function findCatalogWording(get: Getter, id: string): PhraseWording | null {
  const dhikr = findDhikr(id);
  return dhikr?.kind === 'hadith' ? getPhraseWording(dhikr, get(localeAtom).language) : null;
}

export const tasbihPhrasesAtom = atom((get) =>
  get(storedPhrasesAtom).flatMap(({ id, text, target }): TasbihPhrase[] => {
    const wording = text === null ? findCatalogWording(get, id) : { text, meaning: null };
    return wording === null ? [] : [{ id, target, ...wording }];
  }),
);

/** The atom's value is null for an unknown or deleted `id`. */
export const getTasbihPhraseAtom = createAtomFamily((id: string) =>
  atom((get) => get(tasbihPhrasesAtom).find((phrase) => phrase.id === id) ?? null),
);

/** Null only when every phrase is deleted. */
export const selectedPhraseAtom = atom((get) => {
  const phrases = get(tasbihPhrasesAtom);
  return phrases.find(({ id }) => id === get(selectedPhraseIdAtom)) ?? phrases[0] ?? null;
});

export const canAddPhraseAtom = atom((get) => get(storedPhrasesAtom).length < MAX_PHRASE_COUNT);

/** Selects a phrase or a sequence. Ignores an unknown `id`, which a deep link can contain. */
export const selectPhraseAtom = atom(null, (get, set, id: string) => {
  const isSequenceId = SEQUENCE_IDS.some((sequenceId) => sequenceId === id);
  if (isSequenceId || get(getTasbihPhraseAtom(id)) !== null) set(selectedPhraseIdAtom, id);
});

export const addPhraseAtom = atom(null, (get, set, fields: PhraseFields) => {
  const id = get(servicesAtom).idGenerator.createId();
  set(storedPhrasesAtom, (phrases) => [...phrases, { id, ...fields }]);
  set(selectedPhraseIdAtom, id);
});

export const updatePhraseAtom = atom(null, (get, set, id: string, { text, target }: PhraseFields) => {
  const updatedPhrase = { id, text: text === findCatalogWording(get, id)?.text ? null : text, target };
  const oldTarget = get(getTasbihPhraseAtom(id))?.target ?? target;
  if (oldTarget !== target)
    set(tallies.getRecordAtom(id), (tally) => tally && changeTallyTarget(tally, oldTarget, target));
  set(storedPhrasesAtom, (phrases) => phrases.map((phrase) => (phrase.id === id ? updatedPhrase : phrase)));
});

export const deletePhraseAtom = atom(null, (get, set, id: string) => {
  const index = get(storedPhrasesAtom).findIndex((phrase) => phrase.id === id);
  const deletedPhrase = get(storedPhrasesAtom)[index];
  if (deletedPhrase === undefined) return;
  const tally = get(tallies.getRecordAtom(id));
  set(storedPhrasesAtom, (phrases) => phrases.filter((phrase) => phrase.id !== id));
  set(tallies.getRecordAtom(id), undefined);

  const { t } = get(localeAtom);
  set(pushUndoAtom, {
    message: t('backup.deletions.phraseDeleted'),
    undoChange() {
      const phrases = get(storedPhrasesAtom).filter((phrase) => phrase.id !== id);
      if (phrases.length >= MAX_PHRASE_COUNT)
        return get(servicesAtom).toast.showMessage(t('backup.deletions.listFull'), 'error');
      set(storedPhrasesAtom, [...phrases.slice(0, index), deletedPhrase, ...phrases.slice(index)]);
      set(tallies.getRecordAtom(id), tally);
    },
  });
});

/** The deleted built-in phrases that fit within MAX_PHRASE_COUNT. */
export const restorablePhrasesAtom = atom((get) => {
  const phrases = get(storedPhrasesAtom);
  const deletedPhrases = DEFAULT_PHRASES.filter(({ id }) => !phrases.some((phrase) => phrase.id === id));
  return deletedPhrases.slice(0, MAX_PHRASE_COUNT - phrases.length);
});

export const restorePhrasesAtom = atom(null, (get, set) =>
  set(storedPhrasesAtom, [...get(storedPhrasesAtom), ...get(restorablePhrasesAtom)]),
);
