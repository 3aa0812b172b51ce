import { useAtomValue, useSetAtom } from 'jotai/react';
import { CalendarPlusIcon } from 'phosphor-react-native/src/icons/CalendarPlus';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { TableIcon } from 'phosphor-react-native/src/icons/Table';
import { useRef, type ReactNode } from 'react';
import { View, type ViewInstance } from 'react-native';

import type { UserLocation } from '../../domain/location/user-location';
import { hasOffsets } from '../../domain/prayer/prayer-settings';
import { PRAYER_NAMES, type PrayerTimes } from '../../domain/prayer/prayer-times';
import { shareViewImageAtom } from '../../state/core/sharing';
import { exportTimetableCalendarAtom, exportTimetableCsvAtom } from '../../state/prayer/export-timetable';
import { formatMethod, formatOffsets } from '../../state/prayer/format-prayer-settings';
import { useLocale } from '../../state/settings/locale';
import { prayerSettingsAtom } from '../../state/settings/settings';
import { Button } from '../../ui/controls/button';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { StarDivider } from '../../ui/ornaments/star-divider';
import { Sheet } from '../../ui/sheets/sheet';
import { HighlightCard } from '../../ui/surfaces/highlight-card';
import { Text } from '../../ui/text/text';
import { createStylesHook } from '../../ui/theme';
import { SCREEN_MARGIN } from '../../ui/tokens/layout';
import type { FormattedTimetable } from './format-timetable';
import { GridHeader, GridRow } from './timetable-grid';

interface TimetableShareSheetProps {
  isVisible: boolean;
  timetable: FormattedTimetable;
  days: PrayerTimes[];
  location: UserLocation;
  locationLabel: string;
  onClose: () => void;
}

/** Offers the month as a CSV or calendar file, and previews the image that is shared. */
export function TimetableShareSheet({
  isVisible,
  timetable,
  days,
  location,
  locationLabel,
  onClose,
}: TimetableShareSheetProps): ReactNode {
  const locale = useLocale();
  const { t, formatDetails } = locale;
  const styles = useStyles();
  const settings = useAtomValue(prayerSettingsAtom);
  const shareViewImage = useSetAtom(shareViewImageAtom);
  const exportCsv = useSetAtom(exportTimetableCsvAtom);
  const exportCalendar = useSetAtom(exportTimetableCalendarAtom);
  const imageView = useRef<ViewInstance>(null);
  const hasImportedTimes = days.some(({ importedTimeNames }) => importedTimeNames.length > 0);
  const hasCalculatedTimes = days.some(({ importedTimeNames }) =>
    PRAYER_NAMES.some((name) => !importedTimeNames.includes(name)),
  );
  const sources = [
    hasImportedTimes && t('myMosque.timetable'),
    hasCalculatedTimes && formatMethod(settings.method, locale),
  ].filter((source) => source !== false);
  const notes = [
    ...timetable.legends,
    ...(hasCalculatedTimes && hasOffsets(settings)
      ? [t('timetable.offsets', { offsets: formatOffsets(settings.offsets, locale) })]
      : []),
    formatDetails([...sources, t('common.appName')]),
  ];

  const shareTimetable = (): void => {
    if (imageView.current) void shareViewImage(imageView.current, { fileName: 'prayer-times' });
  };

  return (
    <Sheet
      isVisible={isVisible}
      title={t('timetable.share')}
      onClose={onClose}
      footer={<Button icon={ExportIcon} label={t('common.shareImage')} onPress={shareTimetable} />}
    >
      <ListSection>
        <ListRow
          icon={TableIcon}
          title={t('timetable.exportCsv')}
          subtitle={t('timetable.exportCsvHint')}
          onPress={() => void exportCsv(days, location)}
        />
        <ListRow
          icon={CalendarPlusIcon}
          title={t('timetable.exportCalendar')}
          subtitle={t('timetable.exportCalendarHint')}
          onPress={() => void exportCalendar(days, location)}
        />
      </ListSection>
      <View style={styles.preview}>
        <View ref={imageView} collapsable={false} style={styles.image}>
          <HighlightCard>
            <Text variant="caption" color="onArtworkAccent" align="center" scaling="none">
              {formatDetails([t('settings.calculation.title'), locationLabel])}
            </Text>
            <Text variant="heading" color="onArtwork" align="center" scaling="none">
              {timetable.title}
            </Text>
            <Text variant="caption" color="onArtworkSecondary" align="center" scaling="none">
              {timetable.subtitle}
            </Text>
          </HighlightCard>
          <GridHeader columnTitles={timetable.columnTitles} />
          {timetable.rows.map((row) => (
            <GridRow key={row.date} row={row} isCompact />
          ))}
          <View style={styles.footer}>
            <StarDivider />
            {notes.map((note) => (
              <Text key={note} variant="label" color="textSecondary" align="center" scaling="none">
                {note}
              </Text>
            ))}
          </View>
        </View>
      </View>
    </Sheet>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  preview: { marginHorizontal: -SCREEN_MARGIN },
  image: { padding: 8, backgroundColor: colors.background },
  footer: { gap: 4, padding: 8 },
}));
