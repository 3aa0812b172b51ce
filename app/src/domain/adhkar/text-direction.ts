const LETTER = /\p{L}/u;
const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Returns the direction of the first letter of `text`, as rule P2 of the Unicode bidi algorithm does. */
export function getTextDirection(text: string): 'ltr' | 'rtl' {
  const firstLetter = LETTER.exec(text)?.[0];
  return RIGHT_TO_LEFT_CHARACTER.test(firstLetter ?? text) ? 'rtl' : 'ltr';
}

export interface TextBlock {
  text: string;
  direction: 'ltr' | 'rtl';
}

/** Splits `text` before each line whose direction differs. A line without a letter stays in its block. */
export function splitByDirection(text: string): TextBlock[] {
  const blocks: TextBlock[] = [];
  for (const line of text.split('\n')) {
    const lastBlock = blocks.at(-1);
    const direction = getTextDirection(line);
    if (lastBlock && (lastBlock.direction === direction || !LETTER.test(line))) lastBlock.text += `\n${line}`;
    else blocks.push({ text: line, direction });
  }
  return blocks.map((block) => ({ ...block, text: block.text.trim() }));
}
