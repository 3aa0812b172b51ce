import { useAtom } from 'jotai/react';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ResourceAtom } from '../../state/core/resource-atom';
import { useLocale } from '../../state/settings/locale';
import { EmptyState } from '../../ui/feedback/empty-state';
import { useTheme } from '../../ui/theme';

interface CityDataGateProps<Value> {
  resourceAtom: ResourceAtom<Value>;
  children: (value: Value) => ReactNode;
}

/** Loads the city data of `resourceAtom` for `children`, and shows its progress or failure. */
export function CityDataGate<Value>({ resourceAtom, children }: CityDataGateProps<Value>): ReactNode {
  const { t } = useLocale();
  const { colors } = useTheme();
  const [resource, reloadResource] = useAtom(resourceAtom);
  if (resource.status === 'loaded') return children(resource.value);
  if (resource.status === 'loading') {
    return (
      <ActivityIndicator aria-label={t('location.loading')} color={colors.primary} style={styles.progress} />
    );
  }
  return (
    <EmptyState
      isCompact
      icon={WarningCircleIcon}
      title={t('location.loadFailed')}
      secondaryAction={{ label: t('common.retry'), onPress: () => reloadResource() }}
    />
  );
}

const styles = StyleSheet.create({ progress: { padding: 32 } });
