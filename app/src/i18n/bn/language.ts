import { createNameList } from '../calendar-names';
import { DECIMAL_POINT, type LanguageDefinition } from '../language-definition';
import catalog from './catalog.json';

export const definition: LanguageDefinition = {
  isRightToLeft: false,
  readsArabic: false,
  defaultTranslationId: 'bn-muhiuddin',
  defaultTafsirId: 'en-mukhtasar',
  westernNumbers: DECIMAL_POINT,
  nativeNumbers: { ...DECIMAL_POINT, digits: '০১২৩৪৫৬৭৮৯', locale: 'bn_BD' },
  detailSeparator: ' · ',
  weekdayListWidth: 'short',
  timeSeparator: ':',
  calendarNames: {
    weekdays: createNameList(
      'রবিবার|সোমবার|মঙ্গলবার|বুধবার|বৃহস্পতিবার|শুক্রবার|শনিবার',
      'রবি|সোম|মঙ্গল|বুধ|বৃহঃ|শুক্র|শনি',
    ),
    gregorian: createNameList(
      'জানুয়ারি|ফেব্রুয়ারি|মার্চ|এপ্রিল|মে|জুন|জুলাই|আগস্ট|সেপ্টেম্বর|অক্টোবর|নভেম্বর|ডিসেম্বর',
      'জানু|ফেব্রু|মার্চ|এপ্রি|মে|জুন|জুলা|আগ|সেপ্টে|অক্টো|নভে|ডিসে',
    ),
    hijri: createNameList(
      'মুহাররম|সফর|রবিউল আউয়াল|রবিউস সানি|জমাদিউল আউয়াল|জমাদিউস সানি|রজব|শাবান|রমজান|শাওয়াল|জিলকদ|জিলহজ',
      'মুহা.|সফর|রবি. আউ.|রবি. সানি|জমা. আউ.|জমা. সানি|রজব|শাবান|রমজান|শাওয়াল|জিলকদ|জিলহজ',
    ),
    joinWeekday: (weekday, date) => `${weekday}, ${date}`,
  },
  catalog,
};
