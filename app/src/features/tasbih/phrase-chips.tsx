import { useAtomValue, useSetAtom } from 'jotai/react';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { memo, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View, type LayoutChangeEvent, type ScrollViewInstance } from 'react-native';

import { SEQUENCE_IDS } from '../../domain/tasbih/sequence';
import { useRootNavigation } from '../../routes/root-routes';
import { useLocale } from '../../state/settings/locale';
import { selectPhraseAtom, tasbihPhrasesAtom } from '../../state/tasbih/phrases';
import { Chip } from '../../ui/controls/chip';
import { IconButton } from '../../ui/controls/icon-button';
import { useContentWidth } from '../../ui/screen/content-width';
import { createStylesHook, useTheme } from '../../ui/theme';
import { BORDER_WIDTH, SCREEN_MARGIN } from '../../ui/tokens/layout';
import { formatPhraseLabel, formatSequenceLabel } from './format-phrase';

/** The row's margins and its add button. */
const RESERVED_WIDTH = 104;

/** The mean width of a label's character, with its share of the chip's padding. */
const CHARACTER_WIDTH = 9.2;

export const PhraseChips = memo(function PhraseChips({ selectedId }: { selectedId: string }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const styles = useStyles();
  const { textScale, hasLargeText } = useTheme();
  const maxWidth = useContentWidth() - RESERVED_WIDTH;
  const navigation = useRootNavigation();
  const phrases = useAtomValue(tasbihPhrasesAtom);
  const selectPhrase = useSetAtom(selectPhraseAtom);
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const [pressedId, setPressedId] = useState<string | null>(null);
  // A phrase that a link, the form or the list selected can be outside the visible chips.
  const revealedId = selectedId === pressedId ? null : selectedId;
  const revealChip = ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
    scrollViewRef.current?.scrollTo({
      x: layout.x - SCREEN_MARGIN - (maxWidth - layout.width) / 2,
      animated: false,
    });
  const chips = [
    // With large text the counts would wrap the chip, so only the menu's title has them.
    ...SEQUENCE_IDS.map((id) => ({
      id,
      label: hasLargeText ? t(`tasbih.sequenceNames.${id}`) : formatSequenceLabel(id, locale),
    })),
    ...phrases.map((phrase) => ({
      id: phrase.id,
      label: formatPhraseLabel(phrase, maxWidth / (CHARACTER_WIDTH * textScale), t),
    })),
  ];

  return (
    <View style={styles.row}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
        {chips.map(({ id, label }) => (
          // onLayout fires only for a new layout, so the chip to reveal is mounted again.
          <View key={`${id}/${id === revealedId}`} onLayout={id === revealedId ? revealChip : undefined}>
            <Chip
              role="radio"
              label={label}
              isSelected={id === selectedId}
              onPress={() => {
                setPressedId(id);
                selectPhrase(id);
              }}
              style={{ maxWidth }}
            />
          </View>
        ))}
      </ScrollView>
      <IconButton
        icon={PlusIcon}
        size={20}
        label={t('tasbih.addPhrase')}
        onPress={() => navigation.navigate('TasbihPhraseForm')}
        style={styles.addButton}
      />
    </View>
  );
});

const useStyles = createStylesHook(({ colors, isRightToLeft }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingEnd: SCREEN_MARGIN },
  // Scroll offsets under a right-to-left layout differ between platforms, so only the chips are reversed.
  scroller: { direction: 'ltr' },
  chips: {
    flexGrow: 1,
    flexDirection: isRightToLeft ? 'row-reverse' : 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
  },
  addButton: { borderWidth: BORDER_WIDTH, borderColor: colors.border, backgroundColor: colors.surface },
}));
