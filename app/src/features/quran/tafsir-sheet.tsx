import type { VerseReference } from '@remembrance/content/types/quran';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { toVerseKey } from '../../domain/quran/verse-reference';
import { useRootNavigation } from '../../routes/root-routes';
import { formatVerseTitle } from '../../state/quran/format-titles';
import { useLocale } from '../../state/settings/locale';
import { Sheet } from '../../ui/sheets/sheet';
import { useDeferredAction } from '../../ui/sheets/use-deferred-action';
import { useTheme } from '../../ui/theme';
import { TafsirActions } from './tafsir-actions';
import { TafsirChoices } from './tafsir-choices';
import { TafsirCommentary } from './tafsir-commentary';
import { TafsirVerseCard } from './tafsir-verse-card';
import { useJuzAndPage } from './use-juz-and-page';

/** In points at a text scale of 1. In a lower window, a whole verse can push what follows it out of view. */
const MIN_REGULAR_HEIGHT = 720;

export interface TafsirSheetProps {
  isVisible: boolean;
  verse: VerseReference;
  onStep: (verse: VerseReference) => void;
  onClose: () => void;
  renderPlaybackActions: (verse: VerseReference, onStarted: () => void) => ReactNode;
}

export function TafsirSheet({
  isVisible,
  verse,
  onStep,
  onClose,
  renderPlaybackActions,
}: TafsirSheetProps): ReactNode {
  const locale = useLocale();
  const navigation = useRootNavigation();
  const isCompact = useWindowDimensions().height / useTheme().textScale < MIN_REGULAR_HEIGHT;
  const [isChoosing, setIsChoosing] = useState(false);
  const { closeThenRun, runDeferredAction } = useDeferredAction(onClose);
  const shareImage = (): void =>
    closeThenRun(() => navigation.navigate('ShareCard', { kind: 'verse', ...verse }));
  const playbackActions = renderPlaybackActions(verse, onClose);
  return (
    <Sheet
      isVisible={isVisible}
      isFullHeight
      title={formatVerseTitle(locale, verse)}
      subtitle={useJuzAndPage(verse)}
      contentKey={toVerseKey(verse)}
      onClose={onClose}
      onDismissed={runDeferredAction}
      footer={<TafsirActions verse={verse} onStep={onStep} onShareImage={shareImage} />}
    >
      {isCompact && playbackActions}
      <TafsirVerseCard verse={verse} isCompact={isCompact} />
      {!isCompact && playbackActions}
      <TafsirCommentary verse={verse} onChangeTafsir={() => setIsChoosing(true)} />
      <Sheet
        isVisible={isChoosing}
        title={locale.t('editions.chooseTafsir')}
        onClose={() => setIsChoosing(false)}
      >
        <TafsirChoices onSelected={() => setIsChoosing(false)} />
      </Sheet>
    </Sheet>
  );
}
