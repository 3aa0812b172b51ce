import { useAtomValue, useSetAtom } from 'jotai/react';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { RepeatIcon } from 'phosphor-react-native/src/icons/Repeat';
import type { ReactNode } from 'react';

import { MAX_DAILY_PAGE_COUNT } from '../../domain/memorization/revision';
import { useRootNavigation } from '../../routes/root-routes';
import { learningPassageAtom } from '../../state/memorization/drill';
import {
  memorizationSettingsAtom,
  updateMemorizationSettingsAtom,
} from '../../state/memorization/memorization-settings';
import {
  hasMemorizedAtom,
  memorizedPageCountAtom,
  memorizedSurahCountAtom,
} from '../../state/memorization/memorized';
import { dailyPageCountAtom } from '../../state/memorization/revision';
import { getPassageSpan } from '../../state/memorization/verse-spans';
import { weakVersesAtom } from '../../state/memorization/weak-verses';
import { useLocale } from '../../state/settings/locale';
import { IconButton } from '../../ui/controls/icon-button';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { StepperRow } from '../../ui/lists/stepper-row';
import { Screen, ScreenScrollView } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { formatSpan } from './format-span';
import { JuzOverview } from './juz-overview';
import { RevisionCard } from './revision-card';

function useTotalsText(): string {
  const { t, formatDetails } = useLocale();
  const surahCount = useAtomValue(memorizedSurahCountAtom);
  const pageCount = Math.max(1, Math.round(useAtomValue(memorizedPageCountAtom)));
  const pages = t('khatmah.pageCount', { count: pageCount });
  return surahCount === 0 ? pages : formatDetails([t('downloads.surahCount', { count: surahCount }), pages]);
}

function PracticeSection(): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { navigate } = useRootNavigation();
  const passage = useAtomValue(learningPassageAtom);
  const { passCount } = useAtomValue(memorizationSettingsAtom);
  const weakVerseCount = useAtomValue(weakVersesAtom).length;
  const learnTitle = passage
    ? t('memorization.learn.current', { passage: formatSpan(getPassageSpan(passage), locale) })
    : t('memorization.learn.invitation');
  return (
    <ListSection>
      <ListRow
        icon={RepeatIcon}
        title={learnTitle}
        subtitle={t('memorization.learn.method', { count: passCount })}
        onPress={() => navigate('Learn')}
      />
      <ListRow
        icon={FlagIcon}
        title={t('memorization.weak.title')}
        value={weakVerseCount > 0 ? locale.formatNumber(weakVerseCount) : undefined}
        onPress={() => navigate('WeakVerses')}
      />
    </ListSection>
  );
}

function DailyPagesSection(): ReactNode {
  const { t, formatNumber } = useLocale();
  const pageCount = useAtomValue(dailyPageCountAtom);
  const updateSettings = useSetAtom(updateMemorizationSettingsAtom);
  return (
    <ListSection title={t('memorization.revision.title')} footer={t('memorization.revision.dailyPagesHint')}>
      <StepperRow
        icon={BookOpenIcon}
        title={t('memorization.revision.dailyPages')}
        value={pageCount}
        valueText={formatNumber(pageCount)}
        min={1}
        max={MAX_DAILY_PAGE_COUNT}
        onChange={(dailyPageCount) => updateSettings({ dailyPageCount })}
      />
    </ListSection>
  );
}

export function MemorizationScreen({ reminderSection }: { reminderSection: ReactNode }): ReactNode {
  const { t } = useLocale();
  const { navigate } = useRootNavigation();
  const hasMemorized = useAtomValue(hasMemorizedAtom);
  const totalsText = useTotalsText();
  return (
    <Screen>
      <ScreenHeader
        title={t('memorization.title')}
        subtitle={hasMemorized ? totalsText : undefined}
        actions={
          hasMemorized && (
            <IconButton
              icon={PlusIcon}
              label={t('memorization.markPassages')}
              onPress={() => navigate('MemorizedPassages')}
            />
          )
        }
      />
      <ScreenScrollView>
        <RevisionCard />
        <JuzOverview />
        <PracticeSection />
        {hasMemorized && <DailyPagesSection />}
        {hasMemorized && reminderSection}
      </ScreenScrollView>
    </Screen>
  );
}
