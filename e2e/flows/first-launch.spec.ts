import { expect, test } from '../support/fixtures';

test.use({ timezoneId: 'Africa/Cairo', reusesPage: false });

// Without `openApp` there is no scenario, so the preview follows the browser's clock and keeps its storage.
test('the choices of a new user survive a reload', async ({ page, pressControl }) => {
  await page.clock.setSystemTime('2027-01-09T14:09:00Z');
  await page.goto('/');

  await test.step('complete the first launch', async () => {
    await pressControl('English', 'radio');
    await pressControl('Continue');
    await page.getByRole('searchbox').fill('cairo');
    await pressControl(/^Cairo ?Egypt/);
    await pressControl(/^(Allow notifications|Continue)$/);
    await expect(page.getByText('1 Sha‘ban 1448')).toBeVisible();
  });

  await test.step('move Isha one minute later', async () => {
    await pressControl('Prayer', 'tab');
    await pressControl('Isha, 6:34 PM');
    await pressControl('Increase: Adjust time');
    await page.getByRole('button', { name: 'Close' }).last().click();
    await expect(page.getByText('Adjust time')).toBeHidden();
  });

  await test.step('choose the Hanafi Asr and a later Hijri date', async () => {
    await pressControl('More', 'tab');
    await pressControl(/^Prayer times/);
    await pressControl('Hanafi', 'radio');
    await pressControl(/^Back$/);
    await pressControl(/^Hijri date/);
    await pressControl('Increase: Adjust by days');
    await pressControl(/^Back$/);
    await pressControl('Home', 'tab');
  });

  await page.reload();

  await expect(page.getByRole('button', { name: 'Change location: Cairo' })).toBeVisible();
  await expect(page.getByText('2 Sha‘ban 1448')).toBeVisible();
  await expect(page.getByLabel('Asr 3:35, Now', { exact: true })).toBeVisible();
  await expect(page.getByLabel('Isha 6:35', { exact: true })).toBeVisible();
});
