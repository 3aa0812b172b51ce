import { useAtomValue, useSetAtom } from 'jotai/react';
import { CalendarHeartIcon } from 'phosphor-react-native/src/icons/CalendarHeart';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LinearGradient, Stop } from 'react-native-svg';

import type { BackgroundId } from '../../domain/appearance/appearance';
import { useRootNavigation } from '../../routes/root-routes';
import { assortedCardAtom, stepAssortedCardAtom } from '../../state/cards/assorted-cards';
import { cardSettingsAtom, updateCardSettingsAtom } from '../../state/cards/card-settings';
import { useLocale } from '../../state/settings/locale';
import { BACKGROUND_IMAGES } from '../../ui/backgrounds/background-images';
import { IconButton } from '../../ui/controls/icon-button';
import { Announcement } from '../../ui/feedback/announcement';
import { SvgFill } from '../../ui/ornaments/svg-fill';
import { Screen } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { Sheet } from '../../ui/sheets/sheet';
import { BASE_COLORS } from '../../ui/tokens/colors';
import { AssortedBackdrop, useArtworkWidth } from './assorted-backdrop';
import { AssortedCard } from './assorted-card';
import { AssortedToolbar } from './assorted-toolbar';
import { BackgroundOptions } from './background-options';
import { useCardSwipe } from './use-card-swipe';

/** Darkens the artwork under the status bar and the header. */
function HeaderScrim(): ReactNode {
  const color = BASE_COLORS.dark.background;
  return (
    <View style={styles.headerScrim}>
      <SvgFill
        renderPaint={(paintId) => (
          <LinearGradient id={paintId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.6} stopColor={color} stopOpacity={0.72} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </LinearGradient>
        )}
      />
    </View>
  );
}

export function AssortedCardsScreen(): ReactNode {
  const { t } = useLocale();
  const { navigate } = useRootNavigation();
  const insets = useSafeAreaInsets();
  const artworkWidth = useArtworkWidth();
  const { card, cardNumber, cardCount } = useAtomValue(assortedCardAtom);
  const stepCard = useSetAtom(stepAssortedCardAtom);
  const settings = useAtomValue(cardSettingsAtom);
  const updateSettings = useSetAtom(updateCardSettingsAtom);
  const background = BACKGROUND_IMAGES[settings.backgroundId];
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { swipeHandlers, translateX, opacity } = useCardSwipe(stepCard);
  const position = t('cards.position', { cardNumber, cardCount });

  const selectBackground = (backgroundId: BackgroundId): void => {
    updateSettings({ backgroundId });
    setIsSheetVisible(false);
  };

  const actions = (
    <>
      <IconButton
        icon={CalendarHeartIcon}
        color="onArtwork"
        label={t('cards.dailyAndLiked')}
        onPress={() => navigate('DailyCards', undefined, { pop: true })}
      />
      <IconButton
        icon={ImageIcon}
        color="onArtwork"
        label={t('cards.background')}
        onPress={() => setIsSheetVisible(true)}
      />
    </>
  );

  return (
    <Screen hasArtworkHeader backdrop={<AssortedBackdrop backgroundId={settings.backgroundId} />}>
      <View style={[styles.column, { width: artworkWidth }]}>
        <View style={{ paddingTop: insets.top }}>
          <HeaderScrim />
          <ScreenHeader
            isOnArtwork
            title={t('cards.title')}
            subtitle={position}
            actions={actions}
            actionCount={2}
          />
        </View>
        <View style={styles.swipeArea} {...swipeHandlers}>
          <Animated.View style={[styles.card, { opacity, transform: [{ translateX }] }]}>
            <AssortedCard key={cardNumber} card={card} panelColor={background.baseColor} />
          </Animated.View>
        </View>
        <Announcement message={position} isAlert={false} />
        <AssortedToolbar card={card} onStep={stepCard} />
      </View>
      <Sheet
        isVisible={isSheetVisible}
        title={t('cards.background')}
        onClose={() => setIsSheetVisible(false)}
      >
        <View role="radiogroup" aria-label={t('cards.background')} style={styles.options}>
          <BackgroundOptions
            variant="portrait"
            selectedId={settings.backgroundId}
            onSelect={selectBackground}
            optionStyle={styles.option}
          />
        </View>
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: 'center' },
  headerScrim: { position: 'absolute', top: 0, bottom: -50, width: '100%', pointerEvents: 'none' },
  swipeArea: { flex: 1, overflow: 'hidden' },
  card: { flex: 1 },
  options: { flexDirection: 'row', flexWrap: 'wrap' },
  option: { width: '25%', aspectRatio: 0.64 },
});
