export const widgets = {
  title: 'Widgets',
  names: {
    NextPrayerWidget: 'Next prayer',
    PrayerTimesWidget: 'Today’s times',
    RemembranceWidget: 'Dhikr',
  },
  descriptions: {
    NextPrayerWidget: 'The coming prayer. In Ramadan, suhoor and iftar.',
    PrayerTimesWidget: 'The five prayers and sunrise at a glance.',
    RemembranceWidget: 'A new short remembrance every six hours.',
  },
  choose: 'Widget',
  prompts: {
    setUp: 'Open the app to set it up',
    chooseLocation: 'Open the app to choose your city',
    refresh: 'Open the app to refresh',
  },
  prayerOnWeekday: '{{prayer}} on {{weekday}} {{time}}',
  add: 'Add widget',
  addFailed: 'Add it with the steps on this page',
  howToAdd: 'How to add it',
  steps: {
    ios: {
      open: 'Touch and hold an empty area of your Home Screen.',
      browse: 'Tap Edit, then Add Widget. On older iPhones, tap +.',
      choose: 'Search for “{{appName}}” and add “{{widgetName}}”.',
    },
    android: {
      open: 'Touch and hold an empty area of your home screen.',
      browse: 'Tap Widgets.',
      choose: 'Find “{{appName}}” and drag “{{widgetName}}” into place.',
    },
  },
  notes: {
    ios: 'Next prayer also fits the Lock Screen. Open the app at least every two weeks to keep widgets current.',
    android:
      'Widgets refresh about every half hour. Open the app at least every two weeks to keep them current.',
  },
} as const;
