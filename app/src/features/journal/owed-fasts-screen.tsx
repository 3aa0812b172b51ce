import { useAtom, useAtomValue } from 'jotai/react';
import { CalendarPlusIcon } from 'phosphor-react-native/src/icons/CalendarPlus';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { useState, type ReactNode } from 'react';

import { getPlanRestriction } from '../../domain/journal/fast-rules';
import { MAX_STARTING_FAST_COUNT } from '../../domain/journal/make-up';
import { useRootNavigation } from '../../routes/root-routes';
import { hijriCalendarAtom } from '../../state/calendar/hijri-calendar';
import { owedFastCountAtom, startingFastCountAtom } from '../../state/journal/make-up';
import { fastDateAtom } from '../../state/journal/today-fast';
import { useLocale } from '../../state/settings/locale';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { Screen } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { JournalGate } from './journal-gate';
import { MakeUpTotal } from './make-up-total';
import { StartingBalanceSheet } from './starting-balance-sheet';
import { TodayFastRow } from './today-fast-row';
import { useRamadanCountdown } from './use-ramadan-countdown';

export function OwedFastsScreen(): ReactNode {
  const { t, formatNumber } = useLocale();
  const { navigate } = useRootNavigation();
  const canLogMakeUp =
    getPlanRestriction(useAtomValue(fastDateAtom), useAtomValue(hijriCalendarAtom)) === null;
  const [startingCount, setStartingCount] = useAtom(startingFastCountAtom);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <Screen>
      <ScreenHeader title={t('journal.makeUp.fasts')} />
      <JournalGate>
        <MakeUpTotal icon={MoonIcon} count={useAtomValue(owedFastCountAtom)} note={useRamadanCountdown()} />
        <ListSection footer={t('journal.makeUp.fastsFooter')}>
          {canLogMakeUp && <TodayFastRow kind="makeUp" />}
          <ListRow
            icon={CalendarPlusIcon}
            title={t('journal.fasts.plan')}
            onPress={() => navigate('JournalFasts')}
          />
          <ListRow
            icon={ClockCounterClockwiseIcon}
            title={t('journal.makeUp.startingBalance')}
            subtitle={t('journal.makeUp.startingBalanceHint')}
            value={formatNumber(startingCount)}
            onPress={() => setIsSheetVisible(true)}
          />
        </ListSection>
      </JournalGate>
      <StartingBalanceSheet
        isVisible={isSheetVisible}
        title={t('journal.makeUp.fasts')}
        label={t('journal.makeUp.startingBalance')}
        count={startingCount}
        max={MAX_STARTING_FAST_COUNT}
        onSubmit={setStartingCount}
        onClose={() => setIsSheetVisible(false)}
      />
    </Screen>
  );
}
