import { createNameList } from '../calendar-names';
import { DECIMAL_POINT, type LanguageDefinition } from '../language-definition';
import { arabicCatalog } from './catalog';

export const definition: LanguageDefinition = {
  isRightToLeft: true,
  readsArabic: true,
  defaultTranslationId: 'en-sahih',
  defaultTafsirId: 'ar-muyassar',
  westernNumbers: DECIMAL_POINT,
  nativeNumbers: { digits: '٠١٢٣٤٥٦٧٨٩', locale: 'ar_EG', groupSeparator: '٬', decimalSeparator: '٫' },
  westernNumberCountries: ['DZ', 'EH', 'LY', 'MA', 'MR', 'TN'],
  // A middle dot beside Arabic-Indic digits reads as a zero.
  detailSeparator: '، ',
  // The short names lack the definite article.
  weekdayListWidth: 'long',
  timeSeparator: ':',
  calendarNames: {
    weekdays: createNameList(
      'الأحد|الاثنين|الثلاثاء|الأربعاء|الخميس|الجمعة|السبت',
      'أحد|اثنين|ثلاثاء|أربعاء|خميس|جمعة|سبت',
    ),
    gregorian: createNameList('يناير|فبراير|مارس|أبريل|مايو|يونيو|يوليو|أغسطس|سبتمبر|أكتوبر|نوفمبر|ديسمبر'),
    hijri: createNameList(
      'محرم|صفر|ربيع الأول|ربيع الآخر|جمادى الأولى|جمادى الآخرة|رجب|شعبان|رمضان|شوال|ذو القعدة|ذو الحجة',
      'محرم|صفر|ربيع 1|ربيع 2|جمادى 1|جمادى 2|رجب|شعبان|رمضان|شوال|القعدة|الحجة',
    ),
    joinWeekday: (weekday, date) => `${weekday} ${date}`,
  },
  catalog: arabicCatalog,
};
