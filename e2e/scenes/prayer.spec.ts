import { defineScene } from '../support/define-scene';
import { expect } from '../support/fixtures';

const PERIOD_TIMES = {
  fajr: '03:40',
  sunrise: '06:00',
  dhuhr: '10:30',
  asr: '14:09',
  maghrib: '15:30',
  isha: '20:32',
};
const RAMADAN = { now: '2027-02-10T10:30:00Z' };
const POLAR_NIGHT = { city: 'Tromso', now: '2027-12-21T09:00:00Z' };

for (const [period, time] of Object.entries(PERIOD_TIMES)) {
  defineScene(`home-${period}`, ({ openApp }) => openApp('', { now: `2027-01-09T${time}:18Z` }));
}
defineScene('home-no-location', ({ openApp }) => openApp('', { city: null }));
defineScene('home-other-time-zone', ({ openApp }) =>
  openApp('', { city: 'Kuala Lumpur', deviceTimeZone: 'America/Los_Angeles' }),
);

defineScene('prayer-today', ({ openApp }) => openApp('prayer'));
defineScene('prayer-tablet-portrait', async ({ openApp, page }) => {
  await page.setViewportSize({ width: 744, height: 1133 });
  await openApp('prayer', { now: '2027-01-09T06:30:00Z' });
  const countdownY = (await page.getByRole('timer').last().boundingBox())?.y;
  expect(countdownY).toBeGreaterThan(1133 / 3);
  expect(countdownY).toBeLessThan(1133 * 0.55);
});
defineScene('prayer-ramadan-night', ({ openApp }) => openApp('prayer', { now: '2027-02-10T20:00:00Z' }));
defineScene('prayer-estimated', ({ openApp }) => openApp('prayer', POLAR_NIGHT));
defineScene('prayer-other-day', async ({ openApp, pressControl, page, t }) => {
  await openApp('prayer', { city: 'Madinah', deviceTimeZone: 'Europe/London' });
  await pressControl(t('prayer.nextDay'));
  await page.getByRole('button', { name: t('prayer.backToToday') }).scrollIntoViewIfNeeded();
});
defineScene('prayer-no-location', ({ openApp }) => openApp('prayer', { city: null }));
defineScene('prayer-offset-limited', async ({ openApp, pressControl, t }) => {
  await openApp('prayer', { ...RAMADAN, prayerSettings: { offsets: { maghrib: -10 } } });
  await pressControl(t('prayer.names.maghrib'));
});
defineScene('prayer-offset-planned-fast', async ({ openApp, pressControl, t }) => {
  await openApp('prayer', {
    prayerSettings: { offsets: { maghrib: -10 } },
    storedValues: { journalPlannedFasts: [{ date: '2027-01-09', kind: 'fasted' }] },
  });
  await pressControl(t('prayer.names.maghrib'));
});

defineScene('timetable-gregorian', ({ openApp }) => openApp('timetable'));
defineScene('timetable-ramadan', ({ openApp }) => openApp('timetable', RAMADAN));
defineScene('timetable-estimated', ({ openApp }) =>
  openApp('timetable', { ...POLAR_NIGHT, displaySettings: { timeFormat: '24' } }),
);
defineScene('timetable-share', async ({ openApp, pressControl, t }) => {
  await openApp('timetable', RAMADAN);
  await pressControl(t('timetable.share'));
});

defineScene('qibla-calibration', ({ openApp }) =>
  openApp('qibla', { fakes: { compass: { intensityMicrotesla: 90 } } }),
);
defineScene('qibla-aligned', ({ openApp }) =>
  openApp('qibla', { fakes: { compass: { magneticHeading: 131 } } }),
);
defineScene('qibla-no-compass', ({ openApp }) =>
  openApp('qibla', { fakes: { compass: { hasSensor: false } } }),
);
defineScene('qibla-near-kaaba', ({ openApp }) => openApp('qibla', { city: 'Makkah' }));
defineScene('qibla-at-kaaba', async ({ openApp, pressControl, t }) => {
  await openApp('location', {
    fakes: { geolocation: { position: { latitude: 21.4225, longitude: 39.8262 } } },
  });
  await pressControl(t('location.useGps'));
  await pressControl(t('qibla.title'));
});
defineScene('qibla-waiting', ({ openApp }) =>
  openApp('qibla', { fakes: { compass: { intensityMicrotesla: 0 } } }),
);
defineScene('qibla-about', async ({ openApp, pressControl, t }) => {
  await openApp('qibla');
  await pressControl(t('qibla.about'));
});
