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
