import { useAtomValue } from 'jotai/react';

import type { Services } from '../../services/services';
import { createInjectedAtom } from './injected-atom';

export const servicesAtom = createInjectedAtom<Services>('servicesAtom');

/** For calls that change no state, such as a haptic or a toast. Anything else belongs in an action atom. */
export function useServices(): Services {
  return useAtomValue(servicesAtom);
}
