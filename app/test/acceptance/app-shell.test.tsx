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
});

describe('an error in the first screen', () => {
  const throwSensorError = () => {
    throw new Error('Sensor failure');
  };
  const renderFailingApp = () =>
    renderApp({ link: 'qibla', fakes: { compass: { subscribe: throwSensorError } } });

  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
  afterEach(() => jest.mocked(console.error).mockRestore());

  it('recovers to Home', async () => {
    await renderFailingApp();

    await pressButton('Try again');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('does not prevent the scheduling of adhans', async () => {
    const { services } = await renderFailingApp();

    expect(services.notifications.listPending()).not.toHaveLength(0);
  });
});
