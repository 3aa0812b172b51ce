import { SURAH_COUNT } from '@remembrance/content/quran/quran-format';
import { useSetAtom } from 'jotai/react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { KhatmahPlan } from '../../domain/khatmah/khatmah-plan';
import { countDays, type KhatmahProgress } from '../../domain/khatmah/khatmah-progress';
import { deleteKhatmahAtom } from '../../state/khatmah/khatmah-actions';
import { useLocale } from '../../state/settings/locale';
import { Button } from '../../ui/controls/button';
import { ListSection } from '../../ui/lists/list-section';
import { StarDivider } from '../../ui/ornaments/star-divider';
import { ScreenFooter, ScreenScrollView } from '../../ui/screen/screen';
import { Card } from '../../ui/surfaces/card';
import { HighlightCard } from '../../ui/surfaces/highlight-card';
import { StatRow } from '../../ui/surfaces/stat-row';
import { ArabicText } from '../../ui/text/arabic-text';
import { Text } from '../../ui/text/text';
import { useTheme } from '../../ui/theme';
import { GAP } from '../../ui/tokens/layout';
import { CompletionMedallion } from './completion-medallion';
import { LastPageRow } from './last-page-row';

export function PlanCompletion({
  plan,
  progress,
}: {
  plan: KhatmahPlan;
  progress: KhatmahProgress;
}): ReactNode {
  const { t, formatNumber } = useLocale();
  const { hasLargeText } = useTheme();
  const deleteKhatmah = useSetAtom(deleteKhatmahAtom);
  const dayCount = countDays(plan.startDate, plan.progressDate);
  const stats = [
    { label: t('khatmah.totals.surahs'), value: formatNumber(SURAH_COUNT) },
    { label: t('khatmah.totals.pages'), value: formatNumber(progress.totalPageCount) },
    { label: t('khatmah.totals.days'), value: formatNumber(dayCount) },
  ];
  return (
    <>
      <ScreenScrollView>
        <HighlightCard style={styles.summary}>
          <CompletionMedallion size={hasLargeText ? 120 : 220} />
          <ArabicText color="onArtworkAccent" align="center" scale={1.5} scaling="none">
            {t('khatmah.completeCalligraphy')}
          </ArabicText>
          <StarDivider color="onArtworkAccent" />
          <Text role="heading" variant="heading" color="onArtwork" align="center">
            {t('khatmah.completeTitle')}
          </Text>
          <Text color="onArtworkSecondary" align="center">
            {t('khatmah.completeMessage', { count: dayCount })}
          </Text>
        </HighlightCard>
        <Card style={styles.stats}>
          <StatRow stats={stats} />
        </Card>
        <ListSection>
          <LastPageRow progress={progress} />
        </ListSection>
      </ScreenScrollView>
      <ScreenFooter>
        <Button label={t('khatmah.startAgain')} onPress={deleteKhatmah} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, justifyContent: 'center', gap: 8, padding: 24 },
  stats: { paddingVertical: GAP },
});
