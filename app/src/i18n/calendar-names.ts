import type { Language } from '../domain/settings/display-settings';

interface NameList {
  long: string[];
  short: string[];
}

interface CalendarNames {
  weekdays: NameList;
  gregorian: NameList;
  hijri: NameList;
  weekdaySeparator: string;
}

function createNameList(longNames: string, shortNames = longNames): NameList {
  return { long: longNames.split('|'), short: shortNames.split('|') };
}

export const CALENDAR_NAMES: Record<Language, CalendarNames> = {
  en: {
    weekdays: createNameList(
      'Sunday|Monday|Tuesday|Wednesday|Thursday|Friday|Saturday',
      'Sun|Mon|Tue|Wed|Thu|Fri|Sat',
    ),
    gregorian: createNameList(
      'January|February|March|April|May|June|July|August|September|October|November|December',
      'Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec',
    ),
    hijri: createNameList(
      'Muharram|Safar|Rabi‘ al-Awwal|Rabi‘ al-Akhir|Jumada al-Ula|Jumada al-Akhirah|Rajab|Sha‘ban|Ramadan|Shawwal|Dhul-Qa‘dah|Dhul-Hijjah',
      'Muh|Saf|Rab I|Rab II|Jum I|Jum II|Raj|Sha|Ram|Shaw|Qa‘d|Hijj',
    ),
    weekdaySeparator: ', ',
  },
  ar: {
    weekdays: createNameList(
      'الأحد|الاثنين|الثلاثاء|الأربعاء|الخميس|الجمعة|السبت',
      'أحد|اثنين|ثلاثاء|أربعاء|خميس|جمعة|سبت',
    ),
    gregorian: createNameList('يناير|فبراير|مارس|أبريل|مايو|يونيو|يوليو|أغسطس|سبتمبر|أكتوبر|نوفمبر|ديسمبر'),
    hijri: createNameList(
      'محرم|صفر|ربيع الأول|ربيع الآخر|جمادى الأولى|جمادى الآخرة|رجب|شعبان|رمضان|شوال|ذو القعدة|ذو الحجة',
      'محرم|صفر|ربيع|ربيع|جمادى|جمادى|رجب|شعبان|رمضان|شوال|القعدة|الحجة',
    ),
    weekdaySeparator: ' ',
  },
};
