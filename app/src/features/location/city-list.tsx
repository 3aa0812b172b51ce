import type { City } from '@remembrance/content/types/city';
import type { ReactNode } from 'react';

import { useLocale } from '../../state/settings/locale';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { formatCityName, formatCityRegion, formatCoordinates } from './format-location';

function hasSameNameAndRegion(first: City, second: City): boolean {
  return (
    first.name === second.name &&
    first.countryCode === second.countryCode &&
    first.stateCode === second.stateCode
  );
}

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
  return (
    <ListSection title={title}>
      {cities.map((city, index) => {
        const region = formatCityRegion(city, locale);
        const isAmbiguous = cities.some((other) => other !== city && hasSameNameAndRegion(city, other));
        const subtitle = isAmbiguous
          ? locale.formatDetails([region, formatCoordinates(city, locale)])
          : region;
        // The index key reuses the mounted rows between keystrokes.
        return (
          <ListRow
            key={index}
            title={formatCityName(city, locale)}
            subtitle={subtitle}
            onPress={() => onSelect(city)}
          />
        );
      })}
    </ListSection>
  );
}
