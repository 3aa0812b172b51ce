import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionTitle } from '../../ui/lists/list-section';
import { Card } from '../../ui/surfaces/card';

/** A titled card around a grid of options. */
export function OptionSection({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <SectionTitle title={title} />
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

export function OptionGroup({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 7 },
  card: { gap: 6, padding: 8 },
  group: { flexDirection: 'row', flexWrap: 'wrap' },
});
