import type { City } from '@remembrance/content/types/city';
import type { ReactNode } from 'react';

import { useLocale } from '../../state/settings/locale';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { formatCityRegions } from './format-location';

export function CityList({
  title,
  cities,
  onSelect,
}: {
  title?: string;
  cities: City[];
  onSelect: (city: City) => void;
}): ReactNode {
  const locale = useLocale();
  const regions = formatCityRegions(cities, locale);
  return (
    <ListSection title={title}>
      {cities.map((city, index) => (
        // The index key reuses the mounted rows between keystrokes.
        <ListRow
          key={index}
          title={locale.localize(city.name)}
          subtitle={regions[index]}
          onPress={() => onSelect(city)}
        />
      ))}
    </ListSection>
  );
}
