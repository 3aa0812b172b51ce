import { useAtom, useAtomValue } from 'jotai/react';
import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { useState, type ReactNode } from 'react';

import type { SleepTimerSetting } from '../../domain/player/playback-state';
import {
  remainingSleepMinutesAtom,
  SLEEP_TIMER_MINUTES,
  sleepTimerAtom,
} from '../../state/recitation/sleep-timer';
import { useLocale } from '../../state/settings/locale';
import { ChoiceSheet } from './choice-sheet';
import { OptionButton } from './option-button';

const SETTINGS: SleepTimerSetting[] = ['off', ...SLEEP_TIMER_MINUTES, 'endOfSurah'];

export function SleepTimerOption(): ReactNode {
  const { t, formatSpokenDuration } = useLocale();
  const [setting, setSetting] = useAtom(sleepTimerAtom);
  const remainingMinutes = useAtomValue(remainingSleepMinutesAtom);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const formatSetting = (value: SleepTimerSetting): string =>
    typeof value === 'number' ? formatSpokenDuration(value) : t(`player.sleep.${value}`);
  const remainingTime = typeof setting === 'number' ? remainingMinutes : setting;
  return (
    <>
      <OptionButton
        icon={MoonIcon}
        title={t('player.sleep.title')}
        value={setting === 'off' ? undefined : formatSetting(remainingTime)}
        onPress={() => setIsSheetVisible(true)}
      />
      <ChoiceSheet
        isVisible={isSheetVisible}
        title={t('player.sleep.title')}
        options={SETTINGS.map((value) => ({ value, title: formatSetting(value) }))}
        selectedValue={setting}
        onSelect={setSetting}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
