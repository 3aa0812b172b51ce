import { getCategoryTitle } from '@remembrance/content/adhkar/localized-texts';

import { DEFAULT_ADHAN_SETTINGS } from '../../app/src/domain/adhan/adhan-settings';
import { MAX_USER_REMINDER_COUNT } from '../../app/src/domain/reminders/reminder';
import {
  ADHANS_OFF,
  ALL_SOUND_FILE_NAMES,
  createStoredReminders,
} from '../../dev/fakes/alert/alert-scenarios';
import { defineScene, type SceneContext } from '../support/define-scene';

const bundledSounds = { fileNames: ALL_SOUND_FILE_NAMES };
const ANDROID = { bundledSounds, notifications: { platform: 'android' } } as const;
const DENIED = { alertPermissions: { notifications: 'denied' } } as const;
const MAGHRIB = '2027-01-09T15:12:00Z';

function openReminders({ openApp, language }: SceneContext) {
  const storedValues = createStoredReminders({
    morning: {},
    evening: {},
    istighfar: {},
    'last-third': {},
    kahf: {
      name: language === 'ar' ? 'قراءة سورة الكهف' : 'Read Al-Kahf',
      weekdays: [5],
      schedule: { type: 'time', minuteOfDay: 600 },
    },
    parents: {
      name:
        language === 'ar'
          ? 'الاتصال بالوالدين والدعاء لهما وصلة الرحم وزيارة الأقارب'
          : 'Call my parents and make a supplication for the family',
      weekdays: [1, 4],
      schedule: { type: 'prayer', prayer: 'maghrib', offsetMinutes: -30 },
    },
    deleted: { name: '', target: { kind: 'dhikr', id: 'deleted' } },
  });
  return openApp('reminders', { storedValues });
}

async function openNewForm({ openApp, pressControl, t }: SceneContext) {
  await openApp('reminders');
  await pressControl(t('reminders.add'));
}

async function openDhikrTargets(context: SceneContext, categoryTitle: string) {
  await openNewForm(context);
  await context.pressControl(context.t('reminders.kinds.custom'));
  await context.pressControl(context.t('reminders.kinds.dhikr'));
  await context.pressControl(categoryTitle);
}

defineScene('alerts-onboarding', ({ openApp }) =>
  openApp('', {
    storedValues: { onboardingStep: 'notifications' },
    fakes: { alertPermissions: { notifications: 'requestable' } },
  }),
);
defineScene('alerts-onboarding-exact-alarms', async ({ openApp, pressControl, t }) => {
  await openApp('', {
    storedValues: { onboardingStep: 'notifications' },
    fakes: { ...ANDROID, alertPermissions: { allowsExactAlarms: false } },
  });
  await pressControl(t('common.continue'));
});

defineScene('alerts-prayer-tab-muted', async ({ openApp, page, t }) => {
  await openApp('prayer', { storedValues: { adhanMuteEnd: '2027-01-09T15:30:00.000Z' } });
  await page.getByText(t('adhan.mute.active')).scrollIntoViewIfNeeded();
});
defineScene('alerts-prayer-tab-denied', async ({ openApp, page, t }) => {
  await openApp('prayer', { fakes: DENIED });
  await page.getByText(t('alerts.problems.denied.title')).scrollIntoViewIfNeeded();
});
defineScene('alerts-prayer-sheet', async ({ openApp, pressControl, t }) => {
  await openApp('prayer', { fakes: ANDROID });
  await pressControl(t('prayer.names.fajr'));
});
defineScene('alerts-voices', async ({ openApp, pressControl, t }) => {
  await openApp('prayer', { fakes: { bundledSounds } });
  await pressControl(t('prayer.names.fajr'));
  await pressControl(t('adhan.voice'));
  await pressControl(t('alerts.playPreview', { sound: '' }));
});
defineScene('alerts-no-voices', async ({ openApp, pressControl, t }) => {
  await openApp('prayer');
  await pressControl(t('prayer.names.fajr'));
  await pressControl(t('alerts.sound'));
});

defineScene('alerts-adhan-settings', ({ openApp }) => {
  const { fajr } = DEFAULT_ADHAN_SETTINGS;
  const adhanSettings = {
    ...DEFAULT_ADHAN_SETTINGS,
    fajr: { ...fajr, advanceMinutes: 15 },
    dhuhr: { ...fajr, mode: 'tone' },
    asr: { ...fajr, mode: 'off' },
  };
  return openApp('settings/adhan', { storedValues: { adhanSettings }, fakes: { bundledSounds } });
});
defineScene('alerts-mute-date', async ({ openApp, pressControl, page, t }) => {
  await openApp('settings/adhan', { storedValues: { adhanMuteEnd: '2027-01-09T22:00:00.000Z' } });
  await pressControl(t('adhan.mute.date'));
  await page.getByText(t('adhan.mute.active')).last().scrollIntoViewIfNeeded();
});
defineScene('alerts-adhan', ({ openApp }) =>
  openApp(`adhan/maghrib/${Date.parse(MAGHRIB)}`, { now: MAGHRIB, fakes: { bundledSounds } }),
);

