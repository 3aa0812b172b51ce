import type { EditionPublisher } from '../types/edition';

export const TANZIL: EditionPublisher = {
  name: { en: 'Tanzil Project', ar: 'مشروع تنزيل' },
  licence: { en: 'Non-commercial use', ar: 'للاستخدام غير التجاري' },
  url: 'https://tanzil.net/trans/',
};

export const KEMENAG: EditionPublisher = {
  name: { en: 'Indonesian Ministry of Religious Affairs', ar: 'وزارة الشؤون الدينية الإندونيسية' },
  licence: { en: 'ISC (quran-pack)', ar: 'ISC (quran-pack)' },
  url: 'https://quran.kemenag.go.id',
};

export const TAFSIR_CENTER: EditionPublisher = {
  name: { en: 'Tafsir Center for Quranic Studies', ar: 'مركز تفسير للدراسات القرآنية' },
  licence: { en: 'CC BY 4.0', ar: 'CC BY 4.0' },
  url: 'https://tafsir.net',
};
