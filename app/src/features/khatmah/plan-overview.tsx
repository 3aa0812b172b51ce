import { toVerseReference } from '@remembrance/content/quran/positions';
import { useSetAtom } from 'jotai/react';
import { ChecksIcon } from 'phosphor-react-native/src/icons/Checks';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { KhatmahProgress } from '../../domain/khatmah/khatmah-progress';
import { useRootNavigation } from '../../routes/root-routes';
import { deleteKhatmahAtom, setReadVerseCountAtom } from '../../state/khatmah/khatmah-actions';
import { useLocale } from '../../state/settings/locale';
import { Button } from '../../ui/controls/button';
import { Banner } from '../../ui/feedback/banner';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection, Separator } from '../../ui/lists/list-section';
import { ScreenFooter, ScreenScrollView } from '../../ui/screen/screen';
import { ConfirmSheet } from '../../ui/sheets/confirm-sheet';
import { Card } from '../../ui/surfaces/card';
import { HighlightCard } from '../../ui/surfaces/highlight-card';
import { StatRow } from '../../ui/surfaces/stat-row';
import { Text } from '../../ui/text/text';
import { GAP } from '../../ui/tokens/layout';
import { formatPortion, formatPortionEnd, formatTodayStatus } from './format-khatmah';
import { KhatmahRing } from './khatmah-ring';
import { LastPageRow } from './last-page-row';
import { PlanOffers } from './plan-offers';

function ProgressSummary({ progress }: { progress: KhatmahProgress }): ReactNode {
  const locale = useLocale();
  const { t, formatNumber, formatDate } = locale;
  const stats = [
    { label: t('khatmah.readPages'), value: formatNumber(progress.readPageCount) },
    {
      label: t('khatmah.remainingPages'),
      value: formatNumber(progress.totalPageCount - progress.readPageCount),
    },
    { label: t('khatmah.remainingDays'), value: formatNumber(progress.remainingDayCount) },
  ];
  return (
    <>
      <HighlightCard accessible style={styles.summary}>
        <KhatmahRing variant="artwork" progress={progress} />
        <View>
          <Text variant="caption" color="onArtworkAccent" align="center">
            {t('khatmah.today')}
          </Text>
          <Text variant="heading" color="onArtwork" align="center">
            {formatPortion(locale, progress)}
          </Text>
          <Text variant="caption" color="onArtworkSecondary" align="center">
            {formatPortionEnd(locale, progress)}
          </Text>
          <Text variant="caption" color="onArtworkSecondary" align="center">
            {formatTodayStatus(locale, progress)}
          </Text>
        </View>
      </HighlightCard>
      <PlanOffers progress={progress} />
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
  const { t } = useLocale();
  const navigation = useRootNavigation();
  const setReadVerseCount = useSetAtom(setReadVerseCountAtom);
  const deleteKhatmah = useSetAtom(deleteKhatmahAtom);
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const { portion, portionEnd, nextPage, readVerseCount } = progress;
  const isTodayDone = portion.unreadPageCount === 0;
  return (
    <>
      <ScreenScrollView>
        <ProgressSummary progress={progress} />
        <ListSection footer={t('khatmah.printedNote')}>
          <ListRow
            icon={ChecksIcon}
            title={t(isTodayDone ? 'khatmah.todayMarked' : 'khatmah.markToday')}
            hasCaret={false}
            onPress={isTodayDone ? undefined : () => setReadVerseCount(portionEnd)}
          />
          <LastPageRow progress={progress} />
        </ListSection>
        {reminderSection}
        <ListSection>
          <ListRow
            icon={TrashIcon}
            title={t('khatmah.end')}
            isDestructive
            hasCaret={false}
            onPress={() => setIsConfirmingEnd(true)}
          />
        </ListSection>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('khatmah.continue', { page: nextPage })}
          onPress={() => navigation.navigate('KhatmahReader', toVerseReference(readVerseCount))}
        />
      </ScreenFooter>
      <ConfirmSheet
        isVisible={isConfirmingEnd}
        title={t('khatmah.endTitle')}
        message={t('khatmah.endMessage')}
        confirmLabel={t('khatmah.endConfirm')}
        isDestructive
        onConfirm={deleteKhatmah}
        onClose={() => setIsConfirmingEnd(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: GAP, paddingVertical: 20 },
  stats: { gap: 10, paddingHorizontal: 14, paddingVertical: GAP },
});
