import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { DotsSixVerticalIcon } from 'phosphor-react-native/src/icons/DotsSixVertical';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import type { ResolvedDhikr } from '../../../domain/adhkar/resolved-dhikr';
import { useLocale } from '../../../state/settings/locale';
import { IconButton } from '../../../ui/controls/icon-button';
import { Icon } from '../../../ui/icons/icon';
import { Card } from '../../../ui/surfaces/card';
import { Text } from '../../../ui/text/text';
import { createStylesHook, useTheme } from '../../../ui/theme';
import { GAP, MIN_TARGET_SIZE } from '../../../ui/tokens/layout';
import { DhikrExcerpt } from '../dhikr-excerpt';
import { formatDhikrName } from '../format-dhikr';

const HANDLE_HEIGHT = 72;

interface OrderRowProps {
  dhikr: ResolvedDhikr;
  index: number;
  isLast: boolean;
  onMove: (dhikrId: string, toIndex: number) => void;
}

export const OrderRow = memo(function OrderRow({ dhikr, index, isLast, onMove }: OrderRowProps): ReactNode {
  const locale = useLocale();
  const { hasLargeText } = useTheme();
  const styles = useStyles();
  const name = formatDhikrName(dhikr, locale);
  return (
    <Card style={styles.row}>
      <Sortable.Handle style={styles.handle}>
        <Icon icon={DotsSixVerticalIcon} weight="bold" color="outline" />
      </Sortable.Handle>
      <View style={styles.content}>
        <View accessible aria-label={name} style={styles.texts}>
          {dhikr.original && (
            <Text variant="caption" weight="medium" color="primary">
              {name}
            </Text>
          )}
          {(dhikr.original === null || !hasLargeText) && (
            <DhikrExcerpt
              dhikr={dhikr}
              reservedWidth={hasLargeText ? MIN_TARGET_SIZE + GAP : 3 * MIN_TARGET_SIZE}
              numberOfLines={dhikr.original ? 1 : 2}
            />
          )}
        </View>
        <View style={styles.arrows}>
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
        </View>
      </View>
    </Card>
  );
});

const useStyles = createStylesHook(({ hasLargeText }) => ({
  row: { flexDirection: 'row', alignItems: 'center', padding: 0 },
  handle: { width: MIN_TARGET_SIZE, height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  content: hasLargeText ? { flex: 1 } : { flex: 1, flexDirection: 'row', alignItems: 'center' },
  texts: hasLargeText
    ? { paddingTop: 10, paddingEnd: GAP }
    : { flexGrow: 1, width: 0, gap: 3, paddingVertical: 8 },
  arrows: { flexDirection: 'row', justifyContent: 'flex-end' },
}));
