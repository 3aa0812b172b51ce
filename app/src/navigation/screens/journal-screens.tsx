import type { ReactNode } from 'react';

import { PermissionBanner } from '../../features/alerts/permission-banner';
import { FastPlanScreen } from '../../features/journal/fast-plan-screen';
import { JournalScreen } from '../../features/journal/journal-screen';
import { JournalSettingsScreen } from '../../features/journal/journal-settings-screen';
import { OwedFastsScreen } from '../../features/journal/owed-fasts-screen';
import { OwedPrayersScreen } from '../../features/journal/owed-prayers-screen';
import { LocationGate } from '../../features/location/location-gate';
import type { JournalRoutes } from '../../routes/journal-routes';
import { useLocale } from '../../state/settings/locale';
import { ScreenHeader } from '../../ui/screen/screen-header';
import type { ScreenDefinitions } from '../screen-definitions';

function FastPlanRoute(): ReactNode {
  const { t } = useLocale();
  return (
    <LocationGate header={<ScreenHeader title={t('journal.fasts.plan')} />}>
      {() => <FastPlanScreen permissionBanner={<PermissionBanner />} />}
    </LocationGate>
  );
}

export const JOURNAL_SCREENS: ScreenDefinitions<JournalRoutes> = {
  Journal: { getComponent: () => JournalScreen, link: 'journal' },
  JournalFasts: { getComponent: () => FastPlanRoute, link: 'journal/fasts' },
  JournalOwedFasts: { getComponent: () => OwedFastsScreen, link: 'journal/make-up/fasts' },
  JournalOwedPrayers: { getComponent: () => OwedPrayersScreen, link: 'journal/make-up/prayers' },
  JournalSettings: { getComponent: () => JournalSettingsScreen, link: 'journal/settings' },
};
