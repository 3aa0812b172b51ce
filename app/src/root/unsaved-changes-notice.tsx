import { useAtomValue, useSetAtom } from 'jotai/react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../state/settings/locale';
import { hasUnsavedChangesAtom, retrySaveAtom } from '../state/storage/repository';
import { Banner } from '../ui/feedback/banner';
import { BottomDock } from '../ui/screen/bottom-dock';
import { CONTENT_COLUMN_STYLE } from '../ui/screen/content-width';
import { GAP } from '../ui/tokens/layout';

/** Shows a banner below `children` for as long as a write to storage keeps failing. */
export function UnsavedChangesNotice({ children }: { children: ReactNode }): ReactNode {
  const { t } = useLocale();
  const hasUnsavedChanges = useAtomValue(hasUnsavedChangesAtom);
  const retrySave = useSetAtom(retrySaveAtom);
  const banner = hasUnsavedChanges ? (
    <View style={[CONTENT_COLUMN_STYLE, { padding: GAP }]}>
      <Banner
        tone="error"
        scaling="limited"
        title={t('common.saveFailedTitle')}
        message={t('common.saveFailedMessage')}
        action={{ label: t('common.save'), onPress: retrySave }}
      />
    </View>
  ) : null;
  return <BottomDock content={banner}>{children}</BottomDock>;
}
