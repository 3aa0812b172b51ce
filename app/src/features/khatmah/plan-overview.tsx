import { getPageStart } from '@remembrance/content/quran/positions';
import { PAGE_COUNT } from '@remembrance/content/types/quran';
import { useSetAtom } from 'jotai/react';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { ChecksIcon } from 'phosphor-react-native/src/icons/Checks';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { parseIntegerInput } from '../../domain/input/parse-number-input';
import type { KhatmahProgress } from '../../domain/khatmah/khatmah-plan';
import { useRootNavigation } from '../../routes/root-routes';
import { deleteKhatmahAtom, setReadPageCountAtom } from '../../state/khatmah/khatmah';
import { useLocale } from '../../state/settings/locale';
import { Button } from '../../ui/controls/button';
import { Banner } from '../../ui/feedback/banner';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection, Separator } from '../../ui/lists/list-section';
import { ScreenFooter, ScreenScrollView } from '../../ui/screen/screen';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';
import { NumberSheet } from '../../ui/sheets/number-sheet';
import { Card } from '../../ui/surfaces/card';
import { HighlightCard } from '../../ui/surfaces/highlight-card';
import { StatRow } from '../../ui/surfaces/stat-row';
import { Text } from '../../ui/text/text';
import { GAP } from '../../ui/tokens/layout';
import { formatPortion, formatTodayStatus } from './format-khatmah';
import { KhatmahRing } from './khatmah-ring';

function ProgressSummary({ progress }: { progress: KhatmahProgress }): ReactNode {
  const locale = useLocale();
  const { t, formatNumber, formatDate } = locale;
  const stats = [
    { label: t('khatmah.readPages'), value: formatNumber(progress.readPageCount) },
    { label: t('khatmah.remainingPages'), value: formatNumber(PAGE_COUNT - progress.readPageCount) },
    { label: t('khatmah.remainingDays'), value: formatNumber(progress.remainingDayCount) },
  ];
  return (
    <>
      <HighlightCard accessible style={styles.summary}>
        <KhatmahRing variant="artwork" readPageCount={progress.readPageCount} />
        <View>
          <Text variant="caption" color="onArtworkAccent" align="center">
            {t('khatmah.today')}
          </Text>
          <Text variant="heading" color="onArtwork" align="center">
            {formatPortion(locale, progress)}
          </Text>
          <Text variant="caption" color="onArtworkSecondary" align="center">
            {formatTodayStatus(locale, progress)}
          </Text>
        </View>
      </HighlightCard>
      {progress.isExtended && <Banner message={t('khatmah.extended')} />}
      <Card style={styles.stats}>
        <StatRow stats={stats} />
        <Separator />
        <Text variant="caption" weight="medium" color="primary" align="center">
          {t('khatmah.endDate', { date: formatDate(progress.endDate) })}
        </Text>
      </Card>
    </>
  );
}

export function PlanOverview({
  progress,
  reminderSection,
}: {
  progress: KhatmahProgress;
  reminderSection: ReactNode;
}): ReactNode {
  const { t, formatNumber } = useLocale();
  const navigation = useRootNavigation();
  const setReadPageCount = useSetAtom(setReadPageCountAtom);
  const deleteKhatmah = useSetAtom(deleteKhatmahAtom);
  const [openSheet, setOpenSheet] = useState<'lastPage' | 'end' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { portion, nextPage, readPageCount } = progress;
  return (
    <>
      <ScreenScrollView>
        <ProgressSummary progress={progress} />
        <ListSection footer={t('khatmah.printedNote')}>
          {portion.unreadPageCount > 0 && (
            <ListRow
              icon={ChecksIcon}
              title={t('khatmah.markToday')}
              hasCaret={false}
              onPress={() => setReadPageCount(portion.lastPage)}
            />
          )}
          <ListRow
            icon={BookOpenIcon}
            title={t('khatmah.lastPage')}
            value={formatNumber(readPageCount)}
            onPress={() => setOpenSheet('lastPage')}
          />
        </ListSection>
        {reminderSection}
        <ListSection>
          <ListRow
            icon={TrashIcon}
            title={t('khatmah.end')}
            isDestructive
            hasCaret={false}
            onPress={() => setOpenSheet('end')}
          />
        </ListSection>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('khatmah.continue', { page: nextPage })}
          onPress={() => navigation.navigate('KhatmahReader', getPageStart(nextPage))}
        />
      </ScreenFooter>
      <NumberSheet
        isVisible={openSheet === 'lastPage'}
        title={t('khatmah.lastPage')}
        label={t('quran.reader.pageNumber')}
        rangeMessage={t('quran.reader.numberRange', { min: 0, max: PAGE_COUNT })}
        submitLabel={t('common.save')}
        min={0}
        max={PAGE_COUNT}
        parseNumber={parseIntegerInput}
        onSubmit={setReadPageCount}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isVisible={openSheet === 'end'}
        title={t('khatmah.endTitle')}
        message={t('khatmah.endMessage')}
        confirmLabel={t('khatmah.endConfirm')}
        isDestructive
        onConfirm={deleteKhatmah}
        onClose={closeSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: GAP, paddingVertical: 20 },
  stats: { gap: 10, paddingHorizontal: 14, paddingVertical: GAP },
});
