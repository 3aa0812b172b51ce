import { screen } from '@testing-library/react-native';

import { APP_URL, getWidgetContent } from '../../src/domain/widgets/widget-snapshot';
import { pressButton, pressByRole, relaunchApp, renderApp } from '../render-app';

const readContent = ({ widgets, clock }, name) => getWidgetContent(widgets.snapshot, name, clock.getNow());

/** Starts the app from the link of a widget, as a tap on it does. Returns what the widget showed. */
async function tapWidget(services, name) {
  const content = readContent(services, name);
  await relaunchApp(services, { link: content.url.slice(APP_URL.length) });
  return content;
}

describe('the Widgets screen', () => {
  it('illustrates the selected widget with the user’s own times', async () => {
    await renderApp({ link: 'widgets' });

    await pressByRole('radio', 'Today’s times');

    expect(screen.getByRole('img', { name: /^Saturday, 9 January, Fajr 5:20,.*Cairo$/ })).toBeOnTheScreen();
  });

  it('gives the iOS steps and no add button on iOS', async () => {
    await renderApp({ link: 'widgets' });

    expect(screen.getByText(/Tap Edit, then Add Widget/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add widget' })).toBeNull();
  });

  it('asks the Android launcher to add the selected widget', async () => {
    const { services } = await renderApp({ link: 'widgets', fakes: { widgets: { platform: 'android' } } });

    await pressByRole('radio', 'Dhikr');
    await pressButton('Add widget');

    expect(services.widgets.pinnedNames).toEqual(['RemembranceWidget']);
  });

  it('points to the steps when the launcher cannot add a widget', async () => {
    const { services } = await renderApp({
      link: 'widgets',
      fakes: { widgets: { platform: 'android', launcherSupportsPinning: false } },
    });

    await pressButton('Add widget');

    expect(services.toast.messages).toEqual(['Add it with the steps on this page']);
  });
});

describe('a tap on a widget', () => {
  it('opens the Prayer tab from the times', async () => {
    const { services } = await renderApp();

    await tapWidget(services, 'PrayerTimesWidget');

    expect(screen.getByRole('tab', { name: 'Prayer' })).toBeSelected();
  });

  it('opens the reader at the remembrance that it showed', async () => {
    const { services } = await renderApp();

    const { text } = await tapWidget(services, 'RemembranceWidget');

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it('opens the city search without a location', async () => {
    const { services } = await renderApp({ city: null });

    await tapWidget(services, 'NextPrayerWidget');

    expect(screen.getByLabelText('Find a city')).toBeOnTheScreen();
  });
});
