import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import * as v from 'valibot';

import type { SessionStore } from '../../services/backup-services';

const SESSION_KEY = 'backupSession';
const SIGNED_OUT_TOKENS_KEY = 'signedOutTokens';

/** The background task can read the item while the phone is locked, and no other phone receives it. */
const KEYCHAIN_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const sessionSchema = v.object({ token: v.string(), email: v.string() });

export const sessionStore: SessionStore = {
  async readSession() {
    const text = await getItemAsync(SESSION_KEY, KEYCHAIN_OPTIONS);
    return text === null ? null : v.parse(sessionSchema, JSON.parse(text));
  },
  writeSession: (session) => setItemAsync(SESSION_KEY, JSON.stringify(session), KEYCHAIN_OPTIONS),
  removeSession: () => deleteItemAsync(SESSION_KEY, KEYCHAIN_OPTIONS),
  async readSignedOutTokens() {
    const text = await getItemAsync(SIGNED_OUT_TOKENS_KEY, KEYCHAIN_OPTIONS);
    return text === null ? [] : v.parse(v.array(v.string()), JSON.parse(text));
  },
  writeSignedOutTokens: (tokens) =>
    setItemAsync(SIGNED_OUT_TOKENS_KEY, JSON.stringify(tokens), KEYCHAIN_OPTIONS),
};
