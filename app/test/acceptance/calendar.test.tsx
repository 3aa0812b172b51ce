import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { DEFAULT_SUHOOR_ALARM } from '../../src/domain/alerts/suhoor-alarm';
import { getWidgetContent } from '../../src/domain/widgets/widget-snapshot';
import { pressButton, pressByRole, relaunchApp, renderApp, runAndSettle } from '../render-app';
import { restoreOnNewPhone } from '../restore-on-new-phone';

const KUALA_LUMPUR = { city: 'Kuala Lumpur', utcOffset: '+08:00' };
const RIYADH = { city: 'Riyadh', utcOffset: '+03:00' };

const renderAt = ({ city, utcOffset }, localTime, options = {}) =>
  renderApp({
    city,
    now: `${localTime}:00${utcOffset}`,
    storedValues: { suhoorAlarm: { ...DEFAULT_SUHOOR_ALARM, isEnabled: true } },
    ...options,
  });

/** Moves the clock to `instant` without running the app's timers, then relaunches the app. */
async function reopenAt(services, instant) {
  services.clock.setNow(instant);
  const hasSoundedAlarm = services.notifications
    .listDelivered()
    .some(({ title }) => title === 'Time for suhoor');
  const widget = getWidgetContent(services.widgets.snapshot, 'PrayerTimesWidget', new Date(instant));
  await relaunchApp(services);
  return { hasSoundedAlarm, widgetDate: widget.hijriDate };
}

// Malaysia predicts 29 days of Sha‘ban 1448 and 30 of Ramadan; Umm al-Qura predicts 30 and 29.
describe.each([
  {
    ...KUALA_LUMPUR,
    date: '2027-02-07',
    nextDate: '2027-02-08',
    question: 'Has Ramadan been announced?',
    cases: [
      { answer: null, hijriDate: '1 Ramadan 1448', mayBeFast: true },
      { answer: /^Starts tomorrow/, hijriDate: '1 Ramadan 1448', mayBeFast: true },
      { answer: /^The day after/, hijriDate: '30 Sha‘ban 1448', mayBeFast: false },
    ],
  },
  {
    ...RIYADH,
    date: '2027-02-06',
    nextDate: '2027-02-07',
    question: 'Has Ramadan been announced?',
    cases: [
      { answer: null, hijriDate: '30 Sha‘ban 1448', mayBeFast: true },
      { answer: /^Starts tomorrow/, hijriDate: '1 Ramadan 1448', mayBeFast: true },
      { answer: /^The day after/, hijriDate: '30 Sha‘ban 1448', mayBeFast: false },
    ],
  },
  {
    ...KUALA_LUMPUR,
    date: '2027-03-08',
    nextDate: '2027-03-09',
    question: 'Has Eid been announced?',
    cases: [
      { answer: null, hijriDate: '30 Ramadan 1448', mayBeFast: true },
      { answer: /^Eid is tomorrow/, hijriDate: '1 Shawwal 1448', mayBeFast: false, isEid: true },
      { answer: /^One more fast/, hijriDate: '30 Ramadan 1448', mayBeFast: true },
    ],
  },
  {
    ...RIYADH,
    date: '2027-03-08',
    nextDate: '2027-03-09',
    question: 'Has Eid been announced?',
    cases: [
      { answer: null, hijriDate: '1 Shawwal 1448', mayBeFast: true },
      { answer: /^Eid is tomorrow/, hijriDate: '1 Shawwal 1448', mayBeFast: false, isEid: true },
      { answer: /^One more fast/, hijriDate: '30 Ramadan 1448', mayBeFast: true },
    ],
  },
])('the 29th on $date in $city', ({ date, nextDate, question, cases, ...location }) => {
  it('asks nothing before Maghrib', async () => {
    await renderAt(location, `${date}T17:00`);

    expect(screen.queryByText(question)).toBeNull();
  });

  it('shows the question on Home from Maghrib', async () => {
    const { services } = await renderAt(location, `${date}T17:00`);

    await runAndSettle(() => services.clock.advanceBy(150 * 60_000));

    expect(screen.getByText(question)).toBeOnTheScreen();
  });

  it.each(cases)(
    'with the answer $answer and the app closed overnight, is followed by $hijriDate',
    async ({ answer, hijriDate, mayBeFast, isEid = false }) => {
      const { services } = await renderAt(location, `${date}T21:00`);
      if (answer) await pressByRole('radio', answer);

      const overnight = await reopenAt(services, `${nextDate}T10:00:00${location.utcOffset}`);

      expect(screen.getByText(answer ? hijriDate : `${hijriDate} (expected)`)).toBeOnTheScreen();
      expect({
        ...overnight,
        showsIftar: screen.queryByRole('timer', { name: /^Iftar in/ }) !== null,
        showsNoFasting: screen.queryByText(/No fasting/) !== null,
        showsQuestion: screen.queryByText(question) !== null,
      }).toEqual({
        hasSoundedAlarm: mayBeFast,
        widgetDate: answer ? hijriDate : hijriDate.replace('1448', '(expected)'),
        showsIftar: mayBeFast,
        showsNoFasting: isEid,
        showsQuestion: answer === null,
      });
    },
  );
});

