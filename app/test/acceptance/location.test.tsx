import { screen } from '@testing-library/react-native';

import { createBackupText, USER_VALUES } from '../backup-fixtures';
import { enterText, openTab, pressButton, pressByRole, relaunchApp, renderApp } from '../render-app';

async function chooseCity(name: string) {
  await pressButton(/^Change location/);
  await enterText('Find a city', name);
  await pressButton(new RegExp(`^${name} ?(Saudi Arabia|Egypt)`));
}

describe('first launch', () => {
  it('continues in Arabic with a right-to-left layout', async () => {
    const { services } = await renderApp({ isFirstLaunch: true });

    await pressByRole('radio', 'العربية');
    await pressButton('متابعة');

    expect(screen.getByText('ما مدينتك؟')).toBeOnTheScreen();
    expect(services.layoutDirection.isRightToLeft).toBe(true);
  });

  it('resumes at the location step after the reload for a new direction', async () => {
    const { services } = await renderApp({ isFirstLaunch: true });
    await pressButton('Continue');

    await relaunchApp(services);

    expect(screen.getByLabelText('Find a city')).toBeOnTheScreen();
  });

  it('takes the method and madhab from the country', async () => {
    await renderApp({ isFirstLaunch: true });
    await pressButton('Continue');
    await enterText('Find a city', 'lahore');
    await pressButton(/^Lahore/);
    await pressButton('Continue');

    await openTab('More');
    await pressButton(/^Prayer times.*Karachi/);

    expect(screen.getByRole('radio', { name: /^Hanafi/ })).toBeChecked();
  });
});

describe('a restore during the first launch', () => {
  async function restoreBackup(storedValues: object) {
    await renderApp({
      isFirstLaunch: true,
      fakes: { backupFiles: { pickedText: createBackupText(storedValues) } },
    });
    await pressButton('Restore a backup');
    await pressButton('Import from a file');
    await pressButton('Restore to this phone');
  }

  it('skips the location step when the backup has a city', async () => {
    const [istanbul] = USER_VALUES.savedCities;
    await restoreBackup({ manualLocation: istanbul });

    await pressButton('Continue');

    expect(screen.getByRole('button', { name: 'Change location: Istanbul' })).toBeOnTheScreen();
  });

  it('asks for a city when the backup has none', async () => {
    await restoreBackup({ manualLocation: null });

    expect(screen.getByLabelText('Find a city')).toBeOnTheScreen();
  });
});

describe('location', () => {
  it.each([
    ['permissionDenied', /Location access is off for this app/],
    ['servicesDisabled', /Location is turned off on this phone/],
    ['timeout', /took too long/],
  ])('explains the GPS error %s', async (error, message) => {
    await renderApp({ link: 'location', fakes: { geolocation: { error } } });

    await pressButton(/Use my location/);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  it('suggests cities on a phone that reports the legacy name of its time zone', async () => {
    await renderApp({ link: 'location', deviceTimeZone: 'Asia/Calcutta' });

    expect(screen.getByRole('button', { name: /^Mumbai/ })).toBeOnTheScreen();
  });

  it('says when no city matches', async () => {
    await renderApp({ link: 'location' });

    await enterText('Find a city', 'qqqq');

    expect(screen.getByText('No city found')).toBeOnTheScreen();
  });

  it('names typed coordinates after the nearest city', async () => {
    await renderApp({ link: 'location/coordinates' });

    await enterText('Latitude', '٥١٫٥٠٨');
    await enterText('Longitude', '−0,126');
    await pressButton('Save');

    expect(screen.getByText('London time (UTC)')).toBeOnTheScreen();
  });

  it.each([
    ['91', 'Latitude is between −90 and 90.'],
    ['abc', 'Enter the latitude as a number, such as 30.04.'],
  ])('shows a message at the field for the latitude %s', async (text, message) => {
    await renderApp({ link: 'location/coordinates' });

    await enterText('Latitude', text);
    await enterText('Longitude', '10');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  it('asks before discarding typed coordinates', async () => {
    await renderApp({ link: 'location/coordinates' });
    await enterText('Latitude', '30');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('30');
  });

  it('shows the times in a chosen fixed offset', async () => {
    await renderApp({ link: 'location/time-zone' });

    await enterText('City or offset', '+5:30');
    await pressByRole('radio', /^UTC\+5:30/);

    expect(screen.getByLabelText('Fajr 8:50')).toBeOnTheScreen();
  });
});

describe('travel', () => {
  it('switches to a saved city from the location button', async () => {
    await renderApp();
    await chooseCity('Aswan');
    await chooseCity('Jeddah');

    await pressButton(/^Change location/);
    await pressButton(/^Aswan/);

    expect(screen.getByRole('button', { name: 'Change location: Aswan' })).toBeOnTheScreen();
  });

  it('removes a saved city', async () => {
    await renderApp();
    await chooseCity('Aswan');
    await chooseCity('Jeddah');

    await pressButton(/^Change location/);
    await pressButton('Remove Aswan');

    expect(screen.queryByText('Aswan')).toBeNull();
  });

  it('switches to the method of a new country on acceptance', async () => {
    await renderApp({ link: 'prayer' });
    await chooseCity('Jeddah');

    await pressButton('Switch');

    expect(screen.getByText('Umm al-Qura')).toBeOnTheScreen();
  });

  it('does not repeat a declined offer within the country', async () => {
    await renderApp();
    await chooseCity('Jeddah');
    await pressButton('Keep mine');

    await chooseCity('Madinah');

    expect(screen.queryByText(/Use the method for/)).toBeNull();
  });
});

describe('match my mosque', () => {
  async function reviewTimes(times: Record<string, string>) {
    await renderApp({ link: 'settings/mosque' });
    for (const [label, text] of Object.entries(times)) await enterText(label, text);
    await pressButton('Find the match');
  }

  it('shows the times before and after', async () => {
    await reviewTimes({ Isha: '٦:٤٠' });

    expect(screen.getByLabelText('Isha: before 6:34 PM, after 6:40 PM')).toBeOnTheScreen();
  });

  it('applies the fit on confirmation', async () => {
    await reviewTimes({ Isha: '640' });

    await pressButton('Use these times');
    await pressButton('Done');

    expect(screen.getByLabelText('Isha 6:40')).toBeOnTheScreen();
  });

  it('restores the previous times on undo', async () => {
    await reviewTimes({ Isha: '6:40' });
    await pressButton('Use these times');

    await pressButton('Undo');

    expect(screen.getByText('Currently 6:34 PM')).toBeOnTheScreen();
  });

  it('leaves a Fajr that looks like an iqamah time unchanged and says what it does to the fast', async () => {
    await reviewTimes({ Fajr: '5:40' });

    expect(screen.getByText('This shortens the fast by 20 minutes')).toBeOnTheScreen();
    expect(screen.getByLabelText('Fajr: before 5:20 AM, after 5:20 AM')).toBeOnTheScreen();
  });

  it('uses a later Fajr once it is confirmed as the start time', async () => {
    await reviewTimes({ Fajr: '5:40' });

    await pressByRole('switch', 'Fajr really starts at 5:40 AM');

    expect(screen.getByLabelText('Fajr: before 5:20 AM, after 5:40 AM')).toBeOnTheScreen();
  });

  it('names the prayer that nothing explains', async () => {
    await reviewTimes({ Dhuhr: '1:30' });

    expect(screen.getByRole('alert')).toHaveTextContent(/No calculation gives Dhuhr at 1:30 PM/);
  });

  it('shows a message at a field that is not a time', async () => {
    await reviewTimes({ Isha: '6:99' });

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a time such as 6:34.');
  });
});
