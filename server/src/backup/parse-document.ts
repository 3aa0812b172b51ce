import { MAX_BACKUP_DEPTH, versionedDocumentSchema } from '@remembrance/api/backup';
import assert from 'node:assert';
import { isUtf8 } from 'node:buffer';
import { hash } from 'node:crypto';
import * as v from 'valibot';

import { ApiError } from '../http/api-error';
import { JsonScanner } from './json-scanner';

export function parseDocument(document: Buffer): { schemaVersion: number; etag: string } {
  try {
    assert(isUtf8(document));
    const versionText = new JsonScanner(document).findMemberText('schemaVersion');
    const { schemaVersion } = v.parse(versionedDocumentSchema, { schemaVersion: Number(versionText) });
    return { schemaVersion, etag: `"${hash('sha256', document)}"` };
  } catch (cause) {
    const message = `The body must be a UTF-8 JSON object of at most ${MAX_BACKUP_DEPTH} levels with an integer schemaVersion`;
    throw new ApiError('invalidRequest', message, { cause });
  }
}
