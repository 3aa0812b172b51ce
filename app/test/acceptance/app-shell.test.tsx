import { screen } from '@testing-library/react-native';

import { pressButton, pressByRole, renderApp } from '../render-app';

describe('failures', () => {
  it('opens the data on retry after a failed read', async () => {
    const { services } = await renderApp({ fakes: { storage: { isUnreadable: true } } });

    services.storage.isUnreadable = false;
    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Change location: Cairo' })).toBeOnTheScreen();
  });

  it('shows a failed write', async () => {
    await renderApp({ link: 'settings/hijri', fakes: { storage: { isFull: true } } });

    await pressByRole('switch', 'Show on Home');

    expect(screen.getByRole('alert')).toHaveTextContent(/not saved yet/);
  });

  it('recovers to Home from an error in a screen', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const throwSensorError = () => {
      throw new Error('Sensor failure');
    };
    await renderApp({ link: 'qibla', fakes: { compass: { subscribe: throwSensorError } } });

    await pressButton('Try again');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
    consoleError.mockRestore();
  });
});
