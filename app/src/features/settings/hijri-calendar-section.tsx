import { useAtomValue, useSetAtom } from 'jotai/react';
import { useState, type ReactNode } from 'react';

import {
  getCountryCalendarId,
  HIJRI_CALENDAR_IDS,
  UMM_AL_QURA_ID,
  type HijriSettings,
} from '../../domain/calendar/hijri-settings';
import { formatCalendarName } from '../../state/calendar/format-calendar';
import { locationAtom } from '../../state/location/location';
import { useLocale } from '../../state/settings/locale';
import { prayerSettingsAtom, updatePrayerSettingsAtom } from '../../state/settings/settings';
import { ChoiceGrid, ChoiceTile } from '../../ui/controls/choice-tile';
import { ChoiceRow } from '../../ui/lists/choice-row';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { Sheet } from '../../ui/sheets/sheet';
import { Text } from '../../ui/text/text';

/** The calendar in use, with a sheet to choose another. */
export function HijriCalendarSection(): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { hijriCalendarId, hijriCalendarSource } = useAtomValue(prayerSettingsAtom);
  const countryCalendarId = getCountryCalendarId(useAtomValue(locationAtom)?.countryCode ?? '');
  const updatePrayerSettings = useSetAtom(updatePrayerSettingsAtom);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const formatName = (calendarId: string): string => formatCalendarName(calendarId, locale);
  const nationalIds = HIJRI_CALENDAR_IDS.filter((calendarId) => calendarId !== UMM_AL_QURA_ID).sort(
    (first, second) => formatName(first).localeCompare(formatName(second)),
  );
  const selectCalendar = (calendarId: string, source: HijriSettings['hijriCalendarSource']): void => {
    updatePrayerSettings({ hijriCalendarId: calendarId, hijriCalendarSource: source });
    setIsSheetVisible(false);
  };

  return (
    <>
      <ListSection footer={t('hijriCalendar.footer')}>
        <ListRow
          title={t('hijriCalendar.title')}
          subtitle={hijriCalendarSource === 'country' ? t('hijriCalendar.automatic') : undefined}
          value={formatName(hijriCalendarId)}
          onPress={() => setIsSheetVisible(true)}
        />
      </ListSection>
      <Sheet
        isVisible={isSheetVisible}
        title={t('hijriCalendar.title')}
        onClose={() => setIsSheetVisible(false)}
      >
        <ListSection>
          <ChoiceRow
            title={t('hijriCalendar.automatic')}
            subtitle={formatName(countryCalendarId)}
            isSelected={hijriCalendarSource === 'country'}
            onSelect={() => selectCalendar(countryCalendarId, 'country')}
          />
        </ListSection>
        <ChoiceGrid label={t('hijriCalendar.title')}>
          {[UMM_AL_QURA_ID, ...nationalIds].map((calendarId) => (
            <ChoiceTile
              key={calendarId}
              isSelected={hijriCalendarSource === 'user' && calendarId === hijriCalendarId}
              onSelect={() => selectCalendar(calendarId, 'user')}
            >
              <Text>{formatName(calendarId)}</Text>
            </ChoiceTile>
          ))}
        </ChoiceGrid>
      </Sheet>
    </>
  );
}
