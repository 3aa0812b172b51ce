import { atom } from 'jotai/vanilla';

import { appearanceSchema, DEFAULT_APPEARANCE, type Appearance } from '../../domain/appearance/appearance';
import { createStoredAtom } from '../storage/stored-atoms';

export const appearanceAtom = createStoredAtom({
  key: 'appearance',
  version: 1,
  schema: appearanceSchema,
  defaultValue: DEFAULT_APPEARANCE,
  isBackedUp: true,
});

export const updateAppearanceAtom = atom(null, (_get, set, changes: Partial<Appearance>) =>
  set(appearanceAtom, (appearance) => ({ ...appearance, ...changes })),
);
