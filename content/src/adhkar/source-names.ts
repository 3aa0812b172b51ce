import { localizeText } from '../text/localize-text';
import type { CollectionId, DhikrSource, Grade, GraderId } from '../types/adhkar';
import type { Language, LocalizedText } from '../types/language';

export const COLLECTION_NAMES: Record<CollectionId, LocalizedText> = {
  bukhari: { en: 'Bukhari', ar: 'البخاري' },
  muslim: { en: 'Muslim', ar: 'مسلم' },
  abudawud: { en: 'Abu Dawud', ar: 'أبو داود' },
  tirmidhi: { en: 'Tirmidhi', ar: 'الترمذي' },
  nasai: { en: 'Nasa’i', ar: 'النسائي' },
  ibnmajah: { en: 'Ibn Majah', ar: 'ابن ماجه' },
  'hisn-al-muslim': { en: 'Hisn al-Muslim', ar: 'حصن المسلم' },
};

export const GRADE_NAMES: Record<Grade, LocalizedText> = {
  sahih: { en: 'Sahih', ar: 'صحيح' },
  'hasan-sahih': { en: 'Hasan sahih', ar: 'حسن صحيح' },
  hasan: { en: 'Hasan', ar: 'حسن' },
  'sahih-isnad': { en: 'Sahih chain', ar: 'صحيح الإسناد' },
  'hasan-isnad': { en: 'Hasan chain', ar: 'حسن الإسناد' },
  'sahih-li-ghayrih': { en: 'Sahih by corroboration', ar: 'صحيح لغيره' },
  'hasan-li-ghayrih': { en: 'Hasan by corroboration', ar: 'حسن لغيره' },
  daif: { en: 'Weak', ar: 'ضعيف' },
  'daif-isnad': { en: 'Weak chain', ar: 'ضعيف الإسناد' },
  mawdu: { en: 'Fabricated', ar: 'موضوع' },
};

export const GRADER_NAMES: Record<GraderId, LocalizedText> = {
  bukhari: { en: 'al-Bukhari', ar: 'البخاري' },
  muslim: { en: 'Muslim', ar: 'مسلم' },
  albani: { en: 'al-Albani', ar: 'الألباني' },
  arnaut: { en: 'Shu‘ayb al-Arna’ut', ar: 'شعيب الأرناؤوط' },
  'abdul-hamid': { en: 'Muhyi al-Din ‘Abd al-Hamid', ar: 'محيي الدين عبد الحميد' },
  'abdul-baqi': { en: 'Fu’ad ‘Abd al-Baqi', ar: 'محمد فؤاد عبد الباقي' },
  'abu-ghuddah': { en: 'Abu Ghuddah', ar: 'عبد الفتاح أبو غدة' },
  bashar: { en: 'Bashshar ‘Awwad Ma‘ruf', ar: 'بشار عواد معروف' },
  shakir: { en: 'Ahmad Shakir', ar: 'أحمد شاكر' },
  zubair: { en: 'Zubair ‘Ali Za’i', ar: 'زبير علي زئي' },
  hakim: { en: 'al-Hakim', ar: 'الحاكم' },
  'ibn-hibban': { en: 'Ibn Hibban', ar: 'ابن حبان' },
  'ibn-hajar': { en: 'Ibn Hajar', ar: 'ابن حجر' },
  qahtani: { en: 'al-Qahtani (Hisn al-Muslim)', ar: 'القحطاني (حصن المسلم)' },
};

/** Returns the collection and number of `source` with ASCII digits, such as "Abu Dawud 5088". */
export function formatSource(source: DhikrSource, language: Language): string {
  const collectionName = localizeText(COLLECTION_NAMES[source.collection], language);
  return source.collection === 'hisn-al-muslim' ? collectionName : `${collectionName} ${source.number}`;
}
