import { screen } from '@testing-library/react-native';

import { renderApp } from '../../test/render-app';

const mockFontError = new Error('The font file is missing');

jest.mock('expo-font', () => ({ useFonts: () => [false, mockFontError], loadAsync: async () => undefined }));

it('starts when its fonts fail to load, and logs the cause', async () => {
  const logger = { logError: jest.fn(), logWarning: jest.fn() };

  await renderApp({ isFirstLaunch: true, serviceOverrides: { logger } });

  expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
  expect(logger.logError).toHaveBeenCalledWith('Loading FONT_SOURCES failed', mockFontError);
});
