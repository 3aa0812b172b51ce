import { renderHook } from '@testing-library/react-native';
import { useFonts } from 'expo-font';

import { FontLoggerContext, useScriptFonts } from './script-fonts';

jest.mock('expo-font', () => ({ useFonts: jest.fn() }));

it('logs a font that fails to load', async () => {
  const error = new Error('The font file is missing');
  const logger = { logError: jest.fn() };
  jest.mocked(useFonts).mockReturnValue([false, error]);

  await renderHook(() => useScriptFonts(['nastaliq']), {
    wrapper: ({ children }) => <FontLoggerContext value={logger}>{children}</FontLoggerContext>,
  });

  expect(logger.logError.mock.calls).toEqual([[expect.stringContaining('nastaliq'), error]]);
});
