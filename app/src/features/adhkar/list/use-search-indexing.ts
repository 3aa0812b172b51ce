import { indexCategory } from '@remembrance/content/adhkar/search-adhkar';
import { ADHKAR_CATEGORY_IDS } from '@remembrance/content/types/adhkar';
import { useAtomValue } from 'jotai/react';
import { useEffect } from 'react';

import { searchedEditionsAtom } from '../../../state/adhkar/search';

/** Builds the search index before the first query, one category per timeout so that input is not blocked. */
export function useSearchIndexing(): void {
  const editions = useAtomValue(searchedEditionsAtom);
  useEffect(() => {
    const pendingIds = [...ADHKAR_CATEGORY_IDS];
    let timeoutId = setTimeout(function indexNextCategory() {
      const categoryId = pendingIds.shift();
      if (categoryId === undefined) return;
      indexCategory(categoryId, editions);
      timeoutId = setTimeout(indexNextCategory, 0);
    }, 0);
    return () => clearTimeout(timeoutId);
  }, [editions]);
}
