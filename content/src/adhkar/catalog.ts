import { ADHKAR_CATEGORY_IDS, type AdhkarCategoryId, type Dhikr, type HadithDhikr } from '../types/adhkar';

const CATEGORY_LOADERS: Record<AdhkarCategoryId, () => readonly Dhikr[]> = {
  morning: () => require('../../adhkar/morning.json'),
  evening: () => require('../../adhkar/evening.json'),
  'after-prayer': () => require('../../adhkar/after-prayer.json'),
  sleep: () => require('../../adhkar/sleep.json'),
  waking: () => require('../../adhkar/waking.json'),
  home: () => require('../../adhkar/home.json'),
  food: () => require('../../adhkar/food.json'),
  travel: () => require('../../adhkar/travel.json'),
  'daily-life': () => require('../../adhkar/daily-life.json'),
  ablution: () => require('../../adhkar/ablution.json'),
  adhan: () => require('../../adhkar/adhan.json'),
  mosque: () => require('../../adhkar/mosque.json'),
  'in-prayer': () => require('../../adhkar/in-prayer.json'),
  istikhara: () => require('../../adhkar/istikhara.json'),
  praise: () => require('../../adhkar/praise.json'),
  'quranic-supplications': () => require('../../adhkar/quranic-supplications.json'),
  supplications: () => require('../../adhkar/supplications.json'),
  'ruqyah-quran': () => require('../../adhkar/ruqyah-quran.json'),
  'ruqyah-sunnah': () => require('../../adhkar/ruqyah-sunnah.json'),
  distress: () => require('../../adhkar/distress.json'),
  illness: () => require('../../adhkar/illness.json'),
  funeral: () => require('../../adhkar/funeral.json'),
  weather: () => require('../../adhkar/weather.json'),
  fasting: () => require('../../adhkar/fasting.json'),
  'hajj-umrah': () => require('../../adhkar/hajj-umrah.json'),
};

/** Every other entry ID starts with its category ID. */
const CATEGORY_ID_BY_UNPREFIXED_ID = new Map<string, AdhkarCategoryId>([
  ['after-adhan', 'adhan'],
  ['iftar', 'fasting'],
]);

/** Returns the entries of `categoryId` in reading order. Loads no other category and no Quran text. */
export function listAdhkar(categoryId: AdhkarCategoryId): readonly Dhikr[] {
  return CATEGORY_LOADERS[categoryId]();
}

export function listAllAdhkar(): Dhikr[] {
  return ADHKAR_CATEGORY_IDS.flatMap(listAdhkar);
}

/** Returns the category that the entry ID `id` names. Loads nothing, so the entry may not exist. */
export function findCategoryId(id: string): AdhkarCategoryId | undefined {
  return (
    CATEGORY_ID_BY_UNPREFIXED_ID.get(id) ?? ADHKAR_CATEGORY_IDS.find((prefix) => id.startsWith(`${prefix}-`))
  );
}

/** Loads only the category of `id`. Returns null for an unknown `id`, such as one from a deep link. */
export function findDhikr(id: string): Dhikr | null {
  const categoryId = findCategoryId(id);
  if (categoryId === undefined) return null;
  return listAdhkar(categoryId).find((dhikr) => dhikr.id === id) ?? null;
}

export function getDhikr(id: string): Dhikr {
  const dhikr = findDhikr(id);
  if (dhikr === null) throw new RangeError(`id must identify a catalog entry, received ${id}`);
  return dhikr;
}

export function getHadithDhikr(id: string): HadithDhikr {
  const dhikr = getDhikr(id);
  if (dhikr.kind !== 'hadith') throw new RangeError(`id must identify a hadith entry, received ${id}`);
  return dhikr;
}
