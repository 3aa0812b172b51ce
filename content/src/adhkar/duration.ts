import type { Dhikr } from '../types/adhkar';

/** An unhurried pace from memory: Ayat al-Kursi, which has 50 words, in under half a minute. */
const SECONDS_PER_WORD = 0.55;

/** Estimates the time to say `text` once. */
export function estimateTextSeconds(text: string): number {
  return text.split(/\s+/).length * SECONDS_PER_WORD;
}

/** Estimates the time to say `dhikr` `repeatCount` times. Loads no Quran text. */
export function estimateDurationSeconds(dhikr: Dhikr, repeatCount = dhikr.repeatTarget): number {
  const seconds =
    dhikr.kind === 'quran' ? dhikr.passage.wordCount * SECONDS_PER_WORD : estimateTextSeconds(dhikr.text);
  return seconds * repeatCount;
}