defineScene('alerts-status', ({ openApp }) => openApp('alert-status'));
defineScene('alerts-status-no-alert', ({ openApp }) => openApp('alert-status', { storedValues: ADHANS_OFF }));
defineScene('alerts-status-android', ({ openApp }) =>
  openApp('alert-status', {
    fakes: {
      ...ANDROID,
      alertPermissions: { notifications: 'denied', allowsExactAlarms: false, isBatteryOptimized: true },
    },
  }),
);
defineScene('alerts-status-scheduling-failed', ({ openApp }) =>
  openApp('alert-status', { fakes: { notifications: { isFailing: true } } }),
);
defineScene('alerts-status-sound-blocked', ({ openApp }) =>
  openApp('alert-status', { fakes: { alertPermissions: { allowsSound: false } } }),
);

defineScene('alerts-reminders', openReminders);
defineScene('alerts-reminders-no-location', ({ openApp }) =>
  openApp('reminders', {
    city: null,
    storedValues: createStoredReminders({ morning: {}, 'last-third': {} }),
  }),
);
defineScene('alerts-reminders-no-alert', ({ openApp }) => openApp('reminders', { storedValues: ADHANS_OFF }));
defineScene('alerts-reminders-own', async (context) => {
  await openReminders(context);
  await context.page.getByText(context.t('alerts.status.title')).scrollIntoViewIfNeeded();
});
defineScene('alerts-reminders-empty', async ({ openApp, page, t }) => {
  await openApp('reminders');
  await page.getByText(t('reminders.emptyMessage')).scrollIntoViewIfNeeded();
});
defineScene('alerts-suhoor-denied', async ({ openApp, pressControl, page, t }) => {
  await openApp('reminders', { fakes: DENIED });
  await pressControl(t('alerts.suhoor.title'));
  await pressControl(t('reminders.form.enabled'), 'switch');
  await page.getByText(t('alerts.problems.denied.action')).last().scrollIntoViewIfNeeded();
});

defineScene('alerts-form-invalid', async (context) => {
  await openNewForm(context);
  await context.pressControl(context.t('common.save'));
});
defineScene('alerts-form-time-picker', async ({ openApp, pressControl, page, t }) => {
  await openApp('reminders');
  await pressControl(t('reminders.kinds.salawat'));
  await pressControl(`${t('reminders.form.time')}, `);
  await page.getByLabel(t('reminders.form.time'), { exact: true }).scrollIntoViewIfNeeded();
});
defineScene('alerts-form-too-frequent', async ({ openApp, pressControl, page, t }) => {
  const schedule = { type: 'interval', intervalMinutes: 15, startMinute: 480, endMinute: 1320 } as const;
  await openApp('reminders', { storedValues: createStoredReminders({ istighfar: { schedule } }) });
  await pressControl(t('reminders.kinds.istighfar'));
  await page
    .getByText(t('reminders.form.tooFrequentTitle'))
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
});
defineScene('alerts-form-prayer', async (context) => {
  await openReminders(context);
  await context.pressControl(/Call my parents|الاتصال بالوالدين/);
});
defineScene('alerts-form-delete', async (context) => {
  await openReminders(context);
  await context.pressControl(/Read Al-Kahf|قراءة سورة الكهف/);
  await context.pressControl(context.t('reminders.form.delete'));
});
defineScene('alerts-form-morning', async ({ openApp, pressControl, language }) => {
  await openApp('reminders');
  await pressControl(getCategoryTitle('morning', language));
});
defineScene('alerts-form-night', async (context) => {
  await openReminders(context);
  await context.pressControl(context.t('reminders.kinds.lastThird'));
});
defineScene('alerts-form-limit', async ({ openApp, pressControl, t }) => {
  const entries = Array.from({ length: MAX_USER_REMINDER_COUNT }, (_, index) => [`reminder-${index}`, {}]);
  await openApp('reminders', { storedValues: createStoredReminders(Object.fromEntries(entries)) });
  await pressControl(t('reminders.add'));
});
defineScene('alerts-target-kinds', async (context) => {
  await openNewForm(context);
  await context.pressControl(context.t('reminders.kinds.custom'));
});
defineScene('alerts-target-phrases', async (context) => {
  await openNewForm(context);
  await context.pressControl(context.t('reminders.kinds.custom'));
  await context.pressControl(context.t('reminders.kinds.tasbih'));
});
defineScene('alerts-target-adhkar', (context) =>
  openDhikrTargets(context, getCategoryTitle('morning', context.language)),
);
defineScene('alerts-target-empty', (context) =>
  openDhikrTargets(context, getCategoryTitle('mine', context.language)),
);
