import type { VerseReference } from '@remembrance/content/types/quran';
import { useAtomValue, useSetAtom } from 'jotai/react';
import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import { StopIcon } from 'phosphor-react-native/src/icons/Stop';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { isSameVerse } from '../../domain/quran/verse-reference';
import { useRootNavigation } from '../../routes/root-routes';
import { playbackErrorAtom, playbackStatusAtom } from '../../state/recitation/playback';
import { playSequenceAtom } from '../../state/recitation/playback-actions';
import { closePlayerAtom, pauseRecitationAtom } from '../../state/recitation/player-controls';
import { useLocale } from '../../state/settings/locale';
import { Button } from '../../ui/controls/button';
import { IconButton } from '../../ui/controls/icon-button';
import { Banner } from '../../ui/feedback/banner';
import { createStylesHook } from '../../ui/theme';
import { BUTTON_HEIGHT } from '../../ui/tokens/layout';

interface RecallControlsProps {
  /** The first verse with a hidden word. */
  verse: VerseReference;
  onHear: () => void;
  onRevealWord: () => void;
  onRevealVerse: () => void;
}

function PlaybackErrorBanner(): ReactNode {
  const { t } = useLocale();
  const { navigate } = useRootNavigation();
  const error = useAtomValue(playbackErrorAtom);
  if (error === null) return null;
  const reciterAction = { label: t('player.chooseReciter'), onPress: () => navigate('Reciters') };
  return (
    <Banner
      scaling="limited"
      message={t(`recitation.errors.${error}`)}
      action={error === 'noTimings' ? reciterAction : undefined}
    />
  );
}

export function RecallControls({
  verse,
  onHear,
  onRevealWord,
  onRevealVerse,
}: RecallControlsProps): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const isPlaying = useAtomValue(playbackStatusAtom) !== 'paused';
  const playSequence = useSetAtom(playSequenceAtom);
  const pauseRecitation = useSetAtom(pauseRecitationAtom);
  const closePlayer = useSetAtom(closePlayerAtom);
  const [heardVerse, setHeardVerse] = useState<VerseReference | null>(null);
  const isVerseInPlayer = isSameVerse(heardVerse, verse);

  // A recitation that continued would disclose the hidden verses.
  useEffect(() => pauseRecitation(), [pauseRecitation]);
  useEffect(() => (isVerseInPlayer ? closePlayer : undefined), [isVerseInPlayer, closePlayer]);

  const playVerse = (): void => {
    playSequence({
      id: 'recall',
      steps: [{ surah: verse.surah, firstAyah: verse.ayah, lastAyah: verse.ayah }],
    });
    setHeardVerse(verse);
    onHear();
  };
  return (
    <>
      {isVerseInPlayer && <PlaybackErrorBanner />}
      <View style={styles.row}>
        <IconButton
          icon={isPlaying ? StopIcon : SpeakerHighIcon}
          color="primary"
          label={t(isPlaying ? 'player.pause' : 'memorization.recall.hear')}
          onPress={isPlaying ? pauseRecitation : playVerse}
          style={styles.hearButton}
        />
        <Button
          variant="secondary"
          scaling="limited"
          label={t('memorization.recall.nextWord')}
          isRepeatable
          onPress={onRevealWord}
          style={styles.button}
        />
        <Button
          scaling="limited"
          label={t('memorization.recall.showVerse')}
          onPress={onRevealVerse}
          style={styles.button}
        />
      </View>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', gap: 10 },
  hearButton: {
    width: BUTTON_HEIGHT,
    height: BUTTON_HEIGHT,
    alignSelf: 'center',
    borderRadius: BUTTON_HEIGHT / 2,
    backgroundColor: colors.surfaceVariant,
  },
  button: { flexGrow: 1, width: 0, paddingHorizontal: 8 },
}));
