import { defineScene } from '../support/define-scene';

const EVENING_OF_29_RAMADAN = { city: 'Karachi', now: '2027-03-09T14:48:00Z' };

defineScene('calendar-29-ramadan', ({ openApp }) => openApp('calendar', EVENING_OF_29_RAMADAN));
defineScene('calendar-dhul-hijjah', ({ openApp }) => openApp('calendar', { now: '2027-05-10T08:00:00Z' }));
defineScene('calendar-day', async ({ openApp, pressControl, t }) => {
  await openApp('calendar', EVENING_OF_29_RAMADAN);
  await pressControl(new RegExp(`^${t('occasions.names.eidAlFitr')}`));
});
defineScene('calendar-day-no-location', async ({ openApp, pressControl, t }) => {
  await openApp('calendar', { city: null });
  await pressControl(new RegExp(`^${t('calendar.today')},`));
});
defineScene('calendar-month-start', async ({ openApp, pressControl, t }) => {
  await openApp('calendar');
  await pressControl(new RegExp(`^${t('hijriCalendar.monthStart')}`));
});
defineScene('calendar-choice', async ({ openApp, pressControl, t }) => {
  await openApp('settings/hijri', { city: 'Kuala Lumpur' });
  await pressControl(new RegExp(t('hijriCalendar.automatic')));
});
defineScene('calendar-home-unanswered', async ({ openApp, page }) => {
  await openApp('', { city: 'Riyadh', now: '2027-03-09T07:00:00Z' });
  await page.getByRole('radio').last().scrollIntoViewIfNeeded();
});
defineScene('calendar-home-second-possible-eid', ({ openApp }) =>
  openApp('', { city: 'London', now: '2027-03-10T07:20:00Z' }),
);
defineScene('calendar-eid-answered', async ({ openApp, page }) => {
  await openApp('calendar', { city: 'London', now: '2027-03-09T07:20:00Z' });
  await page.getByRole('radio').first().click();
});
defineScene('calendar-home-answered', async ({ openApp, page }) => {
  await openApp('', { city: 'Kuala Lumpur', now: '2027-02-07T13:00:00Z' });
  await page.getByRole('radio').first().click();
});
defineScene('calendar-home-eid-answered', async ({ openApp, page }) => {
  await openApp('', { city: 'Jakarta', now: '2027-03-10T06:15:00+07:00' });
  await page.getByRole('radio').last().click();
});
