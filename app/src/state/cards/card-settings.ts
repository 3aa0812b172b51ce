import { atom } from 'jotai/vanilla';

import {
  cardSettingsSchema,
  DEFAULT_CARD_SETTINGS,
  type CardSettings,
} from '../../domain/cards/card-settings';
import { createStoredAtom } from '../storage/stored-atoms';

export const cardSettingsAtom = createStoredAtom({
  key: 'cardSettings',
  version: 1,
  schema: cardSettingsSchema,
  defaultValue: DEFAULT_CARD_SETTINGS,
  isBackedUp: true,
});

export const updateCardSettingsAtom = atom(null, (_get, set, changes: Partial<CardSettings>) =>
  set(cardSettingsAtom, (settings) => ({ ...settings, ...changes })),
);
