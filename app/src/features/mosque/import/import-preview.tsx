import { useMemo, useState, type ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { getDateRange, mergeRows, type DateRange } from '../../../domain/mosque/stored-timetable';
import type { PrayerSettings } from '../../../domain/prayer/prayer-settings';
import { useLocale } from '../../../state/settings/locale';
import { Button } from '../../../ui/controls/button';
import { DoubleTapGuard } from '../../../ui/screen/double-tap-guard';
import { ListSection, SectionTitle } from '../../../ui/lists/list-section';
import { SwitchRow } from '../../../ui/lists/switch-row';
import { ScreenFooter } from '../../../ui/screen/screen';
import { HighlightCard } from '../../../ui/surfaces/highlight-card';
import { Text } from '../../../ui/text/text';
import { GAP, SCREEN_MARGIN } from '../../../ui/tokens/layout';
import { formatDateRange } from '../format-date-range';
import { ImportReview, type ImportReviewProps } from './import-review';
import { PreviewTableHeader, PreviewTableRow } from './preview-table';

interface ImportPreviewProps extends ImportReviewProps {
  /** Says why the latest answer was refused. */
  failureBanner: ReactNode;
  onStartOver: () => void;
  /** `madhab` is the timetable's, if it is to replace the user's. */
  onApply: (range: DateRange, madhab: PrayerSettings['madhab'] | undefined) => void;
}

export function ImportPreview({
  draft,
  failureBanner,
  onAnswer,
  onStartOver,
  onApply,
}: ImportPreviewProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { rows, columns, questions, asrMadhab } = draft.reading;
  const userMadhab = draft.context.settings.madhab;
  // For a Hanafi user, the other madhab moves Asr before its time, so adopting it is opt-in.
  const [adoptsMadhab, setAdoptsMadhab] = useState(userMadhab !== 'hanafi');
  const otherMadhab = asrMadhab === userMadhab ? undefined : asrMadhab;
  const timetable = useMemo(() => mergeRows({}, rows), [rows]);
  const range = getDateRange(timetable);
  const hasIqamah = columns.some(({ role }) => role?.kind === 'iqamah');

  const header = (
    <View style={styles.header}>
      <HighlightCard accessible>
        <Text variant="caption" color="onArtworkAccent" align="center" numberOfLines={1}>
          {draft.context.fileName || t('myMosque.timetable')}
        </Text>
        <Text variant="heading" color="onArtwork" align="center">
          {t('timetableImport.dayCount', { count: Object.keys(timetable).length })}
        </Text>
        {range && (
          <Text variant="caption" color="onArtworkSecondary" align="center">
            {formatDateRange(range, locale)}
          </Text>
        )}
      </HighlightCard>
      <ImportReview draft={draft} onAnswer={onAnswer}>
        {otherMadhab && (
          <ListSection>
            <SwitchRow
              title={t('timetableImport.adoptMadhab')}
              subtitle={t('timetableImport.adoptMadhabHint', {
                madhab: t(`settings.calculation.madhabs.${otherMadhab}`),
              })}
              value={adoptsMadhab}
              onChange={setAdoptsMadhab}
            />
          </ListSection>
        )}
      </ImportReview>
      <SectionTitle title={t(hasIqamah ? 'timetableImport.timesWithIqamah' : 'timetableImport.times')} />
    </View>
  );

  return (
    <>
      <SectionList
        sections={[{ data: rows }]}
        renderSectionHeader={() => <PreviewTableHeader />}
        stickySectionHeadersEnabled
        keyExtractor={({ rowNumber }) => String(rowNumber)}
        renderItem={({ item }) => <PreviewTableRow row={item} />}
        ListHeaderComponent={header}
        ListFooterComponent={
          <Button
            variant="plain"
            label={t('timetableImport.startOver')}
            onPress={onStartOver}
            style={styles.startOver}
          />
        }
        contentContainerStyle={styles.content}
      />
      <ScreenFooter>
        {failureBanner}
        {questions.length > 0 && (
          <Text variant="caption" color="textSecondary" align="center" scaling="limited">
            {t('timetableImport.questions.unanswered')}
          </Text>
        )}
        <Button
          label={t('timetableImport.apply')}
          isDisabled={questions.length > 0 || range === null}
          onPress={() => range && onApply(range, adoptsMadhab ? otherMadhab : undefined)}
        />
      </ScreenFooter>
      <DoubleTapGuard />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: GAP },
  header: { gap: GAP },
  startOver: { marginTop: GAP },
});
