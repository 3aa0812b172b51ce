import { createNameList } from '../calendar-names';
import { DECIMAL_POINT, type LanguageDefinition } from '../language-definition';
import catalog from './catalog.json';

export const definition: LanguageDefinition = {
  isRightToLeft: true,
  readsArabic: false,
  defaultTranslationId: 'ur-jalandhry',
  defaultTafsirId: 'en-mukhtasar',
  westernNumbers: DECIMAL_POINT,
  detailSeparator: '، ',
  weekdayListWidth: 'short',
  timeSeparator: ':',
  calendarNames: {
    weekdays: createNameList('اتوار|پیر|منگل|بدھ|جمعرات|جمعہ|ہفتہ'),
    gregorian: createNameList('جنوری|فروری|مارچ|اپریل|مئی|جون|جولائی|اگست|ستمبر|اکتوبر|نومبر|دسمبر'),
    hijri: createNameList(
      'محرم|صفر|ربیع الاول|ربیع الثانی|جمادی الاولیٰ|جمادی الثانیہ|رجب|شعبان|رمضان|شوال|ذوالقعدہ|ذوالحجہ',
      'محرم|صفر|ربیع اول|ربیع ثانی|جمادی اول|جمادی ثانی|رجب|شعبان|رمضان|شوال|ذیقعد|ذوالحجہ',
    ),
    joinWeekday: (weekday, date) => `${weekday}، ${date}`,
  },
  catalog,
};
