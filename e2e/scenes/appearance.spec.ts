import type { Page } from '@playwright/test';

import { DEFAULT_APPEARANCE, type Appearance } from '../../app/src/domain/appearance/appearance';
import { defineScene } from '../support/define-scene';

const storeAppearance = (changes: Partial<Appearance>) => ({
  appearance: { ...DEFAULT_APPEARANCE, ...changes },
});

const scrollToHeading = (page: Page, name: string) =>
  page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());

defineScene('appearance-default', ({ openApp }) => openApp('settings/appearance'));
defineScene('appearance-customized', async ({ openApp, pressControl, page, t }) => {
  await openApp('settings/appearance');
  await pressControl(t('appearance.accent.names.violet'), 'radio');
  await pressControl(t('appearance.background.names.dawn'), 'radio');
  await scrollToHeading(page, t('appearance.accent.title'));
});
defineScene('appearance-photo-denied', async ({ openApp, pressControl, page, t }) => {
  await openApp('settings/appearance', {
    storedValues: storeAppearance({ backgroundId: 'photo' }),
    fakes: { backgroundPhoto: { storedPhoto: 'black', pickerResult: 'denied' } },
  });
  await pressControl(t('appearance.background.changePhoto'));
  await scrollToHeading(page, t('appearance.background.title'));
});
defineScene('appearance-icon-confirmation', async ({ openApp, pressControl, t }) => {
  await openApp('settings/appearance', {
    storedValues: storeAppearance({ iconId: 'night' }),
    fakes: { appIcon: { closesAppOnChange: true } },
  });
  await pressControl(t('appearance.icon.apply'));
});
defineScene('appearance-wallpaper', ({ openApp }) =>
  openApp('more', { storedValues: storeAppearance({ backgroundId: 'rosette', accentId: 'indigo' }) }),
);
defineScene('appearance-busy-photo', ({ openApp }) =>
  openApp('', {
    storedValues: storeAppearance({ backgroundId: 'photo' }),
    fakes: { backgroundPhoto: { storedPhoto: 'busy' } },
  }),
);

defineScene('about', ({ openApp }) => openApp('about'));
defineScene('about-sources', ({ openApp }) => openApp('about/sources'));
