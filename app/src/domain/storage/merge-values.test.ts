import { mergeValues } from './merge-values';

it.each([
  ['takes a remote edit', 'base', 'remote', 'remote'],
  ['keeps a local edit', 'local', 'base', 'local'],
  ['takes a remote deletion', 'base', undefined, undefined],
  ['keeps a local deletion', undefined, 'base', undefined],
  ['prefers a remote edit to a local deletion', undefined, 'remote', 'remote'],
  ['prefers a local edit to a remote deletion', 'local', undefined, 'local'],
  ['resolves two edits', 'local', 'remote', 'local+remote'],
])('%s', (_title, local, remote, expectedValue) => {
  expect(mergeValues(local, remote, 'base', (first, second) => `${first}+${second}`)).toBe(expectedValue);
});

it('does not take another order of fields for an edit', () => {
  expect(mergeValues({ second: 2, first: 1 }, undefined, { first: 1, second: 2 })).toBeUndefined();
});
