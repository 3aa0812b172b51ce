import { getMaxTextLength, parseDhikrInput, type DhikrInput } from './dhikr-form';

function parseInput(changes: Partial<DhikrInput>, initialText = '') {
  return parseDhikrInput(
    { text: 'Text', repeatTarget: '1', color: null, note: '', ...changes },
    getMaxTextLength(initialText),
  );
}

it.each([
  ['٣٣', 33],
  ['۱۰۰', 100],
  [' 7 ', 7],
  ['1,000', 1000],
  ['9999', 9999],
])('reads the target "%s" as %i', (repeatTarget, expected) => {
  expect(parseInput({ repeatTarget }).fields?.repeatTarget).toBe(expected);
});

it.each(['', '0', '-3', '2.5', '10000', 'ten', '1e3'])('rejects the target "%s"', (repeatTarget) => {
  expect(parseInput({ repeatTarget }).invalidField).toBe('repeatTarget');
});

it.each(['', ' \n ', '\u200f\u200b'])('rejects the invisible text %j', (text) => {
  expect(parseInput({ text }).invalidField).toBe('text');
});

it('accepts a text of 2,000 code points', () => {
  expect(parseInput({ text: '𞸀'.repeat(2000) }).invalidField).toBeUndefined();
});

it('rejects a text of 2,001 characters', () => {
  expect(parseInput({ text: 'ب'.repeat(2001) }).invalidField).toBe('text');
});

it('accepts an addition to a text that was already longer than 2,000 characters', () => {
  expect(parseInput({ text: 'ب'.repeat(3100) }, 'ب'.repeat(3000)).invalidField).toBeUndefined();
});

it('rejects a note of 501 characters', () => {
  expect(parseInput({ note: 'n'.repeat(501) }).invalidField).toBe('note');
});

it('trims the text and the note', () => {
  expect(parseInput({ text: ' a\nb\n', note: ' c ' }).fields).toMatchObject({ text: 'a\nb', note: 'c' });
});
