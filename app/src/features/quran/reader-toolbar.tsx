import { getPageNumber, getPageStart, isValidPage } from '@remembrance/content/quran/positions';
import { getSurah } from '@remembrance/content/quran/surahs';
import { useAtomValue } from 'jotai/react';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { CaretUpDownIcon } from 'phosphor-react-native/src/icons/CaretUpDown';
import { CornersOutIcon } from 'phosphor-react-native/src/icons/CornersOut';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { parseIntegerInput } from '../../domain/input/parse-number-input';
import { countFacingPages } from '../../domain/quran/page-metrics';
import type { ReaderViewProps } from '../../domain/quran/reader-view';
import { paginationAtom } from '../../state/quran/loaded-mushaf';
import { readerModeAtom } from '../../state/quran/mushaf-settings';
import { isPlayerInUseAtom } from '../../state/recitation/playback';
import { useLocale } from '../../state/settings/locale';
import { IconButton } from '../../ui/controls/icon-button';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icons/icon';
import { StarBadge } from '../../ui/ornaments/star-badge';
import { NumberSheet } from '../../ui/sheets/number-sheet';
import { Text } from '../../ui/text/text';
import { createStylesHook } from '../../ui/theme';
import { BORDER_WIDTH, MIN_TARGET_SIZE } from '../../ui/tokens/layout';
import { ListenButton } from './listen-button';
import { PageSlider } from './mushaf/page-slider';
import { ReaderModeButton } from './reader-mode-button';

/** In points. A rotated phone is lower. */
const MIN_TWO_BAR_WINDOW_HEIGHT = 480;

type ReaderToolbarProps = Pick<ReaderViewProps, 'position' | 'onMove'>;

interface JumpButtonProps {
  title: string;
  /** The current verse or page, for screen readers. */
  valueText: string;
  fieldLabel: string;
  max: number;
  onJump: (value: number) => void;
  children: ReactNode;
}

function JumpButton({ title, valueText, fieldLabel, max, onJump, children }: JumpButtonProps): ReactNode {
  const { t } = useLocale();
  const [sheet, setSheet] = useState<{ isVisible: boolean } | null>(null);
  return (
    <>
      <Touchable
        aria-label={title}
        aria-valuetext={valueText}
        onPress={() => setSheet({ isVisible: true })}
        style={useStyles().jumpButton}
      >
        {children}
      </Touchable>
      {sheet && (
        <NumberSheet
          {...sheet}
          title={title}
          label={fieldLabel}
          rangeMessage={t('quran.reader.numberRange', { min: 1, max })}
          submitLabel={t('quran.reader.go')}
          min={1}
          max={max}
          parseNumber={parseIntegerInput}
          onSubmit={onJump}
          onClose={() => setSheet({ isVisible: false })}
        />
      )}
    </>
  );
}

function VerseControls({ position: { surah, ayah }, onMove }: ReaderToolbarProps): ReactNode {
  const { t } = useLocale();
  const { verseCount } = getSurah(surah);
  const positionText = t('quran.reader.versePosition', { ayah, verseCount });
  return (
    <JumpButton
      title={t('quran.reader.goToVerse')}
      valueText={positionText}
      fieldLabel={t('quran.reader.verseNumber')}
      max={verseCount}
      onJump={(value) => onMove({ surah, ayah: value }, 'jump')}
    >
      <Text variant="caption" color="textSecondary" scaling="limited">
        {positionText}
      </Text>
      <Icon icon={CaretUpDownIcon} size={14} color="textSecondary" />
    </JumpButton>
  );
}

/** The next page is on the left in every language. */
function PageControls({ position, onMove }: ReaderToolbarProps): ReactNode {
  const { t, formatDigits } = useLocale();
  const styles = useStyles();
  const pagination = useAtomValue(paginationAtom);
  const facingPageCount = countFacingPages(useWindowDimensions());
  const page = getPageNumber(position, pagination);
  const renderTurnButton = (offset: 1 | -1): ReactNode => (
    <IconButton
      icon={offset === 1 ? CaretLeftIcon : CaretRightIcon}
      size={18}
      color="textSecondary"
      label={t(offset === 1 ? 'quran.reader.nextPage' : 'quran.reader.previousPage')}
      isDisabled={!isValidPage(page + offset * facingPageCount, pagination)}
      isRepeatable
      onPress={() => onMove(getPageStart(page + offset * facingPageCount, pagination), 'step')}
    />
  );
  return (
    <View style={styles.pageControls}>
      {renderTurnButton(1)}
      <JumpButton
        title={t('quran.reader.goToPage')}
        valueText={t('quran.page', { page })}
        fieldLabel={t('quran.reader.pageNumber')}
        max={pagination.pageStartIndexes.length}
        onJump={(value) => onMove(getPageStart(value, pagination), 'jump')}
      >
        <StarBadge label={formatDigits(page)} size={38} />
      </JumpButton>
      {renderTurnButton(-1)}
    </View>
  );
}

/** So that the text keeps its height, `playbackBar` replaces a stacked slider, and in a low window the toolbar. */
export function ReaderToolbar({
  playbackBar,
  onFullScreen,
  ...props
}: ReaderToolbarProps & { playbackBar: ReactNode; onFullScreen: () => void }): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const isMushaf = useAtomValue(readerModeAtom) === 'mushaf';
  const { width, height } = useWindowDimensions();
  const isPlayerInUse = useAtomValue(isPlayerInUseAtom);
  if (isPlayerInUse && height < MIN_TWO_BAR_WINDOW_HEIGHT) return playbackBar;

  const isLandscape = width > height;
  const sliderRow = isMushaf && (
    <View style={[styles.sliderRow, isLandscape ? styles.inlineSlider : styles.stackedSlider]}>
      <PageSlider {...props} />
      <IconButton
        icon={CornersOutIcon}
        size={20}
        color="textSecondary"
        label={t('quran.reader.fullScreen')}
        onPress={onFullScreen}
      />
    </View>
  );
  return (
    <>
      {!isLandscape && !isPlayerInUse && sliderRow}
      <View style={[styles.toolbar, !isMushaf && styles.bordered]}>
        <ReaderModeButton />
        {isMushaf ? <PageControls {...props} /> : <VerseControls {...props} />}
        {isLandscape && sliderRow}
        <ListenButton position={props.position} />
      </View>
      {playbackBar}
    </>
  );
}

const useStyles = createStylesHook(({ colors, isRightToLeft }) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 10,
    paddingVertical: 2,
  },
  sliderRow: { flexDirection: 'row', paddingHorizontal: 10 },
  stackedSlider: { marginBottom: -6 },
  inlineSlider: { flex: 1 },
  bordered: { borderTopWidth: BORDER_WIDTH, borderColor: colors.border },
  pageControls: { flexDirection: isRightToLeft ? 'row-reverse' : 'row', alignItems: 'center' },
  jumpButton: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
}));
