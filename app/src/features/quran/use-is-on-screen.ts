import { useIsFocused } from '@react-navigation/native';
import { useAtomValue } from 'jotai/react';

import { isForegroundAtom } from '../../state/core/device';

/** The recitation also moves the reader while another screen covers it or the app is in the background. */
export function useIsOnScreen(): boolean {
  const isForeground = useAtomValue(isForegroundAtom);
  return useIsFocused() && isForeground;
}
