import { atom } from 'jotai/vanilla';

import { restorablePhrasesAtom, selectPhraseAtom, storedPhrasesAtom } from './phrases';

/** Selects the phrase of a link. A deleted built-in phrase returns, because a built-in reminder still links to it. */
export const openPhraseAtom = atom(null, (get, set, id: string) => {
  const deletedPhrase = get(restorablePhrasesAtom).find((phrase) => phrase.id === id);
  if (deletedPhrase) set(storedPhrasesAtom, (phrases) => [...phrases, deletedPhrase]);
  set(selectPhraseAtom, id);
});
