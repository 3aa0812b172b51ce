import { getDhikr } from '@remembrance/content/adhkar/catalog';
import { IFTAR_ID } from '@remembrance/content/adhkar/entry-ids';
import { screen } from '@testing-library/react-native';

import { DEFAULT_SUHOOR_ALARM } from '../../src/domain/alerts/suhoor-alarm';
import { addCivilDays } from '../../src/domain/calendar/civil-date';
import { getCivilDate } from '../../src/domain/calendar/local-time';
import { getWidgetContent } from '../../src/domain/widgets/widget-snapshot';
import { ANNOUNCEMENTS_OF_1448 as hijriAnnouncements } from '../create-test-calendar';
import { pressButton, pressByRole, relaunchApp, renderApp, runAndSettle } from '../render-app';

const IFTAR_SUPPLICATION = getDhikr(IFTAR_ID).text;

/** Cairo is at UTC+2 from November to April, and at UTC+3 in summer. */
const toWinterInstant = (date, time) => `${date}T${time}:00+02:00`;

const getCountdown = (name) => screen.getByRole('timer', { name });

const readWidget = ({ widgets, clock }) =>
  getWidgetContent(widgets.snapshot, 'NextPrayerWidget', clock.getNow());

const listSuhoorAlarms = ({ notifications }) =>
  notifications.listDelivered().filter(({ title }) => title === 'Time for suhoor');

describe.each([
  { hijriOffset: -1, eve: '2027-02-08', firstDay: '2027-02-09', lastDay: '2027-03-09', eid: '2027-03-10' },
  { hijriOffset: 0, eve: '2027-02-07', firstDay: '2027-02-08', lastDay: '2027-03-08', eid: '2027-03-09' },
  { hijriOffset: 1, eve: '2027-02-06', firstDay: '2027-02-07', lastDay: '2027-03-07', eid: '2027-03-08' },
])(
  'the announced Ramadan 1448 with a Hijri offset of $hijriOffset',
  ({ hijriOffset, eve, firstDay, lastDay, eid }) => {
    const renderAt = (date, time, options = {}) =>
      renderApp({
        now: toWinterInstant(date, time),
        prayerSettings: { hijriOffset, hijriAnnouncements },
        ...options,
      });

    it('counts down to Maghrib, not iftar, on the afternoon of the eve', async () => {
      const { services } = await renderAt(eve, '17:00');

      expect(getCountdown(/^Maghrib in/)).toBeOnTheScreen();
      expect(readWidget(services).title).toBe('Maghrib');
    });

    it('counts down to suhoor from the Maghrib of the eve, without the iftar supplication', async () => {
      const { services } = await renderAt(eve, '17:45');

      expect(getCountdown(/^Suhoor ends in/)).toBeOnTheScreen();
      expect(readWidget(services).title).toBe('Suhoor ends');
      expect(screen.queryByText(IFTAR_SUPPLICATION)).toBeNull();
    });

    it('counts down to iftar on the morning of a fasting day', async () => {
      const { services } = await renderAt(firstDay, '09:00');

      expect(getCountdown(/^Iftar in 8 hours/)).toBeOnTheScreen();
      expect(readWidget(services).title).toBe('Iftar');
    });

    it('offers the iftar supplication, and no further suhoor, at the Maghrib of the last day', async () => {
      const { services } = await renderAt(lastDay, '17:55');

      await runAndSettle(() => services.clock.advanceBy(30 * 60_000));

      expect(screen.getByText(IFTAR_SUPPLICATION)).toBeOnTheScreen();
      expect(getCountdown(/^Isha in/)).toBeOnTheScreen();
    });

    it('announces Eid and counts down to Fajr before midnight on its eve', async () => {
      const { services } = await renderAt(lastDay, '23:30');

      expect(screen.getByLabelText(/^Eid al-Fitr, Tomorrow · No fasting/)).toBeOnTheScreen();
      expect(getCountdown(/^Fajr in/)).toBeOnTheScreen();
      expect(readWidget(services).title).toBe('Fajr');
    });

    it('marks Eid and has no iftar countdown on it', async () => {
      const { services } = await renderAt(eid, '16:00');

      expect(screen.getByLabelText(/^Eid al-Fitr, Today · No fasting/)).toBeOnTheScreen();
      expect(getCountdown(/^Maghrib in/)).toBeOnTheScreen();
      expect(readWidget(services).title).toBe('Maghrib');
    });

    it('sounds the suhoor alarm on each of the 29 fasting days and on no other', async () => {
      const { services } = await renderAt('2027-02-04', '12:00', {
        link: 'ramadan',
        fakes: { notifications: { platform: 'android' } },
      });

      await pressByRole('switch', 'Suhoor alarm');
      services.clock.setNow('2027-03-13T00:00:00Z');

      const alarmDates = listSuhoorAlarms(services).map(({ time }) => getCivilDate(time, 'Africa/Cairo'));
      expect(alarmDates).toEqual(Array.from({ length: 29 }, (_, index) => addCivilDays(firstDay, index)));
    });
  },
);

