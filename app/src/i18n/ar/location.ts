import type { ArabicCatalog } from '../catalog-types';
import type * as english from '../en/location';

export const location: ArabicCatalog<typeof english.location> = {
  title: 'الموقع',
  change: 'تغيير الموقع: {{city}}',
  search: 'ابحث عن مدينة',
  useGps: 'استخدم موقعي',
  useGpsHint: 'موقعك لا يغادر هاتفك أبدًا',
  locating: 'جارٍ تحديد موقعك…',
  enterCoordinates: 'أدخل الإحداثيات',
  current: 'الموقع الحالي',
  followsGps: 'يتحدّث تلقائيًا مع تنقّلك',
  lastKnownPosition: 'آخر موقع معروف',
  stale: { title: 'هل ما زلت في {{city}}؟', message: 'تعذّر تحديث موقعك.', update: 'تحديث' },
  suggestions: 'مدن في منطقتك الزمنية',
  noResultTitle: 'لم نجد هذه المدينة',
  noResultMessage: 'جرّب كتابة أخرى للاسم أو أقرب مدينة كبيرة.',
  cityTime: 'بتوقيت {{city}} ({{offset}})',
  errors: {
    permissionDenied: 'لم تسمح للتطبيق بمعرفة موقعك. اسمح له من الإعدادات، أو ابحث عن مدينتك.',
    servicesDisabled: 'خدمة الموقع متوقفة في هاتفك. شغّلها وأعد المحاولة، أو ابحث عن مدينتك.',
    timeout: 'طال تحديد موقعك. أعد المحاولة قرب نافذة، أو ابحث عن مدينتك.',
    unavailable: 'تعذّر تحديد موقعك الآن. أعد المحاولة، أو ابحث عن مدينتك.',
  },
  coordinates: {
    title: 'الإحداثيات',
    introduction: 'إن لم تجد مكانك في القائمة، فانسخ الرقمين من أي خريطة.',
    latitude: {
      label: 'خط العرض',
      hint: 'مثل 30.04، والجنوب بالسالب.',
      empty: 'أدخل خط العرض.',
      notANumber: 'اكتب خط العرض رقمًا، مثل 30.04.',
      outOfRange: 'خط العرض بين −90 و90.',
    },
    longitude: {
      label: 'خط الطول',
      hint: 'مثل 31.24، والغرب بالسالب.',
      empty: 'أدخل خط الطول.',
      notANumber: 'اكتب خط الطول رقمًا، مثل 31.24.',
      outOfRange: 'خط الطول بين −180 و180.',
    },
    north: '{{degrees}}° شمالًا',
    south: '{{degrees}}° جنوبًا',
    east: '{{degrees}}° شرقًا',
    west: '{{degrees}}° غربًا',
    near: 'قرب {{city}}',
    timeZoneHint: 'يمكنك تغيير المنطقة الزمنية بعد الحفظ.',
  },
  timeZone: {
    title: 'المنطقة الزمنية',
    search: 'مدينة أو دولة أو فرق توقيت',
    device: 'مثل توقيت الهاتف',
    fixed: 'فرق ثابت بلا توقيت صيفي',
    hint: 'إن اختلفت المواقيت ساعةً بعد تغيير التوقيت في بلدك، فاختر فرقًا ثابتًا.',
    noResultTitle: 'لم نجد منطقة زمنية',
    noResultMessage: 'جرّب اسم بلدك، أو فرق التوقيت مثل +3.',
  },
};

export const travel: ArabicCatalog<typeof english.travel> = {
  savedCities: 'المدن المحفوظة',
  removeCity: 'إزالة {{city}}',
  offerTitle: 'هل تعتمد طريقة الحساب في {{country}}؟',
  clearsOffsets: 'اعتمادها يلغي تعديلاتك بالدقائق.',
  useMethod: 'اعتمدها',
  keepMethod: 'أبقِ طريقتي',
};
