import { useAtomValue, useSetAtom } from 'jotai/react';
import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { NotebookIcon } from 'phosphor-react-native/src/icons/Notebook';
import { PauseCircleIcon } from 'phosphor-react-native/src/icons/PauseCircle';
import type { ComponentProps, ReactNode } from 'react';

import { journalPauseAtom, resumeJournalAtom } from '../../state/journal/journal-pause';
import { hasLoggedAtom } from '../../state/journal/journal-settings';
import { markPausedRamadanDaysAtom, pausedRamadanDatesAtom } from '../../state/journal/make-up';
import { recentRamadanAtom } from '../../state/journal/ramadan-totals';
import { useLocale } from '../../state/settings/locale';
import { Banner } from '../../ui/feedback/banner';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Card } from '../../ui/surfaces/card';
import { createStylesHook } from '../../ui/theme';
import { GAP } from '../../ui/tokens/layout';
import { RamadanSummary } from './ramadan-summary';

function NoticeCard(props: ComponentProps<typeof EmptyState>): ReactNode {
  return (
    <Card style={useStyles().card}>
      <EmptyState isCompact {...props} />
    </Card>
  );
}

/** The first that applies: the pause, its days of Ramadan, the summary of Ramadan, the invitation to log. */
export function JournalNotice({ onOpenToday }: { onOpenToday: () => void }): ReactNode {
  const { t, formatDayAndMonth } = useLocale();
  const pause = useAtomValue(journalPauseAtom);
  const pausedRamadanDates = useAtomValue(pausedRamadanDatesAtom);
  const recentRamadan = useAtomValue(recentRamadanAtom);
  const hasLogged = useAtomValue(hasLoggedAtom);
  const resumeJournal = useSetAtom(resumeJournalAtom);
  const markPausedDays = useSetAtom(markPausedRamadanDaysAtom);
  if (pause !== null) {
    return (
      <Banner
        icon={PauseCircleIcon}
        title={t('journal.pause.active')}
        message={t('journal.pause.since', { date: formatDayAndMonth(pause.startDate) })}
        action={{ label: t('journal.pause.resume'), onPress: resumeJournal }}
      />
    );
  }
  if (pausedRamadanDates.length > 0) {
    return (
      <NoticeCard
        icon={MoonIcon}
        title={t('journal.pause.offerTitle', { count: pausedRamadanDates.length })}
        message={t('journal.pause.offerMessage')}
        action={{ label: t('journal.pause.offerAccept'), onPress: () => markPausedDays('owed') }}
        secondaryAction={{ label: t('journal.pause.offerDecline'), onPress: () => markPausedDays('notOwed') }}
      />
    );
  }
  if (recentRamadan !== null) return <RamadanSummary month={recentRamadan} />;
  if (hasLogged) return null;
  return (
    <NoticeCard
      icon={NotebookIcon}
      title={t('journal.firstDay.title')}
      message={t('journal.firstDay.message')}
      action={{ label: t('journal.firstDay.action'), onPress: onOpenToday }}
    />
  );
}

const useStyles = createStylesHook(({ hasLargeText }) => ({ card: { padding: hasLargeText ? GAP : 0 } }));
