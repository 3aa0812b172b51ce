import { indexCategory } from '@remembrance/content/adhkar/search-adhkar';
import { ADHKAR_CATEGORY_IDS } from '@remembrance/content/types/adhkar';
import { useEffect } from 'react';

/** Builds the search index before the first query, one category per timeout so that input is not blocked. */
export function useSearchIndexing(): void {
  useEffect(() => {
    const pendingIds = [...ADHKAR_CATEGORY_IDS];
    let timeoutId = setTimeout(function indexNextCategory() {
      const categoryId = pendingIds.shift();
      if (categoryId === undefined) return;
      indexCategory(categoryId);
      timeoutId = setTimeout(indexNextCategory, 0);
    }, 0);
    return () => clearTimeout(timeoutId);
  }, []);
}
