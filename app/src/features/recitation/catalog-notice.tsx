import { useAtomValue, useSetAtom } from 'jotai/react';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import type { ReactNode } from 'react';

import { loadErrorAtom } from '../../state/recitation/playback';
import { isCatalogLoadingAtom, refreshCatalogAtom } from '../../state/recitation/reciters';
import { useLocale } from '../../state/settings/locale';
import { Banner } from '../../ui/feedback/banner';
import { EmptyState } from '../../ui/feedback/empty-state';

/** Explains why a reciter has no recordings, and fetches the catalog again. */
export function CatalogNotice({ fillsScreen = false }: { fillsScreen?: boolean }): ReactNode {
  const { t } = useLocale();
  const error = useAtomValue(loadErrorAtom);
  const isLoading = useAtomValue(isCatalogLoadingAtom);
  const refreshCatalog = useSetAtom(refreshCatalogAtom);
  const content = {
    icon: CloudSlashIcon,
    title: t(`recitation.shortErrors.${error}`),
    message: t(`recitation.catalogErrors.${error}`),
    action: { label: t('common.retry'), onPress: () => void refreshCatalog(), isBusy: isLoading },
  };
  if (fillsScreen) return <EmptyState {...content} />;
  return isLoading ? <Banner message={t('recitation.loading')} /> : <Banner {...content} />;
}
