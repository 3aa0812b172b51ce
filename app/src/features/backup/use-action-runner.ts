import { useStore } from 'jotai/react';
import { useRef, useState } from 'react';

import type { BackupError } from '../../domain/backup/backup-error';
import { useRootNavigation } from '../../routes/root-routes';
import type { BackupAction } from '../../state/backup/backup-action';
import { restoreCandidateAtom, type RestoreCandidate } from '../../state/backup/restore';

export interface ActionRunner {
  /** The action in progress, or null. */
  runningAction: object | null;
  /** Of the latest action. */
  error: BackupError | undefined;
  clearError: () => void;
  /** Resolves to null if `action` fails, another one is in progress, or the user has left the screen. */
  runAction: <Parameters extends unknown[], Value>(
    action: BackupAction<Parameters, Value>,
    ...parameters: Parameters
  ) => Promise<{ value: Value } | null>;
  /** Runs `action` and opens the confirmation screen for the backup that it loads. */
  reviewBackup: <Parameters extends unknown[]>(
    action: BackupAction<Parameters, RestoreCandidate | null>,
    ...parameters: Parameters
  ) => Promise<void>;
}

/** Runs the actions of one screen, one at a time. */
export function useActionRunner(): ActionRunner {
  const store = useStore();
  const navigation = useRootNavigation();
  const isRunning = useRef(false);
  const [runningAction, setRunningAction] = useState<object | null>(null);
  const [error, setError] = useState<BackupError>();

  const runAction: ActionRunner['runAction'] = async (action, ...parameters) => {
    if (isRunning.current) return null;
    isRunning.current = true;
    setRunningAction(action);
    setError(undefined);
    const result = await store.set(action, ...parameters);
    isRunning.current = false;
    setRunningAction(null);
    setError(result.error);
    return result.error === undefined && navigation.isFocused() ? result : null;
  };

  const reviewBackup: ActionRunner['reviewBackup'] = async (action, ...parameters) => {
    const result = await runAction(action, ...parameters);
    if (!result?.value) return;
    store.set(restoreCandidateAtom, result.value);
    navigation.navigate('BackupRestore');
  };

  return { runningAction, error, clearError: () => setError(undefined), runAction, reviewBackup };
}
