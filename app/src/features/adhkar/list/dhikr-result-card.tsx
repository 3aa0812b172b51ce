import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ResolvedDhikr } from '../../../domain/adhkar/resolved-dhikr';
import { useRootNavigation } from '../../../routes/root-routes';
import { describeDhikr } from '../../../state/adhkar/dhikr-descriptions';
import { readerSettingsAtom } from '../../../state/adhkar/reader-settings';
import { findTitle } from '../../../state/adhkar/resolved-adhkar';
import { usePassageTranslation } from '../../../state/editions/passage-editions';
import { useLocale } from '../../../state/settings/locale';
import { Touchable } from '../../../ui/controls/touchable';
import { useCardStyle } from '../../../ui/surfaces/card';
import { ScriptText } from '../../../ui/text/script-text';
import { Text } from '../../../ui/text/text';
import { CARD_PADDING, SCREEN_MARGIN } from '../../../ui/tokens/layout';
import { DhikrExcerpt } from '../dhikr-excerpt';

/** A longer meaning is left out, because a cut can reverse it: "there is no god…". */
const MAX_MEANING_LENGTH = 200;

/** A search result, which opens the reader at `dhikr`. */
export function DhikrResultCard({ dhikr, onOpen }: { dhikr: ResolvedDhikr; onOpen: () => void }): ReactNode {
  const locale = useLocale();
  const navigation = useRootNavigation();
  const cardStyle = useCardStyle();
  const { showsTranslation } = useAtomValue(readerSettingsAtom);
  const {
    id,
    categoryId,
    title: categoryTitle,
    meaning,
    meaningLanguage,
  } = describeDhikr(dhikr, locale, usePassageTranslation(showsTranslation));
  const title = findTitle(dhikr, locale.language);
  const openReader = (): void => {
    navigation.navigate('AdhkarCategory', { categoryId, dhikrId: id });
    onOpen();
  };
  return (
    <Touchable onPress={openReader} style={[cardStyle, styles.card]}>
      <View>
        {title !== null && (
          <Text weight="medium" color="primary">
            {title}
          </Text>
        )}
        <Text variant="caption" color="textSecondary">
          {categoryTitle}
        </Text>
      </View>
      <DhikrExcerpt dhikr={dhikr} reservedWidth={2 * CARD_PADDING} numberOfLines={2} />
      {showsTranslation && meaning !== null && meaning.length <= MAX_MEANING_LENGTH && (
        <ScriptText language={meaningLanguage} variant="caption" color="textSecondary">
          {meaning}
        </ScriptText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, marginHorizontal: SCREEN_MARGIN, marginTop: 10, paddingVertical: 12 },
});
