import { expect, test } from '../support/fixtures';

const TABS = [
  { name: 'Home', link: '', topText: 'Saturday, 9 January' },
  { name: 'Adhkar', link: 'adhkar', topText: 'Morning' },
  { name: 'Quran', link: 'quran', topText: 'Start reading' },
  { name: 'More', link: 'more', topText: 'Reminders' },
];

for (const { name, link, topText } of TABS) {
  test(`scrolls ${name} to its top when its tab is pressed again`, async ({
    page,
    openApp,
    pressControl,
  }) => {
    await page.setViewportSize({ width: 390, height: 500 });
    await openApp(link);
    await page.mouse.move(200, 300);
    await page.mouse.wheel(0, 600);
    await expect(page.getByText(topText, { exact: true })).not.toBeInViewport();

    await pressControl(name, 'tab');

    await expect(page.getByText(topText, { exact: true })).toBeInViewport();
  });
}
