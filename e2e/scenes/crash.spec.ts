import { MAX_CONTENT_WIDTH } from '../../app/src/ui/tokens/layout';
import { defineScene } from '../support/define-scene';
import { expect, test } from '../support/fixtures';

test.use({ expectedError: 'subscribe is not a function' });

defineScene('crash', async ({ openApp, page, t }) => {
  await openApp('qibla', {
    storedValues: {
      rollbackCreatedAt: [{ createdAt: '2027-01-09T11:30:00Z', keyPrefix: 'copy/', dataHash: null }],
    },
    fakes: { compass: { subscribe: null } },
  });
  await expect(page.getByText(t('common.crashTitle'))).toBeVisible();
  const retryButtonBox = await page.getByRole('button', { name: t('common.retry') }).boundingBox();
  expect(retryButtonBox.width).toBeLessThan(MAX_CONTENT_WIDTH);
});
