import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/controls/button';
import { ROW_STYLE, RowContent, type RowContentProps } from '../../ui/lists/row-content';
import { Card } from '../../ui/surfaces/card';

interface NoticeCardProps extends RowContentProps {
  acceptLabel: string;
  /** Absent for a notice that can only be acknowledged. */
  declineLabel?: string;
  onAnswer: (isAccepted: boolean) => void;
  children?: ReactNode;
}

/** A notice with an offer that the user can accept or decline. */
export function NoticeCard({
  acceptLabel,
  declineLabel,
  onAnswer,
  children,
  ...contentProps
}: NoticeCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View accessible style={ROW_STYLE}>
        <RowContent {...contentProps} />
      </View>
      {children}
      <View style={styles.actions}>
        {declineLabel !== undefined && (
          <Button
            variant="secondary"
            label={declineLabel}
            onPress={() => onAnswer(false)}
            style={styles.action}
          />
        )}
        <Button label={acceptLabel} onPress={() => onAnswer(true)} style={styles.action} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingTop: 6 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1 },
});
