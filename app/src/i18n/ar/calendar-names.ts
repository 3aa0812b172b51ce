import { createNameList, type CalendarNames } from '../calendar-names';

export const arabicCalendarNames: CalendarNames = {
  weekdays: createNameList(
    'الأحد|الاثنين|الثلاثاء|الأربعاء|الخميس|الجمعة|السبت',
    'أحد|اثنين|ثلاثاء|أربعاء|خميس|جمعة|سبت',
  ),
  gregorian: createNameList('يناير|فبراير|مارس|أبريل|مايو|يونيو|يوليو|أغسطس|سبتمبر|أكتوبر|نوفمبر|ديسمبر'),
  hijri: createNameList(
    'محرم|صفر|ربيع الأول|ربيع الآخر|جمادى الأولى|جمادى الآخرة|رجب|شعبان|رمضان|شوال|ذو القعدة|ذو الحجة',
    'محرم|صفر|ربيع أول|ربيع آخر|جمادى أولى|جمادى آخرة|رجب|شعبان|رمضان|شوال|القعدة|الحجة',
  ),
  weekdaySeparator: ' ',
};
