import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '../../../state/settings/locale';
import { ListSection } from '../../../ui/lists/list-section';
import { StarDivider } from '../../../ui/ornaments/star-divider';
import { Screen, ScreenScrollView } from '../../../ui/screen/screen';
import { ScreenHeader } from '../../../ui/screen/screen-header';
import { HighlightCard } from '../../../ui/surfaces/highlight-card';
import { ArabicText } from '../../../ui/text/arabic-text';
import { Text } from '../../../ui/text/text';
import { CategoryRow } from './category-row';

export function RuqyahScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen>
      <ScreenHeader title={t('adhkar.ruqyah')} />
      <ScreenScrollView>
        <HighlightCard style={styles.introduction}>
          <ArabicText color="onArtwork" align="center" scale={1.4} scaling="none">
            {t('adhkar.ruqyahGuide.calligraphy')}
          </ArabicText>
          <StarDivider color="onArtworkAccent" />
          <Text color="onArtworkSecondary" align="center">
            {t('adhkar.ruqyahGuide.introduction')}
          </Text>
        </HighlightCard>
        <ListSection footer={t('adhkar.ruqyahGuide.footer')}>
          <CategoryRow categoryId="ruqyah-quran" subtitle={t('adhkar.ruqyahGuide.quran')} />
          <CategoryRow categoryId="ruqyah-sunnah" subtitle={t('adhkar.ruqyahGuide.sunnah')} />
        </ListSection>
        <ListSection title={t('adhkar.ruqyahGuide.related')}>
          <CategoryRow categoryId="illness" />
          <CategoryRow categoryId="distress" />
        </ListSection>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { gap: 10, paddingBottom: 26 } });
