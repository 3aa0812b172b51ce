import { useAtomValue } from 'jotai/react';
import { CalendarPlusIcon } from 'phosphor-react-native/src/icons/CalendarPlus';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { PauseCircleIcon } from 'phosphor-react-native/src/icons/PauseCircle';
import { useState, type ReactNode } from 'react';

import type { CivilDate } from '../../domain/calendar/civil-date';
import { useRootNavigation } from '../../routes/root-routes';
import { owedFastCountAtom, owedPrayerTotalAtom } from '../../state/journal/make-up';
import { isLoggingOfferedAtom } from '../../state/journal/prayer-log';
import { todayAtom } from '../../state/prayer/today';
import { useLocale } from '../../state/settings/locale';
import { IconButton } from '../../ui/controls/icon-button';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { Screen } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { DaySheet } from './day-sheet';
import { JournalGate } from './journal-gate';
import { JournalNotice } from './journal-notice';
import { MonthCard } from './month-card';
import { PauseSheet } from './pause-sheet';
import { TodayFastCard } from './today-fast-row';
import { useRamadanCountdown } from './use-ramadan-countdown';
import { WeekCard } from './week-card';

function JournalLinks(): ReactNode {
  const { t, formatNumber } = useLocale();
  const { navigate } = useRootNavigation();
  const formatCount = (count: number): string | undefined => (count > 0 ? formatNumber(count) : undefined);
  return (
    <ListSection>
      <ListRow
        icon={ClockCounterClockwiseIcon}
        title={t('journal.makeUp.prayers')}
        value={formatCount(useAtomValue(owedPrayerTotalAtom))}
        onPress={() => navigate('JournalOwedPrayers')}
      />
      <ListRow
        icon={MoonIcon}
        title={t('journal.makeUp.fasts')}
        subtitle={useRamadanCountdown()}
        value={formatCount(useAtomValue(owedFastCountAtom))}
        onPress={() => navigate('JournalOwedFasts')}
      />
      <ListRow
        icon={CalendarPlusIcon}
        title={t('journal.fasts.plan')}
        onPress={() => navigate('JournalFasts')}
      />
    </ListSection>
  );
}

export function JournalScreen(): ReactNode {
  const { t } = useLocale();
  const { navigate } = useRootNavigation();
  const today = useAtomValue(todayAtom);
  const canPause = useAtomValue(isLoggingOfferedAtom);
  const [daySheet, setDaySheet] = useState({ date: today, isVisible: false });
  const [isPauseSheetVisible, setIsPauseSheetVisible] = useState(false);
  const openDay = (date: CivilDate): void => setDaySheet({ date, isVisible: true });
  return (
    <Screen>
      <ScreenHeader
        title={t('journal.title')}
        actionCount={canPause ? 2 : 1}
        actions={
          <>
            {canPause && (
              <IconButton
                icon={PauseCircleIcon}
                label={t('journal.pause.title')}
                onPress={() => setIsPauseSheetVisible(true)}
              />
            )}
            <IconButton
              icon={GearSixIcon}
              label={t('journal.settings.title')}
              onPress={() => navigate('JournalSettings')}
            />
          </>
        }
      />
      <JournalGate>
        <JournalNotice onOpenToday={() => openDay(today)} />
        <TodayFastCard />
        <WeekCard onSelectDate={openDay} />
        <MonthCard onSelectDate={openDay} />
        <JournalLinks />
      </JournalGate>
      <DaySheet {...daySheet} onClose={() => setDaySheet({ ...daySheet, isVisible: false })} />
      <PauseSheet isVisible={isPauseSheetVisible} onClose={() => setIsPauseSheetVisible(false)} />
    </Screen>
  );
}