describe('without an answer', () => {
  it('marks Eid as expected and iftar as conditional on the day that may be either', async () => {
    await renderAt(RIYADH, '2027-03-09T10:00');

    expect(screen.getByLabelText(/^Eid al-Fitr, Expected today/)).toBeOnTheScreen();
    expect(screen.getByRole('timer', { name: /If fasting$/ })).toBeOnTheScreen();
  });

  it('recommends no fast on the second day that may be Eid', async () => {
    await renderAt(RIYADH, '2027-03-10T10:00');

    expect(screen.queryByText(/Six days of Shawwal/)).toBeNull();
  });

  it('gives the expected date no fill of its own', async () => {
    await renderAt(RIYADH, '2027-02-06T21:00');

    const [earlyAnswer, expectedAnswer] = screen.getAllByRole('radio');
    expect(expectedAnswer).toHaveStyle(StyleSheet.flatten(earlyAnswer.props.style));
  });

  it('does not celebrate the expected Eid', async () => {
    await renderAt(RIYADH, '2027-03-09T10:00');

    expect(screen.queryByText('عيد مبارك')).toBeNull();
  });

  it('still takes the answer on that second day', async () => {
    await renderAt(RIYADH, '2027-03-10T10:00');

    await pressByRole('radio', /^Wednesday/);

    expect(screen.getByLabelText(/^Eid al-Fitr, Today · No fasting/)).toBeOnTheScreen();
  });
});

describe('an answer', () => {
  it('replaces the question on Home with the Eid card alone', async () => {
    await renderAt(KUALA_LUMPUR, '2027-03-10T08:00');

    await pressByRole('radio', /^Wednesday/);

    expect(screen.queryByText('Has Eid been announced?')).toBeNull();
    expect(screen.getAllByText(/Eid Mubarak|^Eid on/).map(({ children }) => children.join(''))).toEqual([
      'Today · No fasting. Eid Mubarak!',
    ]);
  });

  it('can be changed from its row on Home', async () => {
    await renderAt(KUALA_LUMPUR, '2027-03-09T10:00');
    await pressByRole('radio', /^One more fast/);

    await pressButton(/^Eid on 10 Mar/);
    await pressByRole('radio', /^Eid is today/);

    expect(screen.getByRole('button', { name: /^Today, 1 Shawwal/ })).toBeOnTheScreen();
  });

  it('is confirmed in the calendar without a reference to the calendar', async () => {
    await renderAt(KUALA_LUMPUR, '2027-03-09T10:00', { link: 'calendar' });

    await pressByRole('radio', /^Eid is today/);

    expect(screen.getByText('Eid is on Tuesday, 9 March.')).toBeOnTheScreen();
  });

  it('can be changed from the Eid card', async () => {
    await renderAt(KUALA_LUMPUR, '2027-03-09T10:00');
    await pressByRole('radio', /^Eid is today/);

    await pressButton('Edit date');
    await pressByRole('radio', /^One more fast/);

    expect(screen.getByRole('button', { name: /^Today, 30 Ramadan/ })).toBeOnTheScreen();
  });

  it('can be changed in the calendar after a relaunch', async () => {
    const { services } = await renderAt(KUALA_LUMPUR, '2027-03-09T10:00');
    await pressByRole('radio', /^Eid is today/);
    await relaunchApp(services, { link: 'calendar' });

    await pressByRole('radio', /^One more fast/);

    expect(screen.getByRole('button', { name: /^Today, 30 Ramadan/ })).toBeOnTheScreen();
  });

  it('returns after a restore', async () => {
    const app = await renderAt(KUALA_LUMPUR, '2027-03-08T21:00');
    await pressByRole('radio', /^Eid is tomorrow/);

    await restoreOnNewPhone(app, { now: '2027-03-09T10:00:00+08:00' });

    expect(screen.getByLabelText(/^Eid al-Fitr, Today · No fasting/)).toBeOnTheScreen();
  });
});

describe('the calendar screen', () => {
  it('opens from the date on Home, with both dates of today', async () => {
    await renderApp();

    await pressButton(/^1 Sha‘ban 1448/);

    expect(screen.getByRole('button', { name: 'Today, 1 Sha‘ban, Saturday, 9 January' })).toBeOnTheScreen();
  });

  it('marks the odd nights of the last ten', async () => {
    await renderApp({ link: 'calendar' });

    await pressButton('Next month');

    const days = screen
      .getAllByLabelText(/Night \d+ of Ramadan$/)
      .map(({ props }) => parseInt(props.accessibilityLabel));
    expect(days).toEqual([21, 23, 25, 27, 29]);
  });

  it('starts the week on the first day of the region', async () => {
    await renderApp({ link: 'calendar', fakes: { deviceLocale: { firstWeekday: 1 } } });

    const [firstHeading] = screen.getAllByText(/^(Sat|Sun|Mon)$/, { includeHiddenElements: true });
    expect(firstHeading).toHaveTextContent('Mon');
  });

  it('opens the times of a day', async () => {
    await renderApp({ link: 'calendar', now: '2027-02-20T10:00:00Z' });

    await pressButton(/^1 Ramadan, Monday, 8 February/);

    expect(screen.getByLabelText('Suhoor ends: 5:13 AM')).toBeOnTheScreen();
  });

  it('corrects the start of another month', async () => {
    await renderApp({ link: 'calendar', now: '2027-05-16T10:00:00Z' });

    await pressButton(/^First day of the month/);
    await pressByRole('radio', 'Saturday, 8 May');
    await pressButton('Close');

    expect(screen.getByRole('button', { name: /^Today, 9 Dhul-Hijjah, .*Day of Arafah$/ })).toBeOnTheScreen();
  });

  it('follows a calendar that the user chooses', async () => {
    await renderAt(RIYADH, '2027-03-20T10:00', { link: 'calendar' });

    await pressButton('Calendar settings');
    await pressButton(/^Calendar.*Umm al-Qura/);
    await pressByRole('radio', 'Pakistan');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: /^Today, 11 Shawwal/ })).toBeOnTheScreen();
  });
});
