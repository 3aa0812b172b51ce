import type { ArabicCatalog } from '../catalog-types';
import type * as english from '../en/settings';

export const settings: ArabicCatalog<typeof english.settings> = {
  sections: { worship: 'العبادة', prayer: 'الصلاة', app: 'التطبيق' },
  calculation: {
    title: 'مواقيت الصلاة',
    preview: 'اليوم في {{city}}',
    method: 'طريقة الحساب',
    countryMethod: 'المقترحة في {{country}}',
    otherMethods: 'طرق أخرى',
    madhab: 'وقت العصر',
    madhabs: { shafi: 'الشافعي والمالكي والحنبلي', hanafi: 'الحنفي' },
    highLatitudeRule: 'في الليالي القصيرة جدًا',
    highLatitudeHint:
      'قد لا يغيب الشفق صيفًا في البلاد البعيدة عن خط الاستواء، فيُقدَّر الفجر والعشاء بهذه القاعدة.',
    highLatitudeRules: { angle: 'بحسب زاوية الشفق', seventh: 'سُبع الليل', middle: 'منتصف الليل' },
    fajrAngle: 'زاوية الفجر',
    ishaAngle: 'زاوية العشاء',
    angleHint: 'بالدرجات تحت الأفق',
    angleError: 'تلزم زاوية من {{min}} إلى {{max}} درجة.',
  },
  methods: {
    MWL: 'رابطة العالم الإسلامي',
    UmmAlQura: 'تقويم أم القرى',
    Egyptian: 'الهيئة المصرية العامة للمساحة',
    Karachi: 'جامعة العلوم الإسلامية بكراتشي',
    ISNA: 'الجمعية الإسلامية لأمريكا الشمالية',
    MoonsightingCommittee: 'لجنة رؤية الهلال',
    Dubai: 'الإمارات العربية المتحدة',
    Kuwait: 'الكويت',
    Qatar: 'قطر',
    Turkey: 'رئاسة الشؤون الدينية التركية',
    Morocco: 'وزارة الأوقاف المغربية',
    Kemenag: 'وزارة الشؤون الدينية الإندونيسية',
    JAKIM: 'إدارة التنمية الإسلامية الماليزية',
    Singapore: 'المجلس الإسلامي في سنغافورة',
    Oman: 'وزارة الأوقاف العُمانية',
    Jordan: 'وزارة الأوقاف الأردنية',
    Syria: 'سوريا',
    Iraq: 'العراق',
    Algeria: 'وزارة الشؤون الدينية الجزائرية',
    Tunisia: 'المعهد الوطني للرصد الجوي بتونس',
    Libya: 'ليبيا',
    DiyanetEurope: 'الشؤون الدينية التركية في أوروبا',
    Bulgaria: 'دار الإفتاء البلغارية',
    France15: 'فرنسا 15°',
    France13: 'فرنسا 12.6°',
    France12: 'فرنسا 12°',
    Russia: 'الإدارة الدينية المركزية لمسلمي روسيا',
    Kazakhstan: 'الإدارة الدينية لمسلمي كازاخستان',
    Tehran: 'معهد الجيوفيزياء بجامعة طهران',
    Maldives: 'وزارة الشؤون الإسلامية في المالديف',
    SriLanka: 'جمعية علماء سريلانكا',
    Brunei: 'وزارة الشؤون الدينية في بروناي',
    Custom: 'زوايا مخصّصة',
  },
  hijri: {
    title: 'التاريخ الهجري',
    offset: 'التعديل بالأيام',
    offsetHint:
      'يسري على كل الشهور، ويتبعه رمضان وجدول المواقيت. ولتصحيح شهر واحد يكفي تحديد أول أيامه في التقويم.',
    visible: 'إظهاره في الرئيسية',
  },
  language: {
    title: 'اللغة ونظام الوقت',
    label: 'اللغة',
    digits: 'الأرقام',
    timeFormat: 'نظام الوقت',
    timeFormats: { system: 'تلقائي', '12': '12 ساعة', '24': '24 ساعة' },
  },
};

export const onboarding: ArabicCatalog<typeof english.onboarding> = {
  step: 'الخطوة {{step}} من {{total}}',
  tagline: 'أذكارك ومواقيت صلاتك ومصحفك، معك دون إنترنت، بلا إعلانات ولا تتبّع.',
  chooseLanguage: 'لغة التطبيق',
  restoreBackup: 'استعادة نسخة احتياطية',
};

export const mosque: ArabicCatalog<typeof english.mosque> = {
  title: 'مطابقة مسجدي',
  subtitle: 'من مواقيت يوم واحد',
  entryTitle: 'أدخل مواقيت اليوم',
  entryMessage: 'المطلوب أوقات الأذان من جدول مسجدك، لا أوقات الإقامة.',
  emptyTimeHint: 'تكفي الأرقام: 520 تعني 5:20، وإن تُركت خانة صلاة فارغة بقيت على وقتها.',
  currentTime: 'حاليًا {{time}}',
  invalidTime: 'يلزم وقت مثل {{example}}',
  findMatch: 'مطابقة المواقيت',
  shortensFast: 'هذا يُنقص من الصيام {{duration}}',
  fajrWarning:
    'الفجر عند {{time}} متأخر عن وقته الحالي أو عن حساب بلدك، فتتأخر به نهاية السحور. إن كان هذا وقت الإقامة فيُترك دون تأكيد، ويبقى الفجر كما هو.',
  maghribWarning:
    'المغرب عند {{time}} متقدم على وقته الحالي أو على حساب بلدك، وبه يتقدم الإفطار. ودون تأكيده يبقى المغرب كما هو.',
  confirmStart: 'أؤكد أن وقت {{prayer}} يدخل عند {{time}}',
  unexplained:
    'لا توجد طريقة حساب تجعل {{prayer}} هنا عند {{time}}، فبقي كما هو. يُرجى التأكد من أنه وقت الأذان وأن مدينتك صحيحة.',
  before: 'قبل',
  after: 'بعد',
  comparison: '{{prayer}}: كان {{before}} ويصبح {{after}}',
  editTimes: 'تعديل الأوقات',
  apply: 'اعتماد المواقيت',
  appliedTitle: 'حُدّثت مواقيتك',
  appliedMessage:
    'يعمل بها الآن الأذان وجدول المواقيت وأدوات الشاشة. تحسُن مقارنتها بجدول مسجدك مرة أخرى بعد أسابيع.',
};
