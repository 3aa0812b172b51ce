import { createCipheriv, createDecipheriv, hkdfSync, randomBytes, type DecipherGCM } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const AUTH_TAG_BYTES = 16;

export interface CipherParameters {
  nonce: Buffer;
  authTag: Buffer;
}

export interface EncryptedDocument extends CipherParameters {
  ciphertext: Buffer;
}

/** Each account has its own key, so a row that is copied to another account does not decrypt. */
export function deriveDocumentKey(authSecret: string, accountId: string): Buffer {
  return Buffer.from(hkdfSync('sha256', authSecret, '', `document:${accountId}`, KEY_BYTES));
}

export function encryptDocument(key: Buffer, document: Buffer): EncryptedDocument {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(ALGORITHM, key, nonce);
  const ciphertext = cipher.update(document);
  // GCM has no padding, so final() only calculates the tag.
  cipher.final();
  return { ciphertext, nonce, authTag: cipher.getAuthTag() };
}

/** Its `final()` throws unless the whole ciphertext is authentic. */
export function createDocumentDecipher(key: Buffer, { nonce, authTag }: CipherParameters): DecipherGCM {
  return createDecipheriv(ALGORITHM, key, nonce, { authTagLength: AUTH_TAG_BYTES }).setAuthTag(authTag);
}
