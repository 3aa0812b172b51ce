import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';

import { alertProblemAtom } from '../../state/alerts/alert-status';
import { useLocale } from '../../state/settings/locale';
import { Banner } from '../../ui/feedback/banner';
import { useFixAlertProblem } from './use-fix-alert-problem';

/** Names the reason that alerts would be missed, with its fix. Renders nothing while there is none. */
export function PermissionBanner(): ReactNode {
  const { t } = useLocale();
  const problem = useAtomValue(alertProblemAtom);
  const fixProblem = useFixAlertProblem();
  if (problem === null) return null;
  return (
    <Banner
      tone={problem === 'requestable' || problem === 'inexactAlarms' ? 'notice' : 'error'}
      title={t(`alerts.problems.${problem}.title`)}
      message={t(`alerts.problems.${problem}.message`)}
      action={{ label: t(`alerts.problems.${problem}.action`), onPress: () => fixProblem(problem) }}
    />
  );
}
