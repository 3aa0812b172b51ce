import fc from 'fast-check';
import assert from 'node:assert/strict';
import { it } from 'node:test';

import { JsonScanner } from '../src/backup/json-scanner';

const findVersionText = (text: string) => new JsonScanner(Buffer.from(text)).findMemberText('version');

function isAccepted(parseText: (text: string) => unknown, text: string) {
  try {
    parseText(text);
    return true;
  } catch (error) {
    assert.ok(error instanceof SyntaxError);
    return false;
  }
}

it('finds the top-level member, not a nested one', () => {
  assert.equal(findVersionText('{"version":1,"value":{"version":2}}'), '1');
});

it('accepts the same texts as JSON.parse after a random edit', () => {
  const insertion = fc.constantFrom('', ...'"\\,:[]{}-+.eEu0 1\n\u0000');
  fc.assert(
    fc.property(fc.json(), fc.nat(), fc.nat(2), insertion, (json, offset, deleteCount, insertedText) => {
      const characters = [...`{"value":${json}, "version":1}`];
      characters.splice(offset % (characters.length + 1), deleteCount, insertedText);
      const text = characters.join('');

      assert.equal(isAccepted(findVersionText, text), isAccepted(JSON.parse, text), text);
    }),
    { seed: 1, numRuns: 5000 },
  );
});
