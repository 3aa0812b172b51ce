import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../controls/button';
import { Text } from '../text/text';
import { useTheme } from '../theme';
import { Sheet, type SheetProps } from './sheet';
import { useDeferredAction } from './use-deferred-action';

interface ConfirmSheetProps extends Pick<SheetProps, 'isVisible' | 'title' | 'onClose' | 'children'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
}

/** Asks before an action. Keep it mounted while it is hidden: `onConfirm` runs after the dismissal. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  const { labels } = useTheme();
  const { closeThenRun, runDeferredAction } = useDeferredAction(sheetProps.onClose);
  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={() => closeThenRun(onConfirm)}
      />
      <Button label={cancelLabel ?? labels.cancel} variant="plain" onPress={sheetProps.onClose} />
    </>
  );
  return (
    <Sheet {...sheetProps} onDismissed={runDeferredAction} footer={footer}>
      <Text color="textSecondary" style={styles.message}>
        {message}
      </Text>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({ message: { paddingHorizontal: 4 } });
