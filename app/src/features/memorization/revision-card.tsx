import { toVerseReference } from '@remembrance/content/quran/positions';
import { getSurah } from '@remembrance/content/quran/surahs';
import { useAtomValue } from 'jotai/react';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { VerseSpan } from '../../domain/memorization/memorized-spans';
import { countSpannedPages } from '../../domain/memorization/revision';
import { useRootNavigation } from '../../routes/root-routes';
import { hasMemorizedAtom } from '../../state/memorization/memorized';
import {
  dueRevisionAtom,
  hasRevisedTodayAtom,
  nextRevisionDateAtom,
  todayRevisionAtom,
} from '../../state/memorization/revision';
import { measurePages } from '../../state/memorization/verse-spans';
import { paginationAtom } from '../../state/quran/loaded-mushaf';
import { useLocale } from '../../state/settings/locale';
import { Button, type ButtonProps } from '../../ui/controls/button';
import { Icon } from '../../ui/icons/icon';
import { HighlightCard } from '../../ui/surfaces/highlight-card';
import { ArabicText } from '../../ui/text/arabic-text';
import { Text } from '../../ui/text/text';
import { useTheme } from '../../ui/theme';
import { GAP } from '../../ui/tokens/layout';
import { formatSpan } from './format-span';

/** An unhurried pace: a juz in an hour. */
const MINUTES_PER_PAGE = 3;

interface CardLayoutProps {
  caption?: string;
  title: string;
  details: string;
  ornament?: ReactNode;
  action: ButtonProps | null;
}

function CardLayout({ caption, title, details, ornament, action }: CardLayoutProps): ReactNode {
  const { hasLargeText } = useTheme();
  return (
    <HighlightCard style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.texts}>
          {caption !== undefined && (
            <Text variant="caption" color="onArtworkAccent">
              {caption}
            </Text>
          )}
          <Text role="heading" variant="heading" color="onArtwork">
            {title}
          </Text>
          <Text variant="caption" color="onArtworkSecondary">
            {details}
          </Text>
        </View>
        {!hasLargeText && ornament}
      </View>
      {action && <Button variant="primaryOnArtwork" {...action} />}
    </HighlightCard>
  );
}

function DueRevisionCard({ span }: { span: VerseSpan }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { navigate } = useRootNavigation();
  const pagination = useAtomValue(paginationAtom);
  const minuteCount = Math.ceil(measurePages([span], pagination) * MINUTES_PER_PAGE);
  return (
    <CardLayout
      caption={t('memorization.revision.today')}
      title={formatSpan(span, locale)}
      details={locale.formatDetails([
        t('khatmah.pageCount', { count: countSpannedPages(span, pagination.pageStartIndexes) }),
        t('memorization.revision.minuteCount', { count: minuteCount }),
      ])}
      ornament={
        !locale.readsArabic && (
          <ArabicText aria-hidden color="onArtwork" scale={1.25} scaling="none">
            {getSurah(toVerseReference(span.start).surah).name.ar}
          </ArabicText>
        )
      }
      action={{
        label: t('memorization.recall.title'),
        onPress: () => navigate('Recall', { span, isRevision: true }),
      }}
    />
  );
}

function NextRevisionCard(): ReactNode {
  const { t, formatWeekdayAndDate } = useLocale();
  const { navigate } = useRootNavigation();
  const hasRevisedToday = useAtomValue(hasRevisedTodayAtom);
  const nextDate = useAtomValue(nextRevisionDateAtom);
  const span = useAtomValue(dueRevisionAtom);
  return (
    <CardLayout
      title={t(hasRevisedToday ? 'memorization.revision.done' : 'memorization.revision.nothingDue')}
      details={t('memorization.revision.nextDate', { date: formatWeekdayAndDate(nextDate) })}
      ornament={<Icon icon={SealCheckIcon} size={40} weight="duotone" color="onArtworkAccent" />}
      action={
        span && {
          variant: 'secondaryOnArtwork',
          label: t('memorization.revision.more'),
          onPress: () => navigate('Recall', { span, isRevision: true }),
        }
      }
    />
  );
}

/** Today's passage, the date of the next one, or an invitation to mark what is memorized. */
export function RevisionCard(): ReactNode {
  const { t } = useLocale();
  const { navigate } = useRootNavigation();
  const hasMemorized = useAtomValue(hasMemorizedAtom);
  const span = useAtomValue(todayRevisionAtom);
  if (hasMemorized) return span ? <DueRevisionCard span={span} /> : <NextRevisionCard />;
  return (
    <CardLayout
      title={t('memorization.emptyTitle')}
      details={t('memorization.emptyMessage')}
      action={{ label: t('memorization.markPassages'), onPress: () => navigate('MemorizedPassages') }}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: 16 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  texts: { flex: 1 },
});
