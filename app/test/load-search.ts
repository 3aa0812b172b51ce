import type { Store } from 'jotai/vanilla';

import { SEARCH_ATOMS, type SearchFunction, type SearchScope } from '../src/state/search/search';
import { flushPromises } from './create-test-store';

/** Resolves to the function that the search screen calls, once its indexes are loaded. */
export async function loadSearch(store: Store, scope: SearchScope = 'all'): Promise<SearchFunction> {
  while (store.get(SEARCH_ATOMS[scope]).status === 'loading') await flushPromises();
  const { value: search } = store.get(SEARCH_ATOMS[scope]);
  if (search === undefined)
    throw new Error(`The search indexes of scope=${scope} are unreadable; run npm ci`);
  return search;
}
