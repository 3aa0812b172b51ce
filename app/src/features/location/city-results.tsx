import type { CityDirectory } from '@remembrance/content/cities/match-city-name';
import { searchCityDirectory } from '@remembrance/content/cities/search-cities';
import type { City } from '@remembrance/content/types/city';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useMemo, type ReactNode } from 'react';

import { useRootNavigation } from '../../routes/root-routes';
import { useLocale } from '../../state/settings/locale';
import { EmptyState } from '../../ui/feedback/empty-state';
import { CityList } from './city-list';

interface CityResultsProps {
  directory: CityDirectory;
  query: string;
  onSelect: (city: City) => void;
}

export function CityResults({ directory, query, onSelect }: CityResultsProps): ReactNode {
  const { t } = useLocale();
  const navigation = useRootNavigation();
  const cities = useMemo(() => searchCityDirectory(directory, query), [directory, query]);
  if (cities.length > 0) return <CityList cities={cities} onSelect={onSelect} />;
  return (
    <EmptyState
      isCompact
      icon={MagnifyingGlassIcon}
      title={t('location.noResultTitle')}
      message={t('location.noResultMessage')}
      secondaryAction={{
        label: t('location.enterCoordinates'),
        onPress: () => navigation.navigate('Coordinates'),
      }}
    />
  );
}
