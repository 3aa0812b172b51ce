import { ALL_SOUND_FILE_NAMES } from '../../dev/fakes/alert/alert-scenarios';
import { expect, test } from '../support/fixtures';

async function openNotificationsAt(page, time: string) {
  await page.evaluate((now) => {
    const { clock, notifications } = window.fakes;
    clock.setNow(now);
    for (const notification of notifications.listDelivered()) notifications.openNotification(notification);
  }, time);
}

test.describe('a new reminder for a section', () => {
  const getReminderRow = (page) => page.getByRole('button', { name: /^Travel.*Today at 4:30\sPM/s });

  test.beforeEach(async ({ page, openApp, pressControl }) => {
    await openApp('reminders');
    await pressControl('Add reminder');
    await pressControl('Anything you name');
    await pressControl('A section of adhkar');
    await pressControl(/^Travel/);
    await pressControl(/^Time, /);
    await page.getByLabel('Time', { exact: true }).fill('16:30');
    await pressControl('Save');
  });

  test('is listed with its time', async ({ page }) => {
    await expect(getReminderRow(page)).toBeVisible();
  });

  test('opens that section from its notification', async ({ page }) => {
    await getReminderRow(page).waitFor();

    await openNotificationsAt(page, '2027-01-09T14:30:00Z');

    await expect(page.getByRole('heading', { name: /^Travel/ }).first()).toBeVisible();
  });
});

test.describe('the adhan that a notification opens', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp('prayer', { fakes: { bundledSounds: { fileNames: ALL_SOUND_FILE_NAMES } } });
    await page.getByText(/^Adhan is scheduled until/).waitFor();
    await openNotificationsAt(page, '2027-01-09T15:14:00Z');
  });

  test('is playing', async ({ page }) => {
    await expect(page.getByRole('button', { name: 'Stop', exact: true })).toBeVisible();
  });

  test('stops on request', async ({ page, pressControl }) => {
    await pressControl('Stop');

    await expect(page.getByRole('button', { name: 'Play the adhan' })).toBeVisible();
  });
});
