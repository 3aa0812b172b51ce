import { useStore } from 'jotai/react';
import { useRef, useState } from 'react';

import type { BackupError } from '../../domain/backup/backup-error';
import type { BackupAction } from '../../state/backup/backup-action';
import { cancelRequestsAtom } from '../../state/backup/backup-requests';

export interface ActionState {
  /** The action in progress, or null. */
  runningAction: object | null;
  /** Of the latest action. */
  error: BackupError | undefined;
  clearError: () => void;
  /** Resolves to null if `action` fails, is already in progress, or is superseded by another one. */
  runAction: <Parameters extends unknown[], Value>(
    action: BackupAction<Parameters, Value>,
    ...parameters: Parameters
  ) => Promise<{ value: Value } | null>;
}

/** Runs the actions of one screen. A new action cancels the requests of the one in progress, and does not wait. */
export function useActionState(): ActionState {
  const store = useStore();
  const currentRun = useRef<{ action: object } | null>(null);
  const [runningAction, setRunningAction] = useState<object | null>(null);
  const [error, setError] = useState<BackupError>();

  const runAction: ActionState['runAction'] = async (action, ...parameters) => {
    if (currentRun.current?.action === action) return null;
    if (currentRun.current) store.set(cancelRequestsAtom);
    const run = { action };
    currentRun.current = run;
    setRunningAction(action);
    setError(undefined);
    const result = await store.set(action, ...parameters);
    if (currentRun.current !== run) return null;

    currentRun.current = null;
    setRunningAction(null);
    if (result.error === undefined) return result;
    if (result.error.code !== 'canceled') setError(result.error);
    return null;
  };

  return { runningAction, error, clearError: () => setError(undefined), runAction };
}
