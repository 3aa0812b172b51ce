import { defineScene } from '../support/define-scene';
import { expect } from '../support/fixtures';

const HOME_TIMES = {
  'first-night': '2027-02-07T19:30:00Z',
  fasting: '2027-02-27T13:40:00Z',
  'ordinary-day': '2027-02-12T12:20:00Z',
  iftar: '2027-02-10T15:42:00Z',
  'after-iftar': '2027-02-10T16:15:00Z',
  'last-iftar': '2027-03-08T16:05:00Z',
  arafah: '2027-05-15T08:00:00Z',
  'eid-al-adha': '2027-05-16T05:00:00Z',
};

for (const [state, textKey] of [
  ['first-night', 'occasions.names.ramadanStart'],
  ['fasting', 'occasions.lastTenNights'],
  ['ordinary-day', 'ramadan.homeRow.alarmOff'],
  ['iftar', 'ramadan.iftarTime'],
  ['after-iftar', 'ramadan.iftarSupplication'],
  ['last-iftar', 'occasions.names.eidAlFitr'],
  ['arafah', 'occasions.names.arafah'],
  ['eid-al-adha', 'occasions.editDate'],
] as const) {
  defineScene(`ramadan-home-${state}`, async ({ openApp, page, t }) => {
    await openApp('', { now: HOME_TIMES[state] });
    await page.getByText(t(textKey), { exact: true }).scrollIntoViewIfNeeded();
  });
}

defineScene('ramadan-iftar-adhan', ({ openApp }) =>
  openApp(`adhan/maghrib/${Date.parse(HOME_TIMES.iftar)}`, { now: HOME_TIMES.iftar }),
);
defineScene('ramadan-suhoor-opened', async ({ openApp, page, t }) => {
  await openApp('', { now: '2027-02-12T02:25:00Z' });
  await page.getByText(t('ramadan.homeRow.alarmOff')).evaluate((row) => row.scrollIntoView());
  await page.evaluate(() => window.fakes.notifications.openNotification({ link: '/' }));
  await expect(page.getByRole('timer')).toBeInViewport();
});
defineScene('ramadan-eid-greeting', async ({ openApp, pressControl, t }) => {
  await openApp('', { now: HOME_TIMES['eid-al-adha'] });
  await pressControl(t('occasions.shareGreeting'));
});

defineScene('ramadan-coming', ({ openApp }) => openApp('ramadan'));
defineScene('ramadan-no-location', ({ openApp }) => openApp('ramadan', { city: null }));
defineScene('ramadan-alarm', async ({ openApp, pressControl, t }) => {
  await openApp('ramadan', { now: HOME_TIMES.fasting });
  await pressControl(t('ramadan.alarm'), 'switch');
});
defineScene('ramadan-alarm-denied', async ({ openApp, pressControl, page, t }) => {
  await openApp('ramadan', {
    now: HOME_TIMES['first-night'],
    fakes: { alertPermissions: { notifications: 'denied' } },
  });
  await pressControl(t('ramadan.alarm'), 'switch');
  await page.getByRole('button', { name: t('common.openSettings') }).scrollIntoViewIfNeeded();
});
defineScene('ramadan-occasions', async ({ openApp, page, t }) => {
  await openApp('ramadan');
  await page.getByText(t('occasions.comingFooter')).scrollIntoViewIfNeeded();
});

defineScene('ramadan-timetable-last-ten', ({ openApp }) =>
  openApp('ramadan/timetable', { now: HOME_TIMES.fasting }),
);
defineScene('ramadan-timetable-hajj', ({ openApp }) =>
  openApp('timetable?calendar=hijri', { now: HOME_TIMES.arafah }),
);
