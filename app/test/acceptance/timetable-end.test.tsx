import { screen } from '@testing-library/react-native';

import {
  getDefaultPrayerSettings,
  NO_OFFSETS,
  type PrayerSettings,
} from '../../src/domain/prayer/prayer-settings';
import { createLondonMayCsv, createUnmatchableCsv } from '../mosque-fixtures';
import { openTab, pressButton, pressByRole, renderApp } from '../render-app';

/** Previews the timetable on its last day, 31 May. */
async function previewFile(pickedText: string, storedValues = {}) {
  await renderApp({
    link: 'mosque/import',
    city: 'London',
    now: '2027-05-31T09:00:00Z',
    storedValues,
    fakes: { backupFiles: { pickedText } },
  });
  await pressButton('Choose a file');
}

const previewTimetable = (settingChanges: Partial<PrayerSettings>) =>
  previewFile(createLondonMayCsv(settingChanges));

async function openFirstOfJune() {
  await pressButton('Done');
  await openTab('Prayer');
  await pressButton('Next day');
}

describe('after a timetable with a Hanafi Asr', () => {
  it('Asr stays Hanafi', async () => {
    await previewTimetable({ madhab: 'hanafi' });
    await pressButton('Use this timetable');

    await openFirstOfJune();

    expect(screen.getByRole('button', { name: /^Asr, 6:31 PM/ })).toBeOnTheScreen();
  });

  it('Asr returns to the user’s madhab if they declined the timetable’s', async () => {
    await previewTimetable({ madhab: 'hanafi' });
    await pressByRole('switch', 'Calculate Asr like this timetable');
    await pressButton('Use this timetable');

    await openFirstOfJune();

    expect(screen.getByRole('button', { name: /^Asr, 5:18 PM/ })).toBeOnTheScreen();
  });
});

describe('after a timetable with the earlier Asr, a Hanafi user’s Asr', () => {
  beforeEach(() =>
    previewFile(createLondonMayCsv({ madhab: 'shafi' }), {
      prayerSettings: { ...getDefaultPrayerSettings('GB'), madhab: 'hanafi', madhabSource: 'user' },
    }),
  );

  it('is Hanafi again', async () => {
    await pressButton('Use this timetable');

    await openFirstOfJune();

    expect(screen.getByRole('button', { name: /^Asr, 6:31 PM/ })).toBeOnTheScreen();
  });

  it('follows the timetable’s madhab if they chose that', async () => {
    await pressByRole('switch', 'Calculate Asr like this timetable');
    await pressButton('Use this timetable');

    await openFirstOfJune();

    expect(screen.getByRole('button', { name: /^Asr, 5:18 PM/ })).toBeOnTheScreen();
  });
});

describe('a timetable that no settings reproduce', () => {
  beforeEach(async () => {
    await previewFile(createUnmatchableCsv());
    await pressButton('Use this timetable');
  });

  it('says how far the times move when it ends', () => {
    expect(screen.getByText(/^After 31 May, .* Fajr \+119 min/)).toBeOnTheScreen();
  });

  it('offers no match', () => {
    expect(screen.queryByRole('button', { name: 'Match my mosque' })).toBeNull();
  });
});

describe('a timetable of another method', () => {
  it('says how far the times move when it ends', async () => {
    await previewTimetable({ method: 'MWL' });

    await pressButton('Use this timetable');

    expect(screen.getByText(/^After 31 May, .* Fajr \+\d+ min · Isha −\d+ min$/)).toBeOnTheScreen();
  });

  it('is continued by the settings that “Match my mosque” fits to its last day', async () => {
    await previewTimetable({ method: 'MWL' });
    await pressButton('Use this timetable');
    await pressButton('Match my mosque');
    await pressByRole('switch', /^Maghrib really starts/);
    await pressButton('Use these times');

    await openFirstOfJune();

    expect(screen.getByRole('button', { name: /^Fajr, 2:31 AM/ })).toBeOnTheScreen();
  });

  it('does not end suhoor later afterwards without a confirmation', async () => {
    await previewTimetable({ offsets: { ...NO_OFFSETS, fajr: 12 } });
    await pressButton('Use this timetable');

    await pressButton('Match my mosque');

    expect(screen.getByRole('switch', { name: /^Fajr really starts/ })).not.toBeChecked();
  });
});

it('offers no match for a timetable that equals the calculation', async () => {
  await previewTimetable({});

  await pressButton('Use this timetable');

  expect(screen.queryByRole('button', { name: 'Match my mosque' })).toBeNull();
});
