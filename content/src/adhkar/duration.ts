import type { Dhikr } from '../types/adhkar';

/** An unhurried pace from memory: Ayat al-Kursi, which has 50 words, in under half a minute. */
const SECONDS_PER_WORD = 0.55;

/** Estimates the time to say `dhikr` `repeatCount` times. Loads no Quran text. */
export function estimateDurationSeconds(dhikr: Dhikr, repeatCount = dhikr.repeatTarget): number {
  const wordCount = dhikr.kind === 'quran' ? dhikr.passage.wordCount : dhikr.text.split(' ').length;
  return wordCount * repeatCount * SECONDS_PER_WORD;
}