describe('suhoor', () => {
  const FIRST_NIGHT = toWinterInstant('2027-02-07', '23:59');

  it('keeps its countdown across the first midnight', async () => {
    const { services } = await renderApp({ now: FIRST_NIGHT });

    await runAndSettle(() => services.clock.advanceBy(60_000));

    expect(getCountdown('Suhoor ends in 5 hours, 13 minutes, 5:13 AM, Imsak 5:03 AM')).toBeOnTheScreen();
  });

  it('ends at the calculated Fajr when the user has moved Fajr later', async () => {
    const { services } = await renderApp({
      now: toWinterInstant('2027-02-08', '05:13'),
      prayerSettings: { offsets: { fajr: 20 } },
    });

    expect(getCountdown(/^Iftar in/)).toBeOnTheScreen();
    expect(readWidget(services)).toMatchObject({ title: 'Iftar', footer: 'Fajr 5:33\u00a0AM' });
  });

  it('is on the Prayer tab in the evening before the first fast', async () => {
    await renderApp({ now: FIRST_NIGHT, link: 'prayer' });

    expect(screen.getByLabelText('Suhoor ends: 5:13 AM')).toBeOnTheScreen();
  });

  it('is not on the Prayer tab in the evening before Eid', async () => {
    await renderApp({
      now: toWinterInstant('2027-03-08', '21:00'),
      link: 'prayer',
      prayerSettings: { hijriAnnouncements },
    });

    expect(screen.queryByText('Suhoor ends')).toBeNull();
  });

  it('moves imsak, but not its end, with the imsak margin', async () => {
    await renderApp({ now: FIRST_NIGHT, link: 'ramadan' });

    await pressButton('Increase: Imsak margin');
    await pressButton('Back');

    expect(getCountdown(/5:13 AM, Imsak 5:02 AM$/)).toBeOnTheScreen();
  });

  it('sounds its alarm at the time that the screen shows', async () => {
    const { services } = await renderApp({ now: FIRST_NIGHT, link: 'ramadan' });

    await pressByRole('switch', 'Suhoor alarm');
    await pressButton('Increase: Before suhoor ends');
    services.clock.setNow(toWinterInstant('2027-02-08', '12:00'));

    expect(screen.getByText('Alarm at 4:23 AM')).toBeOnTheScreen();
    expect(listSuhoorAlarms(services).map(({ time }) => time)).toEqual([
      new Date(toWinterInstant('2027-02-08', '04:23')),
    ]);
  });

  it('keeps its alarm on after a relaunch', async () => {
    const { services } = await renderApp({ link: 'ramadan' });
    await pressByRole('switch', 'Suhoor alarm');

    await relaunchApp(services, { link: 'ramadan' });

    expect(screen.getByRole('switch', { name: 'Suhoor alarm' })).toBeChecked();
  });
});

describe('an opened suhoor alarm', () => {
  it.each([
    ['Ramadan', '2027-02-12', { suhoorAlarm: { ...DEFAULT_SUHOOR_ALARM, isEnabled: true } }],
    ['a planned fast', '2027-01-11', { journalPlannedFasts: [{ date: '2027-01-11', kind: 'fasted' }] }],
  ])('of %s shows the time left, whatever screen was open', async (_description, date, storedValues) => {
    const { services } = await renderApp({ now: toWinterInstant(date, '04:00'), link: 'more', storedValues });
    await pressButton(/^Reminders/);
    await runAndSettle(() => services.clock.advanceBy(45 * 60_000));

    await runAndSettle(() => services.notifications.openNotification(listSuhoorAlarms(services)[0]));

    expect(getCountdown(/^Suhoor ends in \d+ minutes/)).toBeOnTheScreen();
  });
});

describe('the Ramadan row on Home', () => {
  it.each([
    ['2027-02-07', '20:00', 'Ramadan, night 1'],
    ['2027-02-12', '12:00', 'Ramadan, day 5'],
  ])('on %s at %s reads "%s"', async (date, time, expectedTitle) => {
    await renderApp({ now: toWinterInstant(date, time) });

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it.each(['2027-02-06', '2027-02-07', '2027-03-09'])('is absent at noon on %s', async (date) => {
    await renderApp({ now: toWinterInstant(date, '12:00') });

    expect(screen.queryByText('Suhoor alarm off')).toBeNull();
  });

  it('leads to the suhoor alarm and shows its state', async () => {
    await renderApp({ now: toWinterInstant('2027-02-12', '12:00') });

    await pressButton(/Suhoor alarm off$/);
    await pressByRole('switch', 'Suhoor alarm');
    await pressButton('Back');

    expect(screen.getByText('Suhoor alarm on')).toBeOnTheScreen();
  });
});
