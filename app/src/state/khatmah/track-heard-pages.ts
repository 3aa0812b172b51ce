import { getPageNumber } from '@remembrance/content/quran/positions';
import type { Store } from 'jotai/vanilla';

import { paginationAtom } from '../quran/loaded-mushaf';
import { playingVerseAtom } from '../recitation/playing-verse';
import { recordPageHeardAtom } from './khatmah-actions';

/** Records each page that the recitation leaves for the next one, whether or not the reader is open. */
export function trackHeardPages(store: Store): void {
  let previousPage: number | null = null;
  store.sub(playingVerseAtom, () => {
    const verse = store.get(playingVerseAtom);
    if (verse === null) return;
    const page = getPageNumber(verse, store.get(paginationAtom));
    if (previousPage === page - 1) store.set(recordPageHeardAtom, previousPage);
    previousPage = page;
  });
}
