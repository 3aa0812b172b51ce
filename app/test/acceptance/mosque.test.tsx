import { screen } from '@testing-library/react-native';

import {
  createAmbiguousCsv,
  createFaultyCsv,
  createLateFajrCsv,
  createMosqueCsv,
  createMosqueValues,
  createStoredTimetable,
  createUndatedCsv,
} from '../mosque-fixtures';
import { pickDateTime } from '../pick-date-time';
import { enterText, openTab, pressButton, pressByRole, renderApp } from '../render-app';

async function previewFile(pickedText: string) {
  await renderApp({ link: 'mosque/import', fakes: { backupFiles: { pickedText } } });
  await pressButton('Choose a file');
}

async function applyImport() {
  await pressButton('Use this timetable');
  await pressButton('Done');
}

describe('Home', () => {
  it('counts down to an iqamah that was set in the prayer’s sheet', async () => {
    await renderApp({ link: 'prayer', now: '2027-01-09T13:04:00Z' });
    await pressButton(/^Asr, 2:53 PM, Now/);
    await pressByRole('radio', 'Fixed time');
    await pickDateTime('Fixed time', '15:13');
    await pressButton('Close');

    await openTab('Home');

    expect(
      screen.getByRole('timer', { name: 'Asr now · Iqamah in 9 minutes, 3:13 PM, Maghrib at 5:12 PM' }),
    ).toBeOnTheScreen();
  });

  it('marks Jumu‘ah as the current prayer on Friday', async () => {
    await renderApp({ now: '2027-01-08T11:00:00Z' });

    expect(screen.getByLabelText(/^Jumu‘ah 12:0\d, Now$/)).toBeOnTheScreen();
  });

  it.each([
    ['2027-01-07T15:00:00Z', 0],
    ['2027-01-07T15:30:00Z', 1],
    ['2027-01-08T15:30:00Z', 0],
  ])('offers al-Kahf from Thursday’s Maghrib to Friday’s: %s', async (now, expectedCount) => {
    await renderApp({ now });

    expect(screen.queryAllByRole('button', { name: 'Al-Kahf' })).toHaveLength(expectedCount);
  });
});

describe('a fixed iqamah of Isha at 6:00 PM in London', () => {
  const storedValues = createMosqueValues(
    { iqamahRules: { isha: { kind: 'fixed', minuteOfDay: 1080 } } },
    'London',
  );
  const openPrayerTab = (date: string) =>
    renderApp({ link: 'prayer', city: 'London', now: `${date}T10:00:00Z`, storedValues });

  it('has no warning while it follows the adhan', async () => {
    await openPrayerTab('2027-01-11');

    expect(screen.queryByText('Iqamah needs updating')).toBeNull();
  });

  it('has a warning in its row once the adhan is later', async () => {
    await openPrayerTab('2027-02-02');

    expect(screen.getByRole('button', { name: /^Isha, 6:\d\d PM, Iqamah needs updating/ })).toBeOnTheScreen();
  });

  it('is corrected from its row', async () => {
    await openPrayerTab('2027-02-02');
    await pressButton(/Iqamah needs updating/);

    await pickDateTime('Fixed time', '19:00');
    await pressButton('Close');

    expect(screen.getByRole('button', { name: /^Isha, 6:\d\d PM, Iqamah 7:00 PM/ })).toBeOnTheScreen();
  });
});

it('warns on Friday of a Jumu‘ah time that the clock change has left behind', async () => {
  const storedValues = createMosqueValues(
    { iqamahRules: { jumuah: { kind: 'fixed', minuteOfDay: 720 } } },
    'London',
  );

  await renderApp({ link: 'prayer', city: 'London', now: '2027-04-02T09:00:00Z', storedValues });

  expect(screen.getByText('Mosque time needs updating')).toBeOnTheScreen();
});

it('shows Duha on the Prayer tab once it is turned on', async () => {
  await renderApp({ link: 'prayer' });

  await pressByRole('switch', 'Duha and disliked times');

  expect(screen.getByText(/^7:12 AM – 11:5\d AM$/)).toBeOnTheScreen();
});

