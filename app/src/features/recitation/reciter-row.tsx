import { useAtomValue, useSetAtom } from 'jotai/react';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { StopIcon } from 'phosphor-react-native/src/icons/Stop';
import type { ReactNode } from 'react';

import type { Reciter } from '../../domain/recitation/reciter';
import { selectReciterAtom } from '../../state/recitation/player-controls';
import {
  playPreviewAtom,
  previewedReciterIdAtom,
  stopPreviewAtom,
} from '../../state/recitation/reciter-preview';
import { useLocale } from '../../state/settings/locale';
import { IconButton } from '../../ui/controls/icon-button';
import { ChoiceRow } from '../../ui/lists/choice-row';
import { useTheme } from '../../ui/theme';
import { preventNameBreaks } from './prevent-name-breaks';

export function ReciterRow({ reciter, isSelected }: { reciter: Reciter; isSelected: boolean }): ReactNode {
  const { t, localize, formatDetails } = useLocale();
  const { colors } = useTheme();
  const isPreviewing = useAtomValue(previewedReciterIdAtom) === reciter.id;
  const selectReciter = useSetAtom(selectReciterAtom);
  const playPreview = useSetAtom(playPreviewAtom);
  const stopPreview = useSetAtom(stopPreviewAtom);
  const name = localize(reciter.name);
  const style = t(`recitation.styles.${reciter.style}`);
  const hasTimings = reciter.recordings.some((recording) => recording.hasTimings);
  return (
    <ChoiceRow
      title={preventNameBreaks(name)}
      subtitle={hasTimings ? formatDetails([style, t('recitation.followsVerses')]) : style}
      isSelected={isSelected}
      onSelect={() => selectReciter(reciter.id)}
      leading={
        <IconButton
          icon={isPreviewing ? StopIcon : PlayIcon}
          size={16}
          weight="fill"
          color={isPreviewing ? 'onPrimary' : 'primary'}
          label={t(isPreviewing ? 'recitation.stopPreview' : 'recitation.playPreview', { name })}
          onPress={() => (isPreviewing ? stopPreview() : playPreview(reciter))}
          style={{ marginEnd: 4, backgroundColor: isPreviewing ? colors.primary : colors.primaryContainer }}
        />
      }
    />
  );
}
