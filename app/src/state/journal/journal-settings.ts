import { atom } from 'jotai/vanilla';

import { OPTIONAL_PRAYERS } from '../../domain/journal/journal-day';
import {
  DEFAULT_JOURNAL_SETTINGS,
  journalSettingsSchema,
  type JournalSettings,
} from '../../domain/journal/journal-settings';
import { createStoredAtom } from '../storage/stored-atoms';

export const journalSettingsAtom = createStoredAtom({
  key: 'journalSettings',
  version: 1,
  schema: journalSettingsSchema,
  defaultValue: DEFAULT_JOURNAL_SETTINGS,
  isBackedUp: true,
  prefersEditedValue: false,
  merge: (local, remote) => ({ ...local, hasLogged: local.hasLogged || remote.hasLogged }),
});

export const isJournalEnabledAtom = atom((get) => get(journalSettingsAtom).isEnabled);

export const hasLoggedAtom = atom((get) => get(journalSettingsAtom).hasLogged);

/** The optional rows that are turned on, in display order. */
export const optionalPrayersAtom = atom((get) =>
  OPTIONAL_PRAYERS.filter((prayer) => get(journalSettingsAtom).optionalPrayers.includes(prayer)),
);

export const updateJournalSettingsAtom = atom(null, (_get, set, changes: Partial<JournalSettings>) =>
  set(journalSettingsAtom, (settings) => ({ ...settings, ...changes })),
);
