import { normalizeSearchText } from '@remembrance/content/text/normalize';

import { PRAYER_TIME_NAMES, type PrayerTimeName } from '../prayer/prayer-times';

/** Matches a word of normalized text that starts with one of `prefixes`, with or without the Arabic article. */
function createPrefixPattern(prefixes: string): RegExp {
  return new RegExp(`(^| )(ال)?(${prefixes})`);
}

const IMSAK_WORDS = 'imsa[kq]|s[ae]he?a?ri|s[aou]+h[ou]+r|امساك|سحور|سحري|সাহরি|সেহরি';
const SUNSET_WORDS = 'sunset|coucher|sonnenunter|غروب|সুরযাসত';
const IFTAR_WORDS = 'iftar|افطار|ইফতার';
const ADHAN_WORDS = 'a[dt]ha+n|[ae]d?za+n|اذان|আযান|আজান';
const ADHAN_PATTERN = createPrefixPattern(ADHAN_WORDS);

const NAME_PATTERNS: Record<PrayerTimeName, RegExp> = {
  fajr: createPrefixPattern(
    `fad?ja?r|fadschr|s[ou]+bu?h|shubuh|sabah|zora|dawn|فجر|صبح|фаджр|ফজর|${IMSAK_WORDS}`,
  ),
  sunrise: createPrefixPattern(
    'sun ?rise|[sc][hy][ou]+r[ou]+[kq]|lever|gunes|terbit|sonnenauf|lindja|شروق|طلوع|восход|সুরযে',
  ),
  dhuhr: createPrefixPattern('(dh|dz|th|[dz])[ou]+h[aeou]?r|ogle|podne|dreka|ظهر|зухр|[যজ][^ ]{1,2}হর'),
  asr: createPrefixPattern('a+s+h?a?r|ikind|عصر|аср|আ[সছ]র'),
  maghrib: createPrefixPattern(`magh?r[ie]b|aksh?am|مغرب|магриб|মাগরিব|${IFTAR_WORDS}|${SUNSET_WORDS}`),
  isha: createPrefixPattern('[ie](sh|ch|sy|sch|sj)a|yatsi|jaci|عشا|иша|[এই]শা'),
};

const LABEL_PATTERNS = {
  /** A time that the app does not import. */
  other: createPrefixPattern(
    'd?jo?um+o?u?a|khutba|tara[wv]|zawa+l|ishra+[qk]|dh?[ou]+ha( |$)|midnight|tahajj?ud|qiyam|qibla|kible|جمعه|تراويح|زوال|نصف|ضحي|اشراق',
  ),
  iqamah: createPrefixPattern('[ie][qk]+[ao]+m|jama+[ht]?( |$)|congreg|اقامه|جماع|জামা|ইকাম'),
  imsak: createPrefixPattern(IMSAK_WORDS),
  sunset: createPrefixPattern(SUNSET_WORDS),
  /** In Turkish and Balkan tables, the time at which the morning prayer is held, some time after dawn. */
  sabah: createPrefixPattern('sabah'),
  start: createPrefixPattern(`start|begin|debut|${ADHAN_WORDS}`),
  iftar: createPrefixPattern(IFTAR_WORDS),
};

export type HeaderLabel = keyof typeof LABEL_PATTERNS;

export interface HeaderHints {
  /** Undefined if the header names no prayer, or several. */
  name?: PrayerTimeName;
  label?: HeaderLabel;
  isAdhan: boolean;
}

export function readHeaderHints(header: string): HeaderHints {
  const text = normalizeSearchText(header.replace(/([a-z])([A-Z])/g, '$1 $2'));
  const names = PRAYER_TIME_NAMES.filter((name) => NAME_PATTERNS[name].test(text));
  const labels = Object.keys(LABEL_PATTERNS) as HeaderLabel[];
  return {
    name: names.length === 1 ? names[0] : undefined,
    // "Dhuhr / Jumu‘ah" and "Isha and tarawih" are the prayer's own columns.
    label: labels.find(
      (label) => LABEL_PATTERNS[label].test(text) && (label !== 'other' || names.length === 0),
    ),
    isAdhan: ADHAN_PATTERN.test(text),
  };
}
