import { useAtomValue, useSetAtom } from 'jotai/react';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import type { ReactNode } from 'react';

import { countDays, type KhatmahPlan } from '../../domain/khatmah/khatmah-plan';
import { deleteKhatmahAtom, khatmahPlanAtom, khatmahProgressAtom } from '../../state/khatmah/khatmah';
import { useLocale } from '../../state/settings/locale';
import { EmptyState } from '../../ui/feedback/empty-state';
import { Screen, ScreenScrollView } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { PlanForm } from './plan-form';
import { PlanOverview } from './plan-overview';
import { ReminderSection } from './reminder-section';

function PlanCompletion({ plan }: { plan: KhatmahPlan }): ReactNode {
  const { t } = useLocale();
  const deleteKhatmah = useSetAtom(deleteKhatmahAtom);
  return (
    <ScreenScrollView>
      <EmptyState
        icon={SealCheckIcon}
        title={t('khatmah.completeTitle')}
        message={t('khatmah.completeMessage', { count: countDays(plan.startDate, plan.progressDate) })}
        action={{ label: t('khatmah.startAgain'), onPress: deleteKhatmah }}
      />
    </ScreenScrollView>
  );
}

export function KhatmahScreen({ permissionBanner }: { permissionBanner: ReactNode }): ReactNode {
  const { t, formatDate } = useLocale();
  const plan = useAtomValue(khatmahPlanAtom);
  const progress = useAtomValue(khatmahProgressAtom);
  const isInProgress = progress !== null && !progress.isComplete;
  const reminderSection = <ReminderSection permissionBanner={permissionBanner} />;
  return (
    <Screen>
      <ScreenHeader
        title={t('khatmah.title')}
        subtitle={isInProgress ? t('khatmah.endDate', { date: formatDate(progress.endDate) }) : undefined}
      />
      {plan === null && <PlanForm reminderSection={reminderSection} />}
      {isInProgress && <PlanOverview progress={progress} reminderSection={reminderSection} />}
      {plan !== null && !isInProgress && <PlanCompletion plan={plan} />}
    </Screen>
  );
}
