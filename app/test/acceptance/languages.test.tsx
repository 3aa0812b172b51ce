import { screen } from '@testing-library/react-native';

import { openTab, pressButton, pressByRole, renderApp } from '../render-app';

// A language pack stays loaded for the whole file, so each test uses a language of its own.

it('preselects the phone’s language on first launch', async () => {
  await renderApp({ isFirstLaunch: true, fakes: { deviceLocale: { languageCodes: ['de', 'id', 'en'] } } });

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Indonesia/);
});

it('shows the adhkar titles of another language of the same direction without a reload', async () => {
  const { services } = await renderApp({ link: 'settings/language' });

  await pressByRole('radio', 'Français');
  await pressButton('Retour');
  await openTab('Adhkar');
  await pressButton(/matin/i);

  expect(await screen.findByRole('heading', { name: 'Ayat al-Koursi' })).toBeOnTheScreen();
  expect(services.layoutDirection.reloadRequestCount).toBe(0);
});

it('shows English adhkar titles when the language pack cannot be read', async () => {
  await renderApp({
    link: 'adhkar/morning',
    displaySettings: { language: 'tr' },
    fakes: { contentReader: { isUnreadable: true } },
  });

  expect(await screen.findByRole('heading', { name: 'Ayat al-Kursi' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Geri' })).toBeOnTheScreen();
});
