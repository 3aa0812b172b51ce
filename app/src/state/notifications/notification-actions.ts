import { atom } from 'jotai/vanilla';

import { stateModulesAtom } from '../core/state-module';

export const notificationActionsAtom = atom((get) =>
  get(stateModulesAtom).flatMap((module) => module.notificationActions ?? []),
);

/** The buttons of the actions that are offered now. */
export const actionButtonsAtom = atom((get) =>
  get(notificationActionsAtom).flatMap(({ id, titleAtom }) => {
    const title = get(titleAtom);
    return title === null ? [] : [{ id, title }];
  }),
);
