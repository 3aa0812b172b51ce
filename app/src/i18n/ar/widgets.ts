import type { ArabicCatalog } from '../catalog-types';
import type * as english from '../en/widgets';

export const widgets: ArabicCatalog<typeof english.widgets> = {
  title: 'أدوات الشاشة',
  names: {
    NextPrayerWidget: 'الصلاة القادمة',
    PrayerTimesWidget: 'مواقيت اليوم',
    RemembranceWidget: 'ذكر ودعاء',
  },
  descriptions: {
    NextPrayerWidget: 'موعد الصلاة القادمة، والسحور والإفطار في رمضان.',
    PrayerTimesWidget: 'مواقيت الصلوات الخمس والشروق.',
    RemembranceWidget: 'ذكر قصير يتجدد كل ست ساعات.',
  },
  choose: 'الأداة',
  prompts: {
    setUp: 'يلزم فتح التطبيق لإعداده',
    chooseLocation: 'يلزم اختيار مدينتك بالتطبيق',
    refresh: 'لمسة للتحديث',
  },
  prayerOnWeekday: '{{prayer}} يوم {{weekday}} {{time}}',
  add: 'إضافة الأداة',
  addFailed: 'يمكن إضافتها بخطوات هذه الصفحة',
  howToAdd: 'طريقة إضافة الأداة',
  steps: {
    ios: {
      open: 'الضغط مطوّلًا على مساحة فارغة في الشاشة الرئيسية.',
      browse: 'اختيار «تحرير» ثم «إضافة أداة»، أو علامة + في الأجهزة الأقدم.',
      choose: 'البحث عن «{{appName}}» وإضافة «{{widgetName}}».',
    },
    android: {
      open: 'الضغط مطوّلًا على مساحة فارغة في الشاشة الرئيسية.',
      browse: 'اختيار «التطبيقات المصغّرة» أو «الأدوات».',
      choose: 'البحث عن «{{appName}}» وسحب «{{widgetName}}» إلى الشاشة.',
    },
  },
  countdown: {
    section: 'شاشة القفل',
    title: 'عدّ تنازلي مباشر',
    hint: 'إلى الصلاة القادمة، أو إلى الإفطار في رمضان',
    note: 'ينتقل إلى الصلاة التالية عند كل فتح للتطبيق، ويدوم ثماني ساعات على الأكثر.',
    refusedTitle: 'تعذّر بدء العدّ التنازلي',
    refusedMessage: 'يلزم تفعيل «الأنشطة المباشرة» لهذا التطبيق في إعدادات الهاتف.',
  },
  notes: {
    ios: 'يمكنك وضع «الصلاة القادمة» في شاشة القفل أيضًا، دائرةً أو بطاقةً أو سطرًا. يلزم فتح التطبيق مرة كل أسبوعين على الأقل لتبقى الأدوات محدَّثة.',
    android: 'تتجدد الأدوات كل نصف ساعة تقريبًا. يلزم فتح التطبيق مرة كل أسبوعين على الأقل لتبقى محدَّثة.',
  },
};
