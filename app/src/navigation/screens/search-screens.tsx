import type { ReactNode } from 'react';

import { DhikrResultCard } from '../../features/adhkar/list/dhikr-result-card';
import { VerseResultRow } from '../../features/quran/verse-preview-row';
import type { ResultCards } from '../../features/search/result-list';
import { SearchScreen } from '../../features/search/search-screen';
import type { SearchRoutes } from '../../routes/search-routes';
import type { ScreenDefinitions } from '../screen-definitions';

function getResultCards(): ResultCards {
  return { DhikrCard: DhikrResultCard, VerseCard: VerseResultRow };
}

function SearchRoute(): ReactNode {
  return <SearchScreen scope="all" cards={getResultCards()} />;
}

function AdhkarSearchRoute(): ReactNode {
  return <SearchScreen scope="adhkar" cards={getResultCards()} />;
}

export const SEARCH_SCREENS: ScreenDefinitions<SearchRoutes> = {
  Search: { getComponent: () => SearchRoute, link: 'search' },
  AdhkarSearch: { getComponent: () => AdhkarSearchRoute, link: 'adhkar/search' },
};
