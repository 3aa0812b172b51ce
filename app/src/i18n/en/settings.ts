export const settings = {
  sections: { worship: 'Worship', prayer: 'Prayer', app: 'App' },
  calculation: {
    title: 'Prayer times',
    preview: 'Today in {{city}}',
    method: 'Calculation method',
    countryMethod: 'Suggested for {{country}}',
    otherMethods: 'Other methods',
    madhab: 'Asr',
    madhabs: { shafi: 'Shafi‘i, Maliki, Hanbali', hanafi: 'Hanafi' },
    highLatitudeRule: 'When nights are very short',
    highLatitudeHint:
      'Far from the equator, twilight can last all night in summer. This rule then sets Fajr and Isha.',
    highLatitudeRules: {
      angle: 'By twilight angle',
      seventh: 'A seventh of the night',
      middle: 'Middle of the night',
    },
    fajrAngle: 'Fajr angle',
    ishaAngle: 'Isha angle',
    angleHint: 'Degrees below the horizon',
    angleError: 'Enter an angle from {{min}} to {{max}}.',
  },
  methods: {
    MWL: 'Muslim World League',
    UmmAlQura: 'Umm al-Qura',
    Egyptian: 'Egyptian Survey Authority',
    Karachi: 'University of Islamic Sciences, Karachi',
    ISNA: 'Islamic Society of North America',
    MoonsightingCommittee: 'Moonsighting Committee',
    Dubai: 'United Arab Emirates',
    Kuwait: 'Kuwait',
    Qatar: 'Qatar',
    Turkey: 'Diyanet, Türkiye',
    Morocco: 'Ministry of Habous, Morocco',
    Kemenag: 'Kemenag, Indonesia',
    JAKIM: 'JAKIM, Malaysia',
    Singapore: 'MUIS, Singapore',
    Custom: 'Custom angles',
  },
  hijri: {
    title: 'Hijri date',
    offset: 'Adjust by days',
    offsetHint:
      'Match the moon sighting of your country. The timetable and the days of Ramadan follow this date.',
    visible: 'Show on Home',
  },
  language: {
    title: 'Language and time format',
    label: 'Language',
    digits: 'Digits',
    timeFormat: 'Time format',
    timeFormats: { system: 'Automatic', '12': '12-hour', '24': '24-hour' },
  },
} as const;

export const onboarding = {
  step: 'Step {{step}} of {{total}}',
  tagline: 'Adhkar, prayer times and the Quran. Offline, with no ads and no tracking.',
  chooseLanguage: 'Choose your language',
  restoreBackup: 'Restore a backup',
} as const;

export const mosque = {
  title: 'Match my mosque',
  subtitle: 'Follow your mosque’s timetable',
  entryTitle: 'Copy today’s start times',
  entryMessage: 'Use the adhan times on your mosque’s timetable, not the iqamah times.',
  emptyTimeHint: 'Digits are enough: 520 means 5:20. A prayer that you leave empty keeps its time.',
  currentTime: 'Currently {{time}}',
  invalidTime: 'Enter a time such as {{example}}.',
  findMatch: 'Find the match',
  shortensFast: 'This shortens the fast by {{duration}}',
  fajrWarning:
    'Fajr at {{time}} is later than your country’s method, so suhoor would end later. If it is the iqamah time, leave it off and Fajr stays as it is.',
  maghribWarning:
    'Maghrib at {{time}} is earlier than your country’s method, so you would break the fast earlier. Leave it off and Maghrib stays as it is.',
  confirmStart: '{{prayer}} really starts at {{time}}',
  unexplained:
    'No calculation gives {{prayer}} at {{time}} here, so it stays as it is. Check that it is the start time, and check your city.',
  before: 'Before',
  after: 'After',
  comparison: '{{prayer}}: before {{before}}, after {{after}}',
  editTimes: 'Edit the times',
  apply: 'Use these times',
  appliedTitle: 'Your times are updated',
  appliedMessage:
    'The adhan, timetable and widgets follow them. Compare with your mosque again in a few weeks.',
} as const;
