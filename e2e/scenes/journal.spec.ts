import type { JournalDay, PrayerStatus } from '../../app/src/domain/journal/journal-day';
import { createJournalValues, fillDays } from '../../dev/journal-values';
import { defineScene } from '../support/define-scene';

function createDay(dayIndex: number): Partial<JournalDay> {
  const chooseStatus = (interval: number, status?: PrayerStatus) =>
    dayIndex % interval === 0 ? status : 'onTime';
  return {
    prayers: {
      fajr: chooseStatus(6, 'madeUp'),
      dhuhr: chooseStatus(2, 'congregation'),
      asr: chooseStatus(11, 'missed'),
      maghrib: chooseStatus(3, 'congregation'),
      isha: chooseStatus(13),
    },
    activities: dayIndex % 4 === 0 ? ['morning'] : ['morning', 'evening', 'witr', 'tarawih'],
    readPageCount: (dayIndex % 3) * 10,
    fast: dayIndex % 7 === 2 || dayIndex % 7 === 5 ? 'fasted' : undefined,
  };
}

const SHABAN_DAYS = {
  ...fillDays({ startDate: '2027-01-09', dayCount: 27 }, createDay),
  '2027-02-05': {
    prayers: { fajr: 'onTime', dhuhr: 'congregation' },
    activities: ['morning'],
    readPageCount: 4,
  },
} satisfies Record<string, Partial<JournalDay>>;
const SHABAN = {
  now: '2027-02-05T14:20:00Z',
  storedValues: createJournalValues(SHABAN_DAYS, { optionalPrayers: ['witr'] }),
};
const PAUSED = {
  now: '2027-02-12T14:20:00Z',
  storedValues: { ...SHABAN.storedValues, journalPause: { startDate: '2027-02-08', muteEnd: null } },
};

defineScene('journal-home', async ({ openApp, page }) => {
  await openApp('', SHABAN);
  await page.getByRole('checkbox').last().click();
});
defineScene('journal-prayer-statuses', async ({ openApp, page }) => {
  await openApp('', SHABAN);
  await page.getByRole('checkbox').first().hover();
  await page.mouse.down();
  await page.getByRole('radio').first().waitFor();
});
defineScene('journal-first-day', ({ openApp }) => openApp('journal'));
defineScene('journal-week', ({ openApp }) => openApp('journal', SHABAN));
defineScene('journal-empty-month', async ({ openApp, pressControl, page, t }) => {
  await openApp('journal', SHABAN);
  await pressControl(t('timetable.previousMonth'));
  await page.getByText(t('journal.makeUp.prayers')).scrollIntoViewIfNeeded();
});
defineScene('journal-day', async ({ openApp, page, t }) => {
  await openApp('journal', SHABAN);
  await page
    .getByRole('button', { name: t('journal.pagesRead', { count: 4 }) })
    .first()
    .click();
});
defineScene('journal-day-first', async ({ openApp, pressControl, t }) => {
  await openApp('journal');
  await pressControl(t('journal.firstDay.action'));
});
defineScene('journal-day-choices', async ({ openApp, page, pressControl, t }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp('journal', { displaySettings: { textScalePercent: 200 } });
  await pressControl(t('journal.firstDay.action'));
  await pressControl(t('journal.notLogged'));
});
defineScene('journal-day-fast', async ({ openApp, pressControl, t }) => {
  await openApp('journal');
  await pressControl(t('journal.firstDay.action'));
  await pressControl(t('journal.fasts.statuses.makeUp'), 'radio');
});
defineScene('journal-pause-sheet', async ({ openApp, pressControl, t }) => {
  await openApp('journal', SHABAN);
  await pressControl(t('journal.pause.title'));
});
defineScene('journal-pause-started', async ({ openApp, page, pressControl, t }) => {
  await openApp('journal', SHABAN);
  await pressControl(t('journal.pause.title'));
  await pressControl(t('journal.pause.confirm'));
  await page.getByText(t('journal.pause.active')).waitFor();
});
defineScene('journal-paused', ({ openApp }) => openApp('journal', PAUSED));
defineScene('journal-resumed', async ({ openApp, pressControl, t }) => {
  await openApp('journal', PAUSED);
  await pressControl(t('journal.pause.resume'));
});
defineScene('journal-ramadan-summary', ({ openApp }) => {
  const days = fillDays({ startDate: '2027-02-08', dayCount: 29 }, (dayIndex) => ({
    ...createDay(dayIndex),
    fast: 'fasted',
  }));
  return openApp('journal', { now: '2027-03-10T10:00:00Z', storedValues: createJournalValues(days) });
});
defineScene('journal-owed-prayers', ({ openApp }) => openApp('journal/make-up/prayers', SHABAN));
defineScene('journal-owed-prayers-empty', ({ openApp }) => openApp('journal/make-up/prayers'));
defineScene('journal-earlier-prayers', async ({ openApp, pressControl, t }) => {
  await openApp('journal/make-up/prayers');
  await pressControl(t('journal.makeUp.addEarlier'));
});
defineScene('journal-earlier-total', async ({ openApp, page, pressControl, t }) => {
  const journalPrayerBalances = { fajr: { startingCount: 350, madeUpCount: 0 } };
  await openApp('journal/make-up/prayers', { storedValues: { journalPrayerBalances } });
  await pressControl(t('journal.makeUp.earlierPrayers'));
  await pressControl(t('journal.makeUp.remaining', { total: 350 }));
  await page.getByRole('textbox').waitFor();
});
defineScene('journal-fast-before-fajr', async ({ openApp, page, t }) => {
  await openApp('journal', { ...SHABAN, city: 'London', now: '2027-02-13T00:30:00Z' });
  await page.getByRole('button', { name: t('journal.fasts.yesterday.fasted') }).scrollIntoViewIfNeeded();
});
defineScene('journal-owed-fasts', ({ openApp }) =>
  openApp('journal/make-up/fasts', { storedValues: { journalStartingFastCount: 3 } }),
);
defineScene('journal-plan', ({ openApp }) =>
  openApp('journal/fasts', {
    now: '2027-05-12T10:00:00Z',
    storedValues: { journalPlannedFasts: [{ date: '2027-05-13', kind: 'fasted' }] },
  }),
);
defineScene('journal-settings', ({ openApp }) => openApp('journal/settings', SHABAN));
