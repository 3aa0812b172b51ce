import type { ArabicCatalog } from '../catalog-types';
import type * as english from '../en/editions';

export const editions: ArabicCatalog<typeof english.editions> = {
  translations: 'ترجمات المعاني',
  chooseTranslations: 'اللغة والمترجم',
  hint: 'يمكن اختيار ترجمة واحدة، أو ترجمتين لعرضهما معًا.',
  bundled: 'مضمّنة في التطبيق',
  downloadable: 'المزيد للتنزيل',
  checking: 'جارٍ البحث عن المزيد للتنزيل',
  offline: 'لا يوجد اتصال. يبدأ التنزيل عند عودته.',
  catalogFailed: 'تعذّر تحديث قائمة التنزيلات.',
  downloadFailed: 'تعذّر التنزيل',
  deleteMessage: 'سيوفّر ذلك {{size}}، ويمكن التنزيل مجددًا.',
  unreadable: 'تعذّر فتح «{{name}}».',
  withheld: '{{name}}: في نسختنا خلل عند هذه الآية، فلم نعرضها.',
  changeTafsir: 'تغيير التفسير',
  chooseTafsir: 'اختيار التفسير',
  getTafsir: 'تنزيل التفسير بلغتك',
  showVerse: 'عرض الآية كاملة',
  showTranslation: 'عرض الترجمة',
  hideVerse: 'طيّ الآية',
};
