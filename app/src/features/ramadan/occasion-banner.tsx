import { useAtomValue } from 'jotai/react';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { MoonStarsIcon } from 'phosphor-react-native/src/icons/MoonStars';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CivilDate } from '../../domain/calendar/civil-date';
import type { OccasionNotice } from '../../domain/ramadan/occasion-notice';
import type { Locale } from '../../i18n/locale';
import { useRootNavigation } from '../../routes/root-routes';
import { todayAtom } from '../../state/prayer/today';
import { useLocale } from '../../state/settings/locale';
import { Touchable } from '../../ui/controls/touchable';
import { Icon, type IconComponent } from '../../ui/icons/icon';
import { ROW_STYLE } from '../../ui/lists/row-content';
import { Text } from '../../ui/text/text';
import { createStylesHook, useTheme } from '../../ui/theme';
import { CARD_PADDING, CARD_RADIUS } from '../../ui/tokens/layout';
import { OCCASION_ICONS } from './occasion-icons';

function describeNotice(
  notice: OccasionNotice,
  today: CivilDate,
  { t, formatDetails }: Locale,
): { icon: IconComponent; title: string; message: string } {
  if (notice.kind === 'night') {
    return {
      icon: MoonStarsIcon,
      title: t(notice.hasBegun ? 'occasions.night' : 'occasions.nightBegins', { number: notice.nightNumber }),
      message: t('occasions.lastTenNights'),
    };
  }
  const dayLabel = t(notice.date > today ? 'calendar.tomorrow' : 'calendar.today');
  return {
    icon: OCCASION_ICONS[notice.name],
    title: t(`occasions.names.${notice.name}`),
    message: formatDetails([dayLabel, t(`occasions.notes.${notice.name}`)]),
  };
}

export function OccasionBanner({ notice }: { notice: OccasionNotice }): ReactNode {
  const navigation = useRootNavigation();
  const { hasLargeText } = useTheme();
  const styles = useStyles();
  const { icon, title, message } = describeNotice(notice, useAtomValue(todayAtom), useLocale());
  return (
    <Touchable
      aria-label={`${title}, ${message}`}
      onPress={() => navigation.navigate('Ramadan')}
      style={styles.banner}
    >
      {!hasLargeText && <Icon icon={icon} size={26} weight="duotone" color="accentText" />}
      <View style={styles.texts}>
        <Text weight="medium">{title}</Text>
        <Text variant="caption" color="accentText">
          {message}
        </Text>
      </View>
      <Icon icon={CaretRightIcon} size={16} color="accentText" isDirectional />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  banner: {
    ...ROW_STYLE,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.accentContainer,
  },
  texts: { flex: 1 },
}));
