import { useSetAtom } from 'jotai/react';

import { useRootNavigation } from '../../routes/root-routes';
import type { BackupAction } from '../../state/backup/backup-action';
import { restoreCandidateAtom, type RestoreCandidate } from '../../state/backup/restore';
import { useActionState, type ActionState } from './use-action-state';

export interface ActionRunner extends ActionState {
  /** Runs `action` and opens the confirmation screen for the backup that it loads. */
  reviewBackup: <Parameters extends unknown[]>(
    action: BackupAction<Parameters, RestoreCandidate | null>,
    ...parameters: Parameters
  ) => Promise<void>;
}

/** For a screen of the navigator: `runAction` also resolves to null if the user has left the screen. */
export function useActionRunner(): ActionRunner {
  const navigation = useRootNavigation();
  const actionState = useActionState();
  const setRestoreCandidate = useSetAtom(restoreCandidateAtom);

  const runAction: ActionRunner['runAction'] = async (action, ...parameters) => {
    const result = await actionState.runAction(action, ...parameters);
    return navigation.isFocused() ? result : null;
  };

  const reviewBackup: ActionRunner['reviewBackup'] = async (action, ...parameters) => {
    const result = await runAction(action, ...parameters);
    if (!result?.value) return;
    setRestoreCandidate(result.value);
    navigation.navigate('BackupRestore');
  };

  return { ...actionState, runAction, reviewBackup };
}
