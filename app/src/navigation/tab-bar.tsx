import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { DotsThreeCircleIcon } from 'phosphor-react-native/src/icons/DotsThreeCircle';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { MosqueIcon } from 'phosphor-react-native/src/icons/Mosque';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { TabRoutes } from '../routes/root-routes';
import { useLocale } from '../state/settings/locale';
import { Touchable } from '../ui/controls/touchable';
import { BeadsIcon } from '../ui/icons/beads-icon';
import { Icon, type IconComponent } from '../ui/icons/icon';
import { Text } from '../ui/text/text';
import { createStylesHook } from '../ui/theme';
import { BORDER_WIDTH } from '../ui/tokens/layout';

const TAB_ICONS: Record<keyof TabRoutes, IconComponent> = {
  Home: HouseIcon,
  Adhkar: BeadsIcon,
  Quran: BookOpenIcon,
  Prayer: MosqueIcon,
  More: DotsThreeCircleIcon,
};

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  name: keyof TabRoutes;
  routeKey: string;
  isSelected: boolean;
}

const TabButton = memo(function TabButton({
  name,
  routeKey,
  isSelected,
  navigation,
}: TabButtonProps): ReactNode {
  const { t } = useLocale();
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'textSecondary';
  const selectTab = (): void => {
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    navigation.navigate(name);
  };
  return (
    <Touchable role="tab" aria-selected={isSelected} onPress={selectTab} style={styles.tab}>
      <Icon icon={TAB_ICONS[name]} size={25} color={color} weight={isSelected ? 'fill' : 'regular'} />
      <Text
        variant="label"
        color={color}
        weight={isSelected ? 'medium' : 'regular'}
        align="center"
        scaling="limited"
      >
        {t(`common.tabs.${name}`)}
      </Text>
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 4) }]}>
      {state.routes.map(({ key, name }, index) => (
        <TabButton
          key={key}
          name={name as keyof TabRoutes}
          routeKey={key}
          isSelected={index === state.index}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, minHeight: 50, alignItems: 'center', paddingTop: 7, gap: 1 },
}));
