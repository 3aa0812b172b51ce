import { atom } from 'jotai/vanilla';

import {
  DEFAULT_RECITATION_SETTINGS,
  recitationSettingsSchema,
  type RecitationSettings,
} from '../../domain/recitation/recitation-settings';
import { createStoredAtom } from '../storage/stored-atoms';

export const recitationSettingsAtom = createStoredAtom({
  key: 'recitationSettings',
  version: 1,
  schema: recitationSettingsSchema,
  defaultValue: DEFAULT_RECITATION_SETTINGS,
  isBackedUp: true,
});

export const updateRecitationSettingsAtom = atom(null, (_get, set, changes: Partial<RecitationSettings>) =>
  set(recitationSettingsAtom, (settings) => ({ ...settings, ...changes })),
);
