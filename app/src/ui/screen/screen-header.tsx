import { useNavigation } from '@react-navigation/native';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../controls/icon-button';
import { Text } from '../text/text';
import { useTheme } from '../theme';
import { MIN_TARGET_SIZE, ROW_HEIGHT, SCREEN_MARGIN } from '../tokens/layout';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** IconButtons at the end of the header. */
  actions?: ReactNode;
  /** The number of buttons in `actions`, which keeps the title centered. */
  actionCount?: number;
  isOnArtwork?: boolean;
}

/** The header of a pushed screen, with the back button. */
export function ScreenHeader({
  title,
  subtitle,
  actions,
  actionCount = 1,
  isOnArtwork = false,
}: ScreenHeaderProps): ReactNode {
  const navigation = useNavigation();
  const { labels, hasLargeText } = useTheme();
  const sideWidth = { minWidth: MIN_TARGET_SIZE * (hasLargeText ? 1 : actionCount) };
  const color = isOnArtwork ? 'onArtwork' : 'text';
  return (
    <View style={styles.header}>
      <View style={sideWidth}>
        <IconButton
          icon={CaretLeftIcon}
          label={labels.back}
          color={color}
          isDirectional
          onPress={navigation.goBack}
        />
      </View>
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="headline"
          color={color}
          align="center"
          scaling="limited"
          numberOfLines={2}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            variant="caption"
            color={isOnArtwork ? 'onArtworkSecondary' : 'textSecondary'}
            align="center"
            scaling="limited"
            numberOfLines={2}
          >
            {subtitle}
          </Text>
        )}
      </View>
      <View style={[styles.actions, sideWidth]}>{actions}</View>
    </View>
  );
}

/** The large title of a tab's root screen. */
export function TabHeader({ title, actions }: Pick<ScreenHeaderProps, 'title' | 'actions'>): ReactNode {
  return (
    <View style={[styles.header, styles.tabHeader]}>
      <Text role="heading" variant="title" style={styles.titles}>
        {title}
      </Text>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 8,
    paddingEnd: 8,
    paddingVertical: 4,
  },
  tabHeader: { paddingStart: SCREEN_MARGIN, paddingTop: 8 },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
});
