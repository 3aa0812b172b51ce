import { defineScene } from '../support/define-scene';
import { expect, test } from '../support/fixtures';

test.use({ expectedError: 'subscribe is not a function' });

defineScene('crash', async ({ openApp, page, t }) => {
  await openApp('qibla', { fakes: { compass: { subscribe: null } } });
  await expect(page.getByText(t('common.crashTitle'))).toBeVisible();
});
