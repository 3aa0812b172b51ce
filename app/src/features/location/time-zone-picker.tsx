import type { CityDirectory } from '@remembrance/content/cities/match-city-name';
import { useAtomValue, useSetAtom } from 'jotai/react';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { getUtcOffsetMinutes, toFixedOffsetZone } from '../../domain/calendar/time-zone';
import type { UserLocation } from '../../domain/location/user-location';
import { useRootNavigation } from '../../routes/root-routes';
import { deviceTimeZoneAtom, nowAtom } from '../../state/core/device';
import { setTimeZoneAtom } from '../../state/location/location';
import { useLocale } from '../../state/settings/locale';
import { SearchField } from '../../ui/controls/search-field';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ChoiceRow } from '../../ui/lists/choice-row';
import { ListCell, ListSection, SECTION_TITLE_GAP, SectionTitle } from '../../ui/lists/list-section';
import { GAP, SCREEN_MARGIN } from '../../ui/tokens/layout';
import { filterTimeZoneOptions, listTimeZoneOptions, type TimeZoneOption } from './time-zone-options';

interface TimeZonePickerProps {
  directory: CityDirectory;
  location: UserLocation;
}

export function TimeZonePicker({ directory, location }: TimeZonePickerProps): ReactNode {
  const locale = useLocale();
  const { t, formatUtcOffset, formatDetails } = locale;
  const navigation = useRootNavigation();
  const now = useAtomValue(nowAtom);
  const deviceTimeZone = useAtomValue(deviceTimeZoneAtom);
  const setTimeZone = useSetAtom(setTimeZoneAtom);
  const [query, setQuery] = useState('');
  const options = useMemo(() => listTimeZoneOptions(directory, locale), [directory, locale]);
  const hasQuery = query.trim() !== '';

  const currentOffset = getUtcOffsetMinutes(now, location.timeZone);
  const suggestedZones = [
    location.timeZone,
    ...[-60, 0, 60].map((change) => toFixedOffsetZone(currentOffset + change)),
  ];
  const isSuggested = ({ timeZone }: TimeZoneOption): boolean => suggestedZones.includes(timeZone);
  const formatOffset = (timeZone: string): string => formatUtcOffset(getUtcOffsetMinutes(now, timeZone));

  const listedOptions = hasQuery
    ? filterTimeZoneOptions(directory, options, query)
    : options.filter((option) => !isSuggested(option));

  const selectTimeZone = (timeZone: string | null): void => {
    setTimeZone(timeZone);
    navigation.goBack();
  };

  const renderOption = ({ timeZone, title, countryName }: TimeZoneOption): ReactNode => (
    <ChoiceRow
      key={timeZone}
      title={title}
      subtitle={
        countryName === null
          ? t('location.timeZone.fixed')
          : formatDetails([countryName, formatOffset(timeZone)])
      }
      isSelected={!location.followsDeviceTimeZone && timeZone === location.timeZone}
      onSelect={() => selectTimeZone(timeZone)}
    />
  );

  const suggestions = (
    <View style={styles.suggestions}>
      <ListSection footer={t('location.timeZone.hint')}>
        <ChoiceRow
          title={t('location.timeZone.device')}
          subtitle={formatOffset(deviceTimeZone)}
          isSelected={location.followsDeviceTimeZone}
          onSelect={() => selectTimeZone(null)}
        />
        {options.filter(isSuggested).map(renderOption)}
      </ListSection>
      <SectionTitle title={t('location.timeZone.others')} />
    </View>
  );

  return (
    <>
      <View style={styles.content}>
        <SearchField placeholder={t('location.timeZone.search')} value={query} onChangeText={setQuery} />
      </View>
      <FlatList
        data={listedOptions}
        keyExtractor={({ timeZone }) => timeZone}
        renderItem={({ item, index }) => (
          <ListCell index={index} count={listedOptions.length}>
            {renderOption(item)}
          </ListCell>
        )}
        ListHeaderComponent={hasQuery ? undefined : suggestions}
        ListEmptyComponent={
          <EmptyState
            isCompact
            icon={MagnifyingGlassIcon}
            title={t('location.timeZone.noResultTitle')}
            message={t('location.timeZone.noResultMessage')}
            secondaryAction={{ label: t('common.clear'), onPress: () => setQuery('') }}
          />
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        windowSize={5}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: GAP },
  suggestions: { gap: GAP, paddingBottom: SECTION_TITLE_GAP },
});
