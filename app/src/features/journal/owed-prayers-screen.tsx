import { useAtomValue, useSetAtom } from 'jotai/react';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState, type ReactNode } from 'react';

import { countRemaining, getPrayerBalance, MAX_STARTING_PRAYER_COUNT } from '../../domain/journal/make-up';
import { sumBy } from '../../domain/math/statistics';
import { PRAYER_NAMES, type PrayerName } from '../../domain/prayer/prayer-times';
import { owedPrayerTotalAtom, prayerBalancesAtom, setPrayerBalanceAtom } from '../../state/journal/make-up';
import { formatSalahName } from '../../state/prayer/format-prayer-name';
import { useLocale } from '../../state/settings/locale';
import { EmptyState } from '../../ui/feedback/empty-state';
import { PRAYER_ICONS } from '../../ui/icons/prayer-icons';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { Screen } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { ActionSheet } from '../../ui/sheets/action-sheet';
import { JournalGate } from './journal-gate';
import { MakeUpTotal } from './make-up-total';
import { OwedPrayerRow } from './owed-prayer-row';
import { StartingBalanceSheet } from './starting-balance-sheet';

export function OwedPrayersScreen(): ReactNode {
  const { t, formatNumber } = useLocale();
  const total = useAtomValue(owedPrayerTotalAtom);
  const balances = useAtomValue(prayerBalancesAtom);
  const setBalance = useSetAtom(setPrayerBalanceAtom);
  const [visibleSheet, setVisibleSheet] = useState<'prayer' | 'balance' | null>(null);
  const [editedPrayer, setEditedPrayer] = useState<PrayerName>('fajr');
  const countEarlierPrayers = (prayer: PrayerName): number =>
    countRemaining(getPrayerBalance(balances, prayer));
  const choosePrayer = (): void => setVisibleSheet('prayer');
  const closeSheet = (): void => setVisibleSheet(null);
  return (
    <Screen>
      <ScreenHeader title={t('journal.makeUp.prayers')} />
      <JournalGate>
        {total === 0 ? (
          <EmptyState
            icon={ClockCounterClockwiseIcon}
            title={t('journal.makeUp.none')}
            message={t('journal.makeUp.prayersHint')}
            action={{ icon: PlusIcon, label: t('journal.makeUp.addEarlier'), onPress: choosePrayer }}
          />
        ) : (
          <>
            <MakeUpTotal icon={ClockCounterClockwiseIcon} count={total} />
            <ListSection footer={t('journal.makeUp.prayersHint')}>
              {PRAYER_NAMES.map((prayer) => (
                <OwedPrayerRow key={prayer} prayer={prayer} />
              ))}
            </ListSection>
            <ListSection>
              <ListRow
                icon={ClockCounterClockwiseIcon}
                title={t('journal.makeUp.earlierPrayers')}
                subtitle={t('journal.makeUp.startingBalanceHint')}
                value={formatNumber(sumBy(PRAYER_NAMES, countEarlierPrayers))}
                onPress={choosePrayer}
              />
            </ListSection>
          </>
        )}
      </JournalGate>
      <ActionSheet
        isVisible={visibleSheet === 'prayer'}
        title={t('journal.makeUp.earlierPrayers')}
        subtitle={t('journal.makeUp.startingBalanceHint')}
        actions={PRAYER_NAMES.map((prayer) => ({
          icon: PRAYER_ICONS[prayer],
          title: formatSalahName(prayer, t),
          subtitle: t('journal.makeUp.remaining', { total: countEarlierPrayers(prayer) }),
          onPress() {
            setEditedPrayer(prayer);
            setVisibleSheet('balance');
          },
        }))}
        onClose={closeSheet}
      />
      <StartingBalanceSheet
        isVisible={visibleSheet === 'balance'}
        title={formatSalahName(editedPrayer, t)}
        label={t('journal.makeUp.earlierTotal')}
        count={countEarlierPrayers(editedPrayer)}
        max={MAX_STARTING_PRAYER_COUNT}
        onSubmit={(count) => setBalance(editedPrayer, count)}
        onClose={closeSheet}
      />
    </Screen>
  );
}
