import { useAtomValue } from 'jotai/react';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';

import { useRootNavigation } from '../../routes/root-routes';
import { featuredCardAtom } from '../../state/cards/daily-cards';
import { useLocale } from '../../state/settings/locale';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icons/icon';
import { Text } from '../../ui/text/text';
import { createStylesHook } from '../../ui/theme';
import { BORDER_WIDTH, MIN_TARGET_SIZE } from '../../ui/tokens/layout';
import { CardItem } from './card-item';

export function DailyCardSection(): ReactNode {
  const { t } = useLocale();
  const { navigate } = useRootNavigation();
  const styles = useStyles();
  const card = useAtomValue(featuredCardAtom);
  const link = (
    <Touchable onPress={() => navigate('DailyCards')} style={styles.link}>
      <Text variant="caption" weight="medium" color="primary">
        {t('cards.moreToday')}
      </Text>
      <Icon icon={CaretRightIcon} size={14} color="primary" isDirectional />
    </Touchable>
  );
  return <CardItem card={card} title={t(`cards.dailyKinds.${card.kind}`)} footer={link} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  link: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderTopWidth: BORDER_WIDTH,
    borderColor: colors.border,
  },
}));
