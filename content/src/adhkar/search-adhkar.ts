import { normalizeSearchText } from '../text/normalize';
import type { Dhikr } from '../types/adhkar';
import { listAllAdhkar } from './catalog';
import { resolveDhikrText } from './resolve-text';

export function createQueryMatcher(query: string): (text: string) => boolean {
  const key = normalizeSearchText(query);
  return (text) => key !== '' && normalizeSearchText(text).includes(key);
}

export function searchAdhkar(query: string): Dhikr[] {
  const matchesQuery = createQueryMatcher(query);
  return listAllAdhkar().filter((dhikr) => {
    const { plainText, meaning, transliteration } = resolveDhikrText(dhikr);
    return [dhikr.title.en, dhikr.title.ar, plainText, meaning, transliteration].some(matchesQuery);
  });
}
