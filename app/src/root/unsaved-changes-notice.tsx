import { useAtomValue, useSetAtom } from 'jotai/react';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocale } from '../state/settings/locale';
import { hasUnsavedChangesAtom, retrySaveAtom } from '../state/storage/repository';
import { Banner } from '../ui/feedback/banner';
import { GAP } from '../ui/tokens/layout';

/** Shows a banner below `children` for as long as a write to storage keeps failing. */
export function UnsavedChangesNotice({ children }: { children: ReactNode }): ReactNode {
  const { t } = useLocale();
  const hasUnsavedChanges = useAtomValue(hasUnsavedChangesAtom);
  const retrySave = useSetAtom(retrySaveAtom);
  const insets = useSafeAreaInsets();
  const childInsets = useMemo(
    () => (hasUnsavedChanges ? { ...insets, bottom: 0 } : insets),
    [hasUnsavedChanges, insets],
  );
  return (
    <>
      <SafeAreaInsetsContext value={childInsets}>{children}</SafeAreaInsetsContext>
      {hasUnsavedChanges && (
        <View style={{ padding: GAP, paddingBottom: Math.max(insets.bottom, GAP) }}>
          <Banner
            tone="error"
            scaling="limited"
            title={t('common.saveFailedTitle')}
            message={t('common.saveFailedMessage')}
            action={{ label: t('common.save'), onPress: retrySave }}
          />
        </View>
      )}
    </>
  );
}
