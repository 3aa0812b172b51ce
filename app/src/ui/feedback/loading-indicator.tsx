import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '../theme';

/** A placeholder for content that is being read. `label` is for screen readers. */
export function LoadingIndicator({ label }: { label: string }): ReactNode {
  const { colors } = useTheme();
  return <ActivityIndicator accessible aria-label={label} color={colors.primary} style={styles.indicator} />;
}

const styles = StyleSheet.create({ indicator: { padding: 32 } });
