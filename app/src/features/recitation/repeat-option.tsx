import { useAtomValue, useSetAtom } from 'jotai/react';
import { RepeatIcon } from 'phosphor-react-native/src/icons/Repeat';
import { useState, type ReactNode } from 'react';

import { formatPass, formatSequenceStep } from '../../state/recitation/format-sequence';
import { sequenceAtom } from '../../state/recitation/playback';
import { setRepeatsSurahAtom } from '../../state/recitation/player-controls';
import { currentAyahAtom, hasTimingsAtom } from '../../state/recitation/playing-verse';
import { recitationSettingsAtom } from '../../state/recitation/recitation-settings';
import { useLocale } from '../../state/settings/locale';
import { ChoiceSheet } from './choice-sheet';
import { OptionButton } from './option-button';
import { VerseRepeatSheet } from './verse-repeat-sheet';

type RepeatMode = 'off' | 'surah' | 'verses';

export function RepeatOption({ surah }: { surah: number }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { repeatsSurah } = useAtomValue(recitationSettingsAtom);
  const sequence = useAtomValue(sequenceAtom);
  const hasTimings = useAtomValue(hasTimingsAtom);
  const currentAyah = useAtomValue(currentAyahAtom) ?? 1;
  const setRepeatsSurah = useSetAtom(setRepeatsSurahAtom);
  const [visibleSheet, setVisibleSheet] = useState<'mode' | 'verses' | null>(null);
  // Fixed when the sheet opens, because playback continues behind it.
  const [initialPassage, setInitialPassage] = useState({ surah, firstAyah: 1, lastAyah: 1 });

  const selectMode = (mode: RepeatMode): void => {
    if (mode === 'verses') {
      setInitialPassage({ surah, firstAyah: currentAyah, lastAyah: currentAyah });
      setVisibleSheet('verses');
    } else {
      setRepeatsSurah(mode === 'surah');
    }
  };

  const options: { value: RepeatMode; title: string; subtitle?: string }[] = [
    { value: 'off', title: t('player.repeat.off'), subtitle: t('player.repeat.offHint') },
    { value: 'surah', title: t('player.repeat.surah') },
    {
      value: 'verses',
      title: t('player.repeat.verses'),
      subtitle: sequence ? formatSequenceStep(sequence, locale) : t('player.repeat.versesHint'),
    },
  ];
  const surahMode = repeatsSurah ? 'surah' : 'off';
  const surahModeText = repeatsSurah ? t('player.repeat.surah') : undefined;
  return (
    <>
      <OptionButton
        icon={RepeatIcon}
        title={t('player.repeat.title')}
        value={sequence ? formatPass(sequence, locale) : surahModeText}
        onPress={() => setVisibleSheet('mode')}
      />
      <ChoiceSheet
        isVisible={visibleSheet === 'mode'}
        title={t('player.repeat.title')}
        options={options.filter(({ value }) => hasTimings || value !== 'verses')}
        selectedValue={sequence ? 'verses' : surahMode}
        onSelect={selectMode}
        onClose={() => setVisibleSheet(null)}
      />
      <VerseRepeatSheet
        initialPassage={initialPassage}
        isVisible={visibleSheet === 'verses'}
        onClose={() => setVisibleSheet(null)}
      />
    </>
  );
}
