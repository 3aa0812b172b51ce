/** The message key of the title of each screen that search finds, by route name. */
export const SCREEN_TITLE_KEYS = {
  Prayer: 'common.tabs.Prayer',
  Timetable: 'timetable.title',
  Qibla: 'qibla.title',
  Calendar: 'hijriCalendar.title',
  Ramadan: 'ramadan.title',
  Tasbih: 'tasbih.title',
  Khatmah: 'khatmah.title',
  Memorization: 'memorization.title',
  Reciters: 'recitation.title',
  QuranTranslations: 'editions.translations',
  Journal: 'journal.title',
  JournalFasts: 'journal.fasts.plan',
  JournalOwedFasts: 'journal.makeUp.fasts',
  JournalOwedPrayers: 'journal.makeUp.prayers',
  JournalSettings: 'journal.settings.title',
  AssortedCards: 'cards.title',
  DailyCards: 'cards.dailyTitle',
  Reminders: 'reminders.title',
  AdhanSettings: 'adhan.title',
  AlertStatus: 'alerts.status.title',
  Location: 'location.title',
  CalculationSettings: 'settings.calculation.title',
  MethodSettings: 'settings.calculation.method',
  MyMosque: 'myMosque.title',
  MosqueSettings: 'mosque.title',
  TimetableImport: 'timetableImport.title',
  HijriSettings: 'settings.hijri.title',
  Appearance: 'appearance.title',
  LanguageSettings: 'settings.language.title',
  Widgets: 'widgets.title',
  Backup: 'backup.title',
  RecentlyDeleted: 'backup.deletions.title',
  About: 'about.title',
  Sources: 'about.sources.title',
} as const;

export type ScreenName = keyof typeof SCREEN_TITLE_KEYS;

export const SCREEN_NAMES = Object.keys(SCREEN_TITLE_KEYS) as ScreenName[];

