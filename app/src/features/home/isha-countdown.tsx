import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../state/settings/locale';
import { Text } from '../../ui/text/text';
import { createStylesHook, useTheme } from '../../ui/theme';
import { CONTROL_RADIUS } from '../../ui/tokens/layout';

/** The second countdown of an evening on which the headline is iftar or the end of suhoor. */
export function IshaCountdown({ title, totalMinutes }: { title: string; totalMinutes: number }): ReactNode {
  const { t, formatDigits } = useLocale();
  const { hasLargeText } = useTheme();
  const hours = Math.floor(totalMinutes / 60);
  const parts = [
    title,
    ...(hours > 0 ? [`${formatDigits(hours)}\u00a0${t('calendar.hourUnit')}`] : []),
    `${formatDigits(totalMinutes % 60)}\u00a0${t('calendar.minuteUnit')}`,
  ];
  return (
    <View style={useStyles().badge}>
      <Text variant={hasLargeText ? 'label' : 'body'} weight="medium" color="artworkPanel">
        {parts.join(' ')}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  badge: {
    alignSelf: 'flex-start',
    marginTop: 6,
    paddingHorizontal: 12,
    paddingVertical: 3,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.onArtworkAccent,
  },
}));
