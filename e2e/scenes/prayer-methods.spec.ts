import { defineScene } from '../support/define-scene';

const TIMES_STEP = { storedValues: { onboardingStep: 'times' } };
const ADJUSTED_RAMADAN = {
  now: '2027-02-10T10:30:00Z',
  city: 'Makkah',
  prayerSettings: { offsets: { fajr: 15, isha: 5 } },
};

defineScene('methods-first-launch-france', ({ openApp }) => openApp('', { ...TIMES_STEP, city: 'Lyon' }));
defineScene('methods-first-launch-germany', async ({ openApp, page, t }) => {
  await openApp('', { ...TIMES_STEP, city: 'Berlin' });
  await page.getByText(t('prayer.timesStep.hint')).scrollIntoViewIfNeeded();
});
defineScene('methods-upgrade-notice', async ({ openApp, page, t }) => {
  await openApp('', {
    city: 'Amman',
    storedValues: { replacedPrayerDefaults: { method: 'MWL', madhab: 'shafi' } },
  });
  await page.getByText(t('prayer.upgrade.accept')).scrollIntoViewIfNeeded();
});
defineScene('methods-revision-notice', async ({ openApp, page, t }) => {
  await openApp('prayer', {
    city: 'Bandung',
    now: '2027-03-09T10:00:00+07:00',
    prayerSettings: { offsets: { maghrib: 4 } },
    storedValues: { retainedPrayerMethod: 'Kemenag' },
  });
  await page.getByRole('button', { name: t('common.close') }).scrollIntoViewIfNeeded();
});
defineScene('methods-regional-list', ({ openApp }) => openApp('settings/method', { city: 'Lyon' }));
defineScene('methods-asr-sheet', async ({ openApp, pressControl, t }) => {
  await openApp('prayer', { city: 'Baghdad' });
  await pressControl(t('prayer.names.asr'));
});
defineScene('methods-ramadan-isha-sheet', async ({ openApp, pressControl, t }) => {
  await openApp('prayer', ADJUSTED_RAMADAN);
  await pressControl(t('prayer.names.isha'));
});
defineScene('methods-offsets', async ({ openApp, page, t }) => {
  await openApp('prayer', ADJUSTED_RAMADAN);
  await page.getByRole('button', { name: t('prayer.offset.reset') }).scrollIntoViewIfNeeded();
});
defineScene('methods-suhoor-timetable', ({ openApp }) => openApp('timetable', ADJUSTED_RAMADAN));
defineScene('methods-shared-offsets', async ({ openApp, pressControl, page, t }) => {
  await openApp('timetable', ADJUSTED_RAMADAN);
  await pressControl(t('timetable.share'));
  await page.getByText(t('settings.methods.UmmAlQura')).last().scrollIntoViewIfNeeded();
});