describe('importing a timetable', () => {
  it('says how much later a late Fajr ends suhoor', async () => {
    await previewFile(createLateFajrCsv());

    expect(screen.getByText(/suhoor ends up to 12 minutes after the calculated Fajr/)).toBeOnTheScreen();
  });

  it('uses pasted text', async () => {
    await renderApp({ link: 'mosque/import' });
    await pressButton('Paste text');
    await enterText('Timetable text', createMosqueCsv());
    await pressButton('Read the timetable');

    await applyImport();

    expect(screen.getByLabelText('Isha 6:40')).toBeOnTheScreen();
  });

  it('folds the columns into one row', async () => {
    await previewFile(createMosqueCsv());

    expect(screen.getByRole('button', { name: /^8 columns recognized/ })).toBeCollapsed();
    expect(screen.queryByText('Isha start')).toBeNull();
  });

  it('names a column that is not used while the columns are folded', async () => {
    await previewFile(createMosqueCsv().replace('Isha Jamaat', 'Midnight'));

    expect(screen.getByText('Not used: Midnight')).toBeOnTheScreen();
  });

  it('keeps the calculated time of a column that the user leaves out', async () => {
    await previewFile(createMosqueCsv());
    await pressButton(/^8 columns recognized/);
    await pressButton(/Isha start$/);
    await pressByRole('radio', 'Not used');

    await applyImport();

    expect(screen.getByLabelText('Isha 6:34')).toBeOnTheScreen();
  });

  it('names an invalid row', async () => {
    await previewFile(createFaultyCsv());

    expect(screen.getByText('Row 10 (9 Jan)')).toBeOnTheScreen();
  });

  it('keeps the calculated times on the day of an invalid row', async () => {
    await previewFile(createFaultyCsv());

    await applyImport();

    expect(screen.getByLabelText('Isha 6:34')).toBeOnTheScreen();
  });

  it('cannot be applied while a question is open', async () => {
    await previewFile(createAmbiguousCsv());

    expect(screen.getByRole('button', { name: 'Use this timetable' })).toBeDisabled();
  });

  it('keeps the calculated Fajr when its column is the iqamah', async () => {
    await previewFile(createAmbiguousCsv());
    await pressByRole('radio', 'Fajr iqamah');

    await applyImport();

    expect(screen.getByLabelText('Fajr 5:20')).toBeOnTheScreen();
  });

  it('keeps the preview when another first day does not fit the times', async () => {
    await previewFile(createAmbiguousCsv());

    await pickDateTime('First day', '2027-07-01');

    expect(screen.getByRole('alert')).toHaveTextContent(/do not fit Cairo/);
    expect(screen.getByText('1 January – 31 January 2027')).toBeOnTheScreen();
  });

  it('asks for the first day and the unclear column of a table without dates or a header', async () => {
    await previewFile(createUndatedCsv());
    await pickDateTime('Another day', '2027-01-08');
    await pressByRole('radio', 'Isha start');

    await applyImport();

    expect(screen.getByLabelText('Isha 6:40')).toBeOnTheScreen();
  });

  it('names the cause of a refused file', async () => {
    await previewFile('%PDF-1.7');

    expect(screen.getByRole('alert')).toHaveTextContent(/A PDF cannot be read/);
  });

  it('returns to the first launch’s choice of times', async () => {
    await renderApp({
      storedValues: { onboardingStep: 'times' },
      fakes: { backupFiles: { pickedText: createMosqueCsv() } },
    });
    await pressButton('Import my mosque’s timetable');
    await pressButton('Choose a file');

    await applyImport();

    expect(screen.getByText(/^Your mosque’s timetable is in use/)).toBeOnTheScreen();
  });
});

it.each([
  [/^CSV file/, 'prayer-times-2027-01-01.csv', '2027-01-09,05:16,05:30,06:52'],
  [/^Calendar file/, 'prayer-times-2027-01-01.ics', 'DTSTART:20270109T031600Z'],
])('exports the imported month with %s', async (buttonName, fileName, expectedText) => {
  const storedValues = createMosqueValues({ timetable: createStoredTimetable() });
  const { services } = await renderApp({ link: 'timetable', storedValues });
  await pressButton('Share timetable');

  await pressButton(buttonName);

  expect(services.backupFiles.sharedFiles).toEqual([
    { fileName, text: expect.stringContaining(expectedText) },
  ]);
});

it('names the rule as the source of an iqamah whose imported time is before the start', async () => {
  const timetable = createStoredTimetable([
    { date: '2027-01-09', times: { start: {}, iqamah: { asr: 14 * 60 } } },
  ]);
  const storedValues = createMosqueValues({
    timetable,
    iqamahRules: { asr: { kind: 'delay', minutes: 10 } },
  });

  await renderApp({ link: 'mosque', now: '2027-01-09T10:00:00Z', storedValues });

  expect(screen.getByRole('button', { name: /^Asr.*10 min after the adhan.*3:03 PM/ })).toBeOnTheScreen();
});
