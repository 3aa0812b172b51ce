import { useAtomValue, useSetAtom } from 'jotai/react';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { useState, type ReactNode } from 'react';

import { MAX_STARTING_PRAYER_COUNT } from '../../domain/journal/make-up';
import { PRAYER_NAMES, type PrayerName } from '../../domain/prayer/prayer-times';
import {
  getOwedPrayerCountAtom,
  makeUpPrayerAtom,
  owedPrayerTotalAtom,
  setPrayerBalanceAtom,
} from '../../state/journal/make-up';
import { formatSalahName } from '../../state/prayer/format-prayer-name';
import { useLocale } from '../../state/settings/locale';
import { IconButton } from '../../ui/controls/icon-button';
import { PRAYER_ICONS } from '../../ui/icons/prayer-icons';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { Screen } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { useTheme } from '../../ui/theme';
import { JournalGate } from './journal-gate';
import { MakeUpTotal } from './make-up-total';
import { StartingBalanceSheet } from './starting-balance-sheet';

function OwedPrayerRow({ prayer, onPress }: { prayer: PrayerName; onPress: () => void }): ReactNode {
  const { t } = useLocale();
  const { colors } = useTheme();
  const total = useAtomValue(getOwedPrayerCountAtom(prayer));
  const makeUpPrayer = useSetAtom(makeUpPrayerAtom);
  const title = formatSalahName(prayer, t);
  return (
    <ListRow
      icon={PRAYER_ICONS[prayer]}
      title={title}
      subtitle={total > 0 ? t('journal.makeUp.remaining', { total }) : t('journal.makeUp.none')}
      onPress={onPress}
      trailing={
        <IconButton
          icon={CheckIcon}
          size={20}
          weight="bold"
          color={total > 0 ? 'primary' : 'outline'}
          label={t('journal.makeUp.logOne', { prayer: title })}
          isDisabled={total === 0}
          onPress={() => makeUpPrayer(prayer)}
          style={total > 0 && { backgroundColor: colors.primaryContainer }}
        />
      }
    />
  );
}

export function OwedPrayersScreen(): ReactNode {
  const { t } = useLocale();
  const total = useAtomValue(owedPrayerTotalAtom);
  const setBalance = useSetAtom(setPrayerBalanceAtom);
  const [sheet, setSheet] = useState<{ prayer: PrayerName; isVisible: boolean }>({
    prayer: 'fajr',
    isVisible: false,
  });
  return (
    <Screen>
      <ScreenHeader title={t('journal.makeUp.prayers')} />
      <JournalGate>
        <MakeUpTotal icon={ClockCounterClockwiseIcon} count={total} />
        <ListSection footer={t('journal.makeUp.prayersFooter')}>
          {PRAYER_NAMES.map((prayer) => (
            <OwedPrayerRow
              key={prayer}
              prayer={prayer}
              onPress={() => setSheet({ prayer, isVisible: true })}
            />
          ))}
        </ListSection>
      </JournalGate>
      <StartingBalanceSheet
        isVisible={sheet.isVisible}
        title={formatSalahName(sheet.prayer, t)}
        max={MAX_STARTING_PRAYER_COUNT}
        onSubmit={(count) => setBalance(sheet.prayer, count)}
        onClose={() => setSheet({ ...sheet, isVisible: false })}
      />
    </Screen>
  );
}
