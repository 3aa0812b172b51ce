export const SYNONYM_EDITION_ID = 'en-sahih';

/**
 * Terms that people search for, with the words that this translation has in their place. All are normalized.
 * One spelling of a term is enough for those with the same `toNameKey`.
 */
const SYNONYMS: Record<string, string> = {
  // Prophets, people, angels and places
  musa: 'moses',
  isa: 'jesus',
  ibrahim: 'abraham',
  nuh: 'noah',
  'yusuf yousef': 'joseph',
  'yaqub yakup': 'jacob',
  ishaq: 'isaac',
  ismail: 'ishmael',
  'dawud daud davut': 'david',
  'sulaiman suleman': 'solomon',
  harun: 'aaron',
  'yunus younes': 'jonah fish',
  'ayyub eyup': 'job',
  zakariya: 'zechariah',
  yahya: 'john',
  lut: 'lot',
  'ilyas elijah': 'elias',
  alyasa: 'elisha',
  'idris enoch': 'idrees',
  saleh: 'salih',
  'shuaib jethro': 'shuayb',
  uzair: 'ezra',
  'mohammed mohamed': 'muhammad',
  maryam: 'mary',
  'masih christ': 'messiah',
  'firaun firon': 'pharaoh',
  jalut: 'goliath',
  talut: 'saul',
  korah: 'qarun',
  'khidr khizar': 'khidhr',
  dhulqarnayn: 'qarnayn',
  yajuj: 'gog',
  majuj: 'magog',
  'bilqis saba': 'sheba',
  'jibril jibrail': 'gabriel',
  mikail: 'michael',
  iblis: 'iblees',
  'shaytan setan devil': 'satan',
  malaika: 'angels',
  'nabi anbiya': 'prophet prophets',
  'rasul rasulullah': 'messenger',
  sahaba: 'muhajireen ansar',
  yahud: 'jews',
  nasara: 'christians',
  'mecca makkah': 'makkah bakkah',
  medina: 'madinah yathrib',
  kaaba: 'kabah',
  'jerusalem quds': 'aqsa',
  'masjid mosque': 'masjid mosque mosques',
  // Worship
  'salah salat namaz solat': 'prayer prayers',
  zakat: 'zakah',
  sadaqah: 'charity charities',
  'sawm siyam roza': 'fast fasting',
  ramadan: 'ramadhan',
  'hajj pilgrimage': 'hajj pilgrimage',
  'wudu ablution ghusl': 'wash washed',
  tayammum: 'wipe',
  'sujud sajdah': 'prostrate prostration',
  ruku: 'bow bowing',
  dua: 'supplication invocation supplicant',
  dhikr: 'remembrance',
  tasbih: 'exalt exalts',
  'istighfar maghfirah': 'forgiveness',
  'tawbah toba': 'repent repentance',
  'friday jummah': 'jumuah',
  'qurban qurbani udhiyah': 'sacrifice sacrificial',
  hijrah: 'emigrated emigrates',
  jihad: 'strive strove striving',
  // Belief and character
  koran: 'quran',
  'injil bible': 'gospel',
  tawrat: 'torah',
  zabur: 'psalms',
  iman: 'faith',
  mumin: 'believer believers',
  'kafir kuffar kufr': 'disbeliever disbelievers disbelief',
  'munafiq nifaq': 'hypocrites hypocrisy',
  'shirk mushrik': 'associate association polytheists',
  'taqwa piety': 'righteous righteousness',
  tawakkul: 'rely relies',
  'sabr patience': 'patience patient',
  'shukr gratitude thankful thanks': 'grateful gratitude',
  'rahmah rahmat': 'mercy',
  hidayah: 'guidance',
  hikmah: 'wisdom',
  ilm: 'knowledge',
  adl: 'justice',
  'zulm oppression': 'injustice oppression',
  'rizq sustenance': 'provision',
  barakah: 'blessings blessed',
  shifa: 'healing cure cures',
  sakinah: 'tranquillity',
  fitnah: 'trial',
  'hasad jealousy': 'envy envier',
  'sihr sorcery': 'magic',
  'ghibah backbiting gossip': 'backbite',
  'shahid martyr': 'martyrs martyred',
  // The hereafter
  'jannah jannat': 'paradise',
  jahannam: 'hell hellfire',
  'akhirah afterlife': 'hereafter',
  'qiyamah qiyamat': 'resurrection',
  dunya: 'worldly',
  mawt: 'death',
  'ruh nafs': 'soul',
  arsh: 'throne',
  // Law
  halal: 'lawful',
  haram: 'forbidden unlawful prohibited',
  'riba usury interest': 'interest usury',
  'khamr alcohol wine': 'wine intoxicants',
  maysir: 'gambling',
  'pork pig': 'swine',
  'zina adultery fornication': 'adultery fornicator intercourse',
  'nikah marriage': 'marry marriage',
  talaq: 'divorce',
  'mahr dowry': 'bridal',
  'hijab veil khimar jilbab headscarf': 'headcovers partition outer',
  mirath: 'inheritance',
  yatim: 'orphan orphans',
};

const ENTRIES = Object.entries(SYNONYMS).map(([terms, words]) => ({
  terms: terms.split(' '),
  words: words.split(' '),
}));

/** Returns the terms that stand for any of `normalizedWords`. */
export function listTerms(normalizedWords: string[]): string[] {
  const wordSet = new Set(normalizedWords);
  return ENTRIES.filter(({ words }) => words.some((word) => wordSet.has(word))).flatMap(({ terms }) => terms);
}

const WORDS_BY_TERM = new Map(ENTRIES.flatMap(({ terms, words }) => terms.map((term) => [term, words])));

/** Returns the words that `term` stands for. */
export function listSynonyms(term: string): string[] {
  return WORDS_BY_TERM.get(term) ?? [];
}
