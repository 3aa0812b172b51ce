import { expect, test } from '../support/fixtures';

const PRAYERS = ['Fajr', '(Dhuhr|Jumu‘ah)', 'Asr', 'Maghrib', 'Isha'];

/** Each authority's times, as reproduced by MihrabHQ/mihrab-methods. */
const OFFICIAL_DAYS = [
  {
    city: 'Algiers',
    timeZone: 'Africa/Algiers',
    date: '2027-01-22',
    utcOffset: '+01:00',
    times: '06:27 13:00 15:43 18:06 19:28',
  },
  {
    city: 'Tunis',
    timeZone: 'Africa/Tunis',
    date: '2027-02-07',
    utcOffset: '+01:00',
    times: '05:48 12:40 15:28 17:54 19:20',
  },
  {
    city: 'Bandung',
    timeZone: 'Asia/Jakarta',
    date: '2027-02-19',
    utcOffset: '+07:00',
    times: '04:38 12:07 15:16 18:20 19:26',
  },
  {
    city: 'Colombo',
    timeZone: 'Asia/Colombo',
    date: '2027-01-10',
    utcOffset: '+05:30',
    times: '05:04 12:19 15:41 18:12 19:25',
  },
  {
    city: 'Moscow',
    timeZone: 'Europe/Moscow',
    date: '2026-10-22',
    utcOffset: '+03:00',
    times: '05:09 12:16 15:20 17:15 19:11',
    hasTimesStep: true,
  },
];

for (const { city, timeZone, date, utcOffset, times, hasTimesStep } of OFFICIAL_DAYS) {
  test(`a new user in ${city} gets the official times`, async ({ page, openApp, pressControl }) => {
    const clocks = times.split(' ');
    const toTimestamp = (clock: string) => Date.parse(`${date}T${clock}${utcOffset}`);
    const patterns = PRAYERS.map((prayer, index) => `${prayer},? ${clocks[index]}`);

    await test.step('complete the first launch', async () => {
      await openApp('', {
        isFirstLaunch: true,
        now: `${date}T01:00${utcOffset}`,
        deviceTimeZone: timeZone,
        displaySettings: { timeFormat: '24' },
      });
      await pressControl('Continue');
      await page.getByRole('searchbox').fill(city);
      await pressControl(new RegExp(`^${city}`));
      if (hasTimesStep) await pressControl('Continue');
      await pressControl(/^(Allow notifications|Continue)$/);
    });

    await test.step('read the Prayer tab', async () => {
      await pressControl('Prayer', 'tab');
      // Before Fajr, the row marked "Now" is yesterday's Isha.
      for (const pattern of patterns) {
        await expect(page.getByRole('button', { name: new RegExp(`^${pattern}(?!, Now)`) })).toBeVisible();
      }
    });

    await test.step('read the timetable', async () => {
      await pressControl('Monthly timetable');
      await expect(page.getByLabel(new RegExp(`^Today.*${patterns.join('.*')}`))).toBeVisible();
    });

    await test.step('receive the adhans', async () => {
      const adhanTimestamps = await page.evaluate((endOfDay) => {
        const { clock, notifications } = window.fakes;
        clock.setNow(endOfDay);
        return notifications
          .listDelivered()
          .filter(({ link }) => link.startsWith('adhan/'))
          .map(({ time }) => time.getTime());
      }, `${date}T23:59${utcOffset}`);
      expect(adhanTimestamps).toEqual(clocks.map(toTimestamp));
    });
  });
}

test('a double tap on the first Continue stops at the location step', async ({ page, openApp }) => {
  await openApp('', { isFirstLaunch: true });

  await page.getByRole('button', { name: 'Continue' }).dblclick({ delay: 60 });

  await expect(page.getByLabel('Step 2 of 3')).toBeVisible();
});
