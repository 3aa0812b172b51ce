import { useAtomValue, useSetAtom } from 'jotai/react';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { isOnlineAtom } from '../../state/core/device';
import {
  editionCatalogAtom,
  editionCatalogStatusAtom,
  refreshEditionCatalogAtom,
  useEditionCatalogRefresh,
} from '../../state/editions/edition-catalog';
import { useLocale } from '../../state/settings/locale';
import { Banner } from '../../ui/feedback/banner';
import { useTheme } from '../../ui/theme';

/** Fetches the server's editions for a list, and shows why the list can be incomplete. */
export function EditionCatalogNotice(): ReactNode {
  useEditionCatalogRefresh();
  const { t } = useLocale();
  const { colors } = useTheme();
  const isOnline = useAtomValue(isOnlineAtom);
  const status = useAtomValue(editionCatalogStatusAtom);
  const isCatalogEmpty = useAtomValue(editionCatalogAtom).length === 0;
  const refreshCatalog = useSetAtom(refreshEditionCatalogAtom);
  if (!isOnline) return <Banner icon={WifiSlashIcon} message={t('editions.offline')} />;
  if (status === 'failed') {
    const action = { label: t('common.retry'), onPress: () => void refreshCatalog() };
    return <Banner message={t('editions.catalogFailed')} action={action} />;
  }
  return (
    status === 'loading' &&
    isCatalogEmpty && <ActivityIndicator aria-label={t('editions.checking')} color={colors.primary} />
  );
}
