import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { DotsSixVerticalIcon } from 'phosphor-react-native/src/icons/DotsSixVertical';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import type { ResolvedDhikr } from '../../../domain/adhkar/resolved-dhikr';
import { useLocale } from '../../../state/settings/locale';
import { IconButton } from '../../../ui/controls/icon-button';
import { Icon } from '../../../ui/icons/icon';
import { Card } from '../../../ui/surfaces/card';
import { Text } from '../../../ui/text/text';
import { MIN_TARGET_SIZE } from '../../../ui/tokens/layout';
import { DhikrExcerpt } from '../dhikr-excerpt';
import { formatDhikrName } from '../format-dhikr';

export const ORDER_ROW_HEIGHT = 80;

interface OrderRowProps {
  dhikr: ResolvedDhikr;
  index: number;
  isLast: boolean;
  onMove: (dhikrId: string, toIndex: number) => void;
}

export const OrderRow = memo(function OrderRow({ dhikr, index, isLast, onMove }: OrderRowProps): ReactNode {
  const locale = useLocale();
  const name = formatDhikrName(dhikr, locale);
  return (
    <Card style={styles.row}>
      <Sortable.Handle style={styles.handle}>
        <Icon icon={DotsSixVerticalIcon} weight="bold" color="outline" />
      </Sortable.Handle>
      <View accessible aria-label={name} style={styles.texts}>
        {dhikr.original && (
          <Text
            variant="caption"
            weight="medium"
            color="primary"

            numberOfLines={1}
            style={styles.name}
          >
            {name}
          </Text>
        )}
        <DhikrExcerpt dhikr={dhikr} reservedWidth={3 * MIN_TARGET_SIZE} />
      </View>
      <IconButton
        icon={CaretUpIcon}
        size={18}
        label={locale.t('adhkar.order.moveUp', { name })}
        isDisabled={index === 0}
        onPress={() => onMove(dhikr.id, index - 1)}
      />
      <IconButton
        icon={CaretDownIcon}
        size={18}
        label={locale.t('adhkar.order.moveDown', { name })}
        isDisabled={isLast}
        onPress={() => onMove(dhikr.id, index + 1)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { height: ORDER_ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', padding: 0 },
  handle: {
    width: MIN_TARGET_SIZE,
    height: ORDER_ROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: { flex: 1, paddingTop: 4 },
  name: { paddingBottom: 3 },
});
