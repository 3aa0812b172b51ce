import { useAtomValue, useSetAtom } from 'jotai/react';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { useRef, type ReactNode } from 'react';
import { View, type ViewInstance } from 'react-native';

import { hasOffsets } from '../../domain/prayer/prayer-settings';
import { shareViewImageAtom } from '../../state/core/sharing';
import { formatMethod, formatOffsets } from '../../state/prayer/format-prayer-settings';
import { useLocale } from '../../state/settings/locale';
import { prayerSettingsAtom } from '../../state/settings/settings';
import { Button } from '../../ui/controls/button';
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
  locationLabel: string;
  onClose: () => void;
}

/** Previews the whole month as the image that is shared. */
export function TimetableShareSheet({
  isVisible,
  timetable,
  locationLabel,
  onClose,
}: TimetableShareSheetProps): ReactNode {
  const locale = useLocale();
  const { t, formatDetails } = locale;
  const styles = useStyles();
  const settings = useAtomValue(prayerSettingsAtom);
  const shareViewImage = useSetAtom(shareViewImageAtom);
  const imageView = useRef<ViewInstance>(null);
  const notes = [
    ...timetable.legends,
    ...(hasOffsets(settings)
      ? [t('timetable.offsets', { offsets: formatOffsets(settings.offsets, locale) })]
      : []),
    formatDetails([formatMethod(settings.method, locale), t('common.appName')]),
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
