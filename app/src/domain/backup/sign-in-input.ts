import { normalizeDigits } from '@remembrance/content/text/normalize';

/** Removes the spaces and directional marks that keyboards and copied Arabic text add to an address. */
export function normalizeEmailInput(text: string): string {
  return normalizeDigits(text.normalize('NFKC'))
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase();
}

/** Returns the first `codeLength` digits of `text`, in ASCII. */
export function normalizeCodeInput(text: string, codeLength: number): string {
  return normalizeDigits(text.normalize('NFKC')).replace(/\D/g, '').slice(0, codeLength);
}

/** Returns the code after its field changes to `text`. A whole code that is pasted replaces `previousCode`. */
export function applyCodeInput(previousCode: string, text: string, codeLength: number): string {
  const appendedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : '';
  const appendedCode = normalizeCodeInput(appendedText, codeLength);
  return appendedCode.length === codeLength ? appendedCode : normalizeCodeInput(text, codeLength);
}
