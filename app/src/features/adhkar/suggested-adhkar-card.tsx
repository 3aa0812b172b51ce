import { getCategoryTitle } from '@remembrance/content/adhkar/localized-texts';
import { useAtomValue } from 'jotai/react';
import { ArrowRightIcon } from 'phosphor-react-native/src/icons/ArrowRight';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRootNavigation } from '../../routes/root-routes';
import { getProgressAtom } from '../../state/adhkar/progress';
import { getRemainingMinutesAtom } from '../../state/adhkar/remaining-time';
import { suggestedCategoryIdAtom } from '../../state/adhkar/suggestion';
import { useLocale } from '../../state/settings/locale';
import { Touchable } from '../../ui/controls/touchable';
import { ProgressRing } from '../../ui/feedback/progress-ring';
import { CATEGORY_ICONS } from '../../ui/icons/category-icons';
import { Icon } from '../../ui/icons/icon';
import { HighlightCard } from '../../ui/surfaces/highlight-card';
import { Text } from '../../ui/text/text';
import { useTheme } from '../../ui/theme';

/** Links from Home to the category for this time of day. */
export function SuggestedAdhkarCard(): ReactNode {
  const { t, formatDetails, language } = useLocale();
  const { hasLargeText } = useTheme();
  const navigation = useRootNavigation();
  const categoryId = useAtomValue(suggestedCategoryIdAtom);
  const { doneCount, totalCount, fraction, isComplete } = useAtomValue(getProgressAtom(categoryId));
  const minutes = useAtomValue(getRemainingMinutesAtom(categoryId));
  return (
    <Touchable onPress={() => navigation.navigate('AdhkarCategory', { categoryId })}>
      <HighlightCard style={styles.card}>
        <ProgressRing progress={fraction} size={46} color="onArtworkAccent" trackColor="artworkOverlay">
          <Icon icon={isComplete ? CheckIcon : CATEGORY_ICONS[categoryId]} color="onArtwork" />
        </ProgressRing>
        <View style={styles.texts}>
          <Text variant="headline" color="onArtwork">
            {getCategoryTitle(categoryId, language)}
          </Text>
          <Text variant="caption" color="onArtworkSecondary">
            {isComplete
              ? t('adhkar.progress.complete')
              : formatDetails([
                  t('adhkar.progress.remaining', { remaining: totalCount - doneCount }),
                  t('adhkar.progress.duration', { minutes }),
                ])}
          </Text>
        </View>
        {!hasLargeText && <Icon icon={ArrowRightIcon} size={20} color="onArtwork" isDirectional />}
      </HighlightCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 14 },
  texts: { flex: 1 },
});
