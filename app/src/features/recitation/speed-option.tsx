import { useAtomValue, useSetAtom } from 'jotai/react';
import { GaugeIcon } from 'phosphor-react-native/src/icons/Gauge';
import { useState, type ReactNode } from 'react';

import { PLAYBACK_RATES } from '../../domain/recitation/recitation-settings';
import {
  recitationSettingsAtom,
  updateRecitationSettingsAtom,
} from '../../state/recitation/recitation-settings';
import { useLocale } from '../../state/settings/locale';
import { ChoiceSheet } from './choice-sheet';
import { OptionButton } from './option-button';

export function SpeedOption(): ReactNode {
  const { t } = useLocale();
  const { rate } = useAtomValue(recitationSettingsAtom);
  const updateSettings = useSetAtom(updateRecitationSettingsAtom);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const formatRate = (value: number): string =>
    value === 1 ? t('player.speed.normal') : t('player.speed.value', { rate: value });
  return (
    <>
      <OptionButton
        icon={GaugeIcon}
        title={t('player.speed.title')}
        value={rate === 1 ? undefined : formatRate(rate)}
        onPress={() => setIsSheetVisible(true)}
      />
      <ChoiceSheet
        isVisible={isSheetVisible}
        title={t('player.speed.title')}
        options={PLAYBACK_RATES.map((value) => ({ value, title: formatRate(value) }))}
        selectedValue={rate}
        onSelect={(value) => updateSettings({ rate: value })}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
