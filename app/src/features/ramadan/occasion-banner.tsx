import { getDhikr } from '@remembrance/content/adhkar/catalog';
import { ARAFAH_ID, LAYLAT_AL_QADR_ID } from '@remembrance/content/adhkar/entry-ids';
import { useAtomValue } from 'jotai/react';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { MoonStarsIcon } from 'phosphor-react-native/src/icons/MoonStars';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CivilDate } from '../../domain/calendar/civil-date';
import type { OccasionNotice } from '../../domain/ramadan/occasion-notice';
import type { Locale } from '../../i18n/locale';
import { useRootNavigation } from '../../routes/root-routes';
import { formatOccasionDayLabel, formatOccasionNote } from '../../state/calendar/format-calendar';
import { todayAtom } from '../../state/prayer/today';
import { useLocale } from '../../state/settings/locale';
import { Touchable } from '../../ui/controls/touchable';
import { Icon, type IconComponent } from '../../ui/icons/icon';
import { ROW_STYLE } from '../../ui/lists/row-content';
import { Text } from '../../ui/text/text';
import { createStylesHook, useTheme } from '../../ui/theme';
import { CARD_PADDING, CARD_RADIUS } from '../../ui/tokens/layout';
import { OCCASION_ICONS } from './occasion-icons';

interface NoticeDescription {
  icon: IconComponent;
  title: string;
  message: string;
  /** The occasion's own supplication, which the banner opens. */
  supplication?: { dhikrId: string; label: string };
}

function describeNotice(notice: OccasionNotice, today: CivilDate, locale: Locale): NoticeDescription {
  const { t, formatDetails } = locale;
  if (notice.kind === 'night') {
    return {
      icon: MoonStarsIcon,
      title: t(notice.hasBegun ? 'occasions.night' : 'occasions.nightBegins', { number: notice.nightNumber }),
      message: t('occasions.lastTenNights'),
      supplication: { dhikrId: LAYLAT_AL_QADR_ID, label: t('occasions.laylatAlQadrSupplication') },
    };
  }
  const dayLabel = formatOccasionDayLabel(notice, today, locale);
  // Eid's note says "No fasting", which must not appear during a fast.
  const isLastFast = notice.name === 'eidAlFitr' && !notice.hasBegun;
  return {
    icon: OCCASION_ICONS[notice.name],
    title: t(`occasions.names.${notice.name}`),
    message: isLastFast ? dayLabel : formatDetails([dayLabel, formatOccasionNote(notice, locale)]),
    supplication:
      notice.name === 'arafah' ? { dhikrId: ARAFAH_ID, label: t('occasions.arafahSupplication') } : undefined,
  };
}

export function OccasionBanner({ notice }: { notice: OccasionNotice }): ReactNode {
  const navigation = useRootNavigation();
  const { hasLargeText } = useTheme();
  const styles = useStyles();
  const { icon, title, message, supplication } = describeNotice(notice, useAtomValue(todayAtom), useLocale());

  const openOccasion = (): void => {
    if (supplication) {
      const { dhikrId } = supplication;
      navigation.navigate('AdhkarCategory', { categoryId: getDhikr(dhikrId).categoryId, dhikrId });
    } else {
      navigation.navigate(notice.kind === 'day' && notice.name === 'ramadanStart' ? 'Ramadan' : 'Calendar');
    }
  };

  return (
    <Touchable
      aria-label={`${title}, ${message}`}
      accessibilityHint={supplication?.label}
      onPress={openOccasion}
      style={styles.banner}
    >
      {!hasLargeText && <Icon icon={icon} size={26} weight="duotone" color="accentText" />}
      <View style={styles.texts}>
        <Text weight="medium">{title}</Text>
        <Text variant="caption" color="accentText">
          {message}
        </Text>
        {supplication && (
          <Text variant="caption" weight="medium" color="primary">
            {supplication.label}
          </Text>
        )}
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
