import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';

import { khatmahPlanAtom, khatmahProgressAtom } from '../../state/khatmah/khatmah';
import { useLocale } from '../../state/settings/locale';
import { Screen } from '../../ui/screen/screen';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { PlanCompletion } from './plan-completion';
import { PlanForm } from './plan-form';
import { PlanOverview } from './plan-overview';

export function KhatmahScreen({ reminderSection }: { reminderSection: ReactNode }): ReactNode {
  const { t } = useLocale();
  const plan = useAtomValue(khatmahPlanAtom);
  const progress = useAtomValue(khatmahProgressAtom);
  const isInProgress = progress !== null && !progress.isComplete;
  return (
    <Screen>
      <ScreenHeader title={t('khatmah.title')} />
      {plan === null && <PlanForm reminderSection={reminderSection} />}
      {isInProgress && <PlanOverview progress={progress} reminderSection={reminderSection} />}
      {plan !== null && progress?.isComplete && <PlanCompletion plan={plan} progress={progress} />}
    </Screen>
  );
}
