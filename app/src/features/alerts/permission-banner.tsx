import { useAtomValue, useSetAtom } from 'jotai/react';
import type { ReactNode } from 'react';

import { alertProblemAtom, fixAlertProblemAtom } from '../../state/alerts/alert-status';
import { useLocale } from '../../state/settings/locale';
import { Banner } from '../../ui/feedback/banner';

/** Names the reason that alerts would be missed, with its fix. Renders nothing while there is none. */
export function PermissionBanner(): ReactNode {
  const { t } = useLocale();
  const problem = useAtomValue(alertProblemAtom);
  const fixProblem = useSetAtom(fixAlertProblemAtom);
  if (problem === null) return null;
  return (
    <Banner
      tone={problem === 'requestable' || problem === 'inexactAlarms' ? 'notice' : 'error'}
      title={t(`alerts.problems.${problem}.title`)}
      message={t(`alerts.problems.${problem}.message`)}
      action={{ label: t(`alerts.problems.${problem}.action`), onPress: () => void fixProblem(problem) }}
    />
  );
}
