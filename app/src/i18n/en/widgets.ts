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
  howToAdd: 'How to add the widget',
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
  countdown: {
    section: 'Lock Screen',
    title: 'Live countdown',
    hint: 'To the next prayer, or to iftar in Ramadan',
    note: 'It moves to the next prayer each time you open the app, and lasts up to 8 hours.',
    refusedTitle: 'The countdown could not start',
    refusedMessage: 'Turn on Live Activities for this app in your phone’s settings.',
  },
  notes: {
    ios: 'Next prayer also fits the Lock Screen, as a circle, a card or a line. Open the app at least every two weeks to keep widgets current.',
    android:
      'Widgets refresh about every half hour. Open the app at least every two weeks to keep them current.',
  },
} as const;
