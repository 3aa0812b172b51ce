import type { ReactNode } from 'react';

import { useLocale } from '../../state/settings/locale';
import { Screen } from '../../ui/screen/screen';
import { TabHeader } from '../../ui/screen/screen-header';

export function QuranTab(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.Quran')} />
    </Screen>
  );
}
