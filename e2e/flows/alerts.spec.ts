import { ALL_SOUND_FILE_NAMES } from '../../dev/fakes/alert/alert-scenarios';
import { expect, test } from '../support/fixtures';

test('a reminder for a section is delivered at its time and opens that section', async ({
  page,
  openApp,
  pressControl,
}) => {
  await openApp('reminders');
  await pressControl('Add reminder');
  await pressControl('Anything you name');
  await pressControl('A section of adhkar');
  await pressControl(/^Travel/);
  await pressControl(/^Time, /);
  await page.getByLabel('Time', { exact: true }).fill('16:30');
  await pressControl('Save');
  await expect(page.getByRole('button', { name: /^Travel.*Today at 4:30\sPM/s })).toBeVisible();

  await page.evaluate(() => {
    const { clock, notifications } = window.fakes;
    clock.setNow('2027-01-09T14:30:00Z');
    for (const notification of notifications.listDelivered()) notifications.openNotification(notification);
  });

  await expect(page.getByRole('heading', { name: /^Travel/ }).first()).toBeVisible();
});

test('an adhan notification opens the adhan, which stops on request', async ({
  page,
  openApp,
  pressControl,
}) => {
  await openApp('prayer', { fakes: { bundledSounds: { fileNames: ALL_SOUND_FILE_NAMES } } });
  await expect(page.getByText(/^Adhan is scheduled until/)).toBeVisible();

  await page.evaluate(() => {
    const { clock, notifications } = window.fakes;
    clock.setNow('2027-01-09T15:14:00Z');
    for (const notification of notifications.listDelivered()) notifications.openNotification(notification);
  });
  await pressControl('Stop');

  await expect(page.getByRole('button', { name: 'Play the adhan' })).toBeVisible();
});
