import { PRAYER_NAMES } from '../../app/src/domain/prayer/prayer-times';
import { ALL_SOUND_FILE_NAMES, createStoredReminders } from '../../dev/fakes/alert/alert-scenarios';
import { defineScene, type SceneContext } from '../support/define-scene';
import { expect } from '../support/fixtures';

const MAGHRIB = '2027-01-09T15:12:00Z';

const getReminderName = ({ language }: SceneContext) => (language === 'ar' ? 'الصدقة' : 'Charity');

async function addReminder(context: SceneContext, storedValues: Record<string, unknown>) {
  const { openApp, pressControl, page, t } = context;
  await openApp('reminders', { storedValues });
  await pressControl(t('reminders.add'));
  await page.getByLabel(t('reminders.form.name'), { exact: true }).fill(getReminderName(context));
  await pressControl(t('common.save'));
}

defineScene('alerts-onboarding-android', ({ openApp }) =>
  openApp('', {
    storedValues: { onboardingStep: 'notifications' },
    fakes: { notifications: { platform: 'android' }, alertPermissions: { notifications: 'requestable' } },
  }),
);
defineScene('alerts-home-denied', async ({ openApp, page, t }) => {
  await openApp('', { fakes: { alertPermissions: { notifications: 'denied' } } });
  await page.getByText(t('alerts.problems.denied.action')).scrollIntoViewIfNeeded();
});
defineScene('alerts-adhan-bar', async ({ openApp, pressControl, t }) => {
  const fakes = { bundledSounds: { fileNames: ALL_SOUND_FILE_NAMES } };
  await openApp(`adhan/maghrib/${Date.parse(MAGHRIB)}`, { now: MAGHRIB, fakes });
  await pressControl(t('common.back'));
});
defineScene('alerts-adhan-bar-qibla', async ({ openApp, pressControl, t }) => {
  await openApp(`adhan/maghrib/${Date.parse(MAGHRIB)}`, { now: MAGHRIB });
  await pressControl(t('common.back'));
  await pressControl(t('qibla.title'));
});
defineScene('alerts-reminder-added', async (context) => {
  await addReminder(context, {});
  await expect(context.page.getByText(getReminderName(context), { exact: true })).toBeInViewport();
});
defineScene('alerts-reminder-duplicate', (context) =>
  addReminder(context, createStoredReminders({ charity: { name: getReminderName(context) } })),
);
defineScene('alerts-status-reminders-end-first', async ({ openApp, page, t }) => {
  const entries = PRAYER_NAMES.flatMap((prayer) =>
    [10, 20, 30].map((offsetMinutes) => [
      `${prayer}-${offsetMinutes}`,
      { schedule: { type: 'prayer', prayer, offsetMinutes } },
    ]),
  );
  await openApp('alert-status', { storedValues: createStoredReminders(Object.fromEntries(entries)) });
  await page.getByText(t('alerts.status.scheduleHint')).scrollIntoViewIfNeeded();
});
defineScene('recitation-downloads-waiting-for-wifi', async ({ openApp, pressControl, page, t }) => {
  await openApp('reciters/alafasy', { fakes: { network: { hasWifi: false } } });
  await pressControl(t('downloads.downloadAll'));
  await page.getByRole('button', { name: t('downloads.confirmDownload.confirm'), exact: true }).click();
  await page.getByRole('button', { name: t('downloads.wifi.useMobileData') }).scrollIntoViewIfNeeded();
});
