import { useIsFocused } from '@react-navigation/native';
import { toVerseIndex, toVerseReference } from '@remembrance/content/quran/positions';
import type { VerseReference } from '@remembrance/content/types/quran';
import { useAtomValue } from 'jotai/react';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { useState, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';

import type { VerseSpan } from '../../domain/memorization/memorized-spans';
import { countSpannedPages } from '../../domain/memorization/revision';
import type { MoveToVerse, ReaderPosition, ReaderViewProps } from '../../domain/quran/reader-view';
import { useRootNavigation } from '../../routes/root-routes';
import { useScreenWakeLock } from '../../state/core/use-screen-wake-lock';
import { weakVersesAtom } from '../../state/memorization/weak-verses';
import { paginationAtom } from '../../state/quran/loaded-mushaf';
import { useLocale } from '../../state/settings/locale';
import { Button } from '../../ui/controls/button';
import { IconButton } from '../../ui/controls/icon-button';
import { CONTENT_COLUMN_STYLE } from '../../ui/screen/content-width';
import { DoubleTapGuard } from '../../ui/screen/double-tap-guard';
import { Screen } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { Text } from '../../ui/text/text';
import { createStylesHook, useTheme } from '../../ui/theme';
import { BORDER_WIDTH } from '../../ui/tokens/layout';
import { formatSpan } from './format-span';
import { MemorizedRow } from './memorized-row';
import { RatingControls } from './rating-controls';
import { RecallControls } from './recall-controls';
import { useRecall } from './use-recall';

interface RecallScreenProps {
  span: VerseSpan;
  isRevision?: boolean;
  /** The mushaf or the verse list, between which `modeButton` switches. */
  QuranView: ComponentType<ReaderViewProps>;
  modeButton: ReactNode;
}

/** Returns the page of `position` within `span`, or the name of a span that has one page. */
function usePositionText(span: VerseSpan, position: VerseReference): string {
  const locale = useLocale();
  const { pageStartIndexes } = useAtomValue(paginationAtom);
  const pageCount = countSpannedPages(span, pageStartIndexes);
  if (pageCount === 1) return formatSpan(span, locale);
  const end = Math.min(toVerseIndex(position) + 1, span.end);
  const page = countSpannedPages({ start: span.start, end }, pageStartIndexes);
  return locale.t('memorization.recall.pagePosition', { page, pageCount });
}

function PracticeEndControls({ span }: { span: VerseSpan }): ReactNode {
  const { t } = useLocale();
  const { goBack } = useRootNavigation();
  return (
    <>
      <MemorizedRow span={span} />
      <Button scaling="limited" label={t('common.done')} onPress={goBack} />
    </>
  );
}

/** Hides the words of `span` in place. The view stays at the verse that was revealed last, for checking it. */
export function RecallScreen({ span, isRevision, QuranView, modeButton }: RecallScreenProps): ReactNode {
  const { t } = useLocale();
  const { hasLargeText } = useTheme();
  const styles = useStyles();
  const weakVerses = useAtomValue(weakVersesAtom);
  const recall = useRecall(span);
  const firstVerse = toVerseReference(span.start);
  const [position, setPosition] = useState<ReaderPosition>({ ...firstVerse, cause: 'jump' });
  useScreenWakeLock(useIsFocused());
  const nextVerse = recall.hiddenWords?.firstWord;
  const nextIndex = nextVerse ? toVerseIndex(nextVerse) : span.end;

  const moveToVerse: MoveToVerse = ({ surah, ayah }, cause) => setPosition({ surah, ayah, cause });
  const revealWord = (): void => {
    recall.revealWord();
    moveToVerse(toVerseReference(nextIndex), 'step');
  };
  const revealVerses = (lastVerse: VerseReference): void => {
    recall.revealVerses(lastVerse);
    moveToVerse(lastVerse, 'step');
  };
  const restartRecall = (): void => {
    recall.hideAll();
    moveToVerse(firstVerse, 'jump');
  };
  const handleVersePress = (verse: VerseReference): void => {
    const verseIndex = toVerseIndex(verse);
    if (verseIndex >= nextIndex && verseIndex < span.end) recall.revealVerses(verse);
    else recall.toggleWeakVerse(verse);
  };

  return (
    <Screen hasPlainBackground>
      <ScreenHeader
        title={t('memorization.recall.title')}
        subtitle={usePositionText(span, position)}
        actionCount={2}
        actions={
          <>
            {modeButton}
            <IconButton
              icon={nextVerse ? CheckIcon : ArrowCounterClockwiseIcon}
              color="primary"
              label={t(nextVerse ? 'memorization.recall.finish' : 'memorization.recall.again')}
              onPress={nextVerse ? recall.revealAll : restartRecall}
            />
          </>
        }
      />
      <QuranView
        position={position}
        selectedVerse={null}
        highlightedVerses={weakVerses}
        hiddenWords={recall.hiddenWords}
        onMove={moveToVerse}
        onVersePress={handleVersePress}
      />
      <View style={styles.bar}>
        <View style={styles.controls}>
          {nextVerse && !hasLargeText && (
            <Text variant="caption" color="textSecondary" align="center">
              {t(`memorization.recall.${nextIndex === span.start ? 'instruction' : 'markInstruction'}`)}
            </Text>
          )}
          {nextVerse && (
            <RecallControls
              verse={nextVerse}
              onHear={() => recall.recordHelp(nextVerse)}
              onRevealWord={revealWord}
              onRevealVerse={() => revealVerses(nextVerse)}
            />
          )}
          {!nextVerse && (isRevision ? <RatingControls span={span} /> : <PracticeEndControls span={span} />)}
        </View>
      </View>
      {!nextVerse && <DoubleTapGuard />}
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { borderTopWidth: BORDER_WIDTH, borderColor: colors.border },
  controls: { ...CONTENT_COLUMN_STYLE, gap: 6, paddingHorizontal: 16, paddingTop: 6, paddingBottom: 8 },
}));
