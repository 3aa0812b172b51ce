import { atom } from 'jotai/vanilla';

import { DEFAULT_JOURNAL_SETTINGS, journalSettingsSchema } from '../../domain/journal/journal-settings';
import { createStoredAtom } from '../storage/stored-atoms';

export const journalSettingsAtom = createStoredAtom({
  key: 'journalSettings',
  version: 1,
  schema: journalSettingsSchema,
  defaultValue: DEFAULT_JOURNAL_SETTINGS,
  isBackedUp: true,
  merge: (local, remote) => ({ ...local, hasLogged: local.hasLogged || remote.hasLogged }),
});

export const isJournalEnabledAtom = atom((get) => get(journalSettingsAtom).isEnabled);
