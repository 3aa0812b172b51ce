import { getHadithDhikr } from '@remembrance/content/adhkar/catalog';
import { IFTAR_ID } from '@remembrance/content/adhkar/entry-ids';
import { getHadithMeaning } from '@remembrance/content/adhkar/localized-texts';
import { formatSource } from '@remembrance/content/adhkar/source-names';
import type { ReactNode } from 'react';

import { useRootNavigation } from '../../routes/root-routes';
import { useLocale } from '../../state/settings/locale';
import { Touchable } from '../../ui/controls/touchable';
import { useCardStyle } from '../../ui/surfaces/card';
import { ArabicText } from '../../ui/text/arabic-text';
import { ScriptText } from '../../ui/text/script-text';
import { Text } from '../../ui/text/text';
import { createStylesHook } from '../../ui/theme';

export function IftarCard(): ReactNode {
  const { t, language, readsArabic, formatDetails, formatDigits } = useLocale();
  const navigation = useRootNavigation();
  const dhikr = getHadithDhikr(IFTAR_ID);
  const citations = dhikr.sources.map((source) => formatDigits(formatSource(source, language)));
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('AdhkarCategory', { categoryId: dhikr.categoryId, dhikrId: dhikr.id })
      }
      style={[useCardStyle(), useStyles().card]}
    >
      <Text weight="medium" color="accentText" align="center">
        {t('ramadan.iftarSupplication')}
      </Text>
      <ArabicText align="center" scale={0.92}>
        {dhikr.text}
      </ArabicText>
      {!readsArabic && (
        <ScriptText variant="caption" color="textSecondary" align="center">
          {getHadithMeaning(dhikr, language)}
        </ScriptText>
      )}
      <Text variant="label" color="accentText" align="center">
        {formatDetails(citations)}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({ card: { gap: 6, borderColor: colors.accent } }));
