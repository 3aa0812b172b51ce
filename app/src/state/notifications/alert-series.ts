import { atom } from 'jotai/vanilla';

import { stateModulesAtom } from '../core/state-module';

/** Every alert that is turned on. It changes with the settings, the location and the language, not each minute. */
export const alertSeriesAtom = atom((get) =>
  get(stateModulesAtom).flatMap((module) => (module.alertSeriesAtom ? get(module.alertSeriesAtom) : [])),
);
