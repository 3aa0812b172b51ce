import fc from 'fast-check';

/** So few letters make many keys that share a prefix or are one error apart. */
const LETTERS = ['a', 'b', 'c'];

export const words = fc.string({ unit: fc.constantFrom(...LETTERS), minLength: 1, maxLength: 6 });

export const sortedKeys = fc.array(words, { minLength: 20, maxLength: 60 }).map((keys) => keys.sort());

/** Returns `word` with each deletion, transposition, substitution, and insertion before a letter. */
export function listSingleEdits(word: string): string[] {
  return [...word].flatMap((letter, index) => {
    const head = word.slice(0, index);
    const tail = word.slice(index + 1);
    return [
      head + tail,
      head + tail.charAt(0) + letter + tail.slice(1),
      ...LETTERS.flatMap((other) => [head + other + tail, head + other + letter + tail]),
    ];
  });
}
