import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '../feedback/empty-state';
import { useTheme } from '../theme';
import { CONTENT_COLUMN_STYLE } from './content-width';
import { ScreenScrollView } from './screen';

interface FailureViewProps {
  title: string;
  message: string;
  retryLabel: string;
  onRetry: () => void;
  children?: ReactNode;
}

/** A full-screen error that works outside the navigator. */
export function FailureView({ title, message, retryLabel, onRetry, children }: FailureViewProps): ReactNode {
  const { colors } = useTheme();
  return (
    <SafeAreaView style={{ flex: 1, backgroundColor: colors.background }}>
      <ScreenScrollView contentContainerStyle={CONTENT_COLUMN_STYLE}>
        <EmptyState
          icon={WarningCircleIcon}
          title={title}
          message={message}
          action={{ label: retryLabel, onPress: onRetry }}
        />
        {children}
      </ScreenScrollView>
    </SafeAreaView>
  );
}
