import { useSetAtom } from 'jotai/react';

import { useRootNavigation } from '../../routes/root-routes';
import { fixAlertProblemAtom, type AlertProblem } from '../../state/alerts/alert-status';

export function useFixAlertProblem(): (problem: AlertProblem) => void {
  const navigation = useRootNavigation();
  const fixProblem = useSetAtom(fixAlertProblemAtom);
  return (problem) =>
    problem === 'pausedForTravel' ? navigation.navigate('Location') : void fixProblem(problem);
}
