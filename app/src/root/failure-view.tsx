import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '../ui/feedback/empty-state';
import { ScreenScrollView } from '../ui/screen/screen';
import { useTheme } from '../ui/theme';

interface FailureViewProps {
  title: string;
  message: string;
  retryLabel: string;
  onRetry: () => void;
}

/** A full-screen error that works outside the navigator. */
export function FailureView({ title, message, retryLabel, onRetry }: FailureViewProps): ReactNode {
  const { colors } = useTheme();
  return (
    <SafeAreaView style={{ flex: 1, backgroundColor: colors.background }}>
      <ScreenScrollView>
        <EmptyState
          icon={WarningCircleIcon}
          title={title}
          message={message}
          action={{ label: retryLabel, onPress: onRetry }}
        />
      </ScreenScrollView>
    </SafeAreaView>
  );
}
