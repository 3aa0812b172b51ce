import { createTestAlerts } from '../../../test/create-test-alerts';
import {
  createMosqueCsv,
  createMosqueDays,
  createMosqueValues,
  createStoredTimetable,
} from '../../../test/mosque-fixtures';
import { BUILT_IN_REMINDERS } from '../../domain/reminders/default-reminders';
import { undoLastChangeAtom } from '../core/undo';
import { locationAtom } from '../location/location';
import { prayerScheduleAtom } from '../prayer/prayer-times';
import { mosqueAtom } from './mosque';
import { readTimetableFileAtom } from './read-import';
import { removeTimetableAtom, saveImportedRowsAtom } from './timetable';
import { noticeEndDateAtom } from './timetable-end';

const timetable = createStoredTimetable();
const storedValues = createMosqueValues({ timetable });

async function pickFile(pickedText: string | null) {
  const device = await createTestAlerts({ fakes: { backupFiles: { pickedText } } });
  return { ...device, result: await device.store.set(readTimetableFileAtom, device.store.get(locationAtom)) };
}

async function importTimetable() {
  const device = await pickFile(createMosqueCsv());
  await device.runAction(saveImportedRowsAtom, device.result.draft.reading.rows);
  return device;
}

describe('an import', () => {
  it('moves the adhan, which names the iqamah', async () => {
    const { deliverUntil } = await importTimetable();

    expect(deliverUntil('2027-01-09T18:00:00Z', 'Isha')).toMatchObject([
      { title: expect.stringContaining('6:40'), body: expect.stringContaining('Iqamah 7:00') },
    ]);
  });

  it('reaches the widgets', async () => {
    const { widgets } = await importTimetable();

    expect(JSON.stringify(widgets)).toMatch(/Saturday, 9 January, Fajr 5:16, [^"]*Isha 6:40/);
  });

  it.each([
    ['tooLarge', 'x'.repeat(5_000_001)],
    ['tooManyDays', createMosqueCsv(createMosqueDays('Cairo', '2027-01-01', 801))],
    ['pdf', '%PDF-1.7'],
    ['noTimes', 'Name,Phone'],
    ['timesMismatch', createMosqueCsv(createMosqueDays('London'))],
    ['ended', createMosqueCsv(createMosqueDays('Cairo', '2026-11-01'))],
  ])('is refused as %s', async (failure, text) => {
    expect((await pickFile(text)).result).toEqual({ failure });
  });

  it('has no failure when the picker is canceled', async () => {
    expect((await pickFile(null)).result).toEqual({});
  });
});

describe('a timetable that ends on 31 January', () => {
  it.each([
    ['2027-01-23', null],
    ['2027-01-24', '2027-01-31'],
    ['2027-02-07', '2027-01-31'],
    ['2027-02-08', null],
  ])('on %s has the notice date %s', async (today, expectedDate) => {
    const { store } = await createTestAlerts({ now: `${today}T10:00:00Z`, storedValues });

    expect(store.get(noticeEndDateAtom)).toBe(expectedDate);
  });

  it('sends a notification a week before', async () => {
    const { deliverUntil } = await createTestAlerts({ now: '2027-01-22T10:00:00Z', storedValues });

    expect(deliverUntil('2027-01-24T08:00:00Z', 'Your mosque’s timetable ends on 31 January')).toHaveLength(
      1,
    );
  });

  it('is replaced by calculated times after that date', async () => {
    const { store } = await createTestAlerts({ now: '2027-02-01T10:00:00Z', storedValues });

    expect(store.get(prayerScheduleAtom).todayTimes.importedTimeNames).toEqual([]);
  });

  it('returns on undo after a double tap removed it', async () => {
    const { store } = await createTestAlerts({ storedValues });
    store.set(removeTimetableAtom);
    store.set(removeTimetableAtom);

    store.set(undoLastChangeAtom);

    expect(store.get(mosqueAtom).timetable).toEqual(timetable);
  });
});

describe('from Thursday to Friday', () => {
  const scenario = {
    now: '2027-01-07T08:00:00Z',
    storedValues: createMosqueValues({
      iqamahRules: {
        dhuhr: { kind: 'fixed', minuteOfDay: 750 },
        jumuah: { kind: 'fixed', minuteOfDay: 780 },
      },
      alertLeadMinutes: { dhuhr: 10, jumuah: 30 },
    }),
  };

  it('alerts for the Dhuhr iqamah on Thursday only', async () => {
    const { deliverUntil } = await createTestAlerts(scenario);

    expect(deliverUntil('2027-01-08T20:00:00Z', 'Dhuhr iqamah in 10 minutes')).toHaveLength(1);
  });

  it('alerts 30 minutes before Jumu‘ah', async () => {
    const { deliverUntil } = await createTestAlerts(scenario);
    const countAlertsAt = (time: string) =>
      deliverUntil(`2027-01-08T${time}Z`, 'Jumu‘ah at your mosque').length;

    expect([countAlertsAt('10:29'), countAlertsAt('10:30')]).toEqual([0, 1]);
  });

  it('reminds of al-Kahf once, with a link to it', async () => {
    const reminder = { ...BUILT_IN_REMINDERS.find(({ id }) => id === 'friday-kahf'), isEnabled: true };
    const { deliverUntil } = await createTestAlerts({
      now: '2027-01-07T00:00:00Z',
      storedValues: { 'reminders/friday-kahf': reminder },
    });

    expect(deliverUntil('2027-01-08T20:00:00Z', 'Surah Al-Kahf')).toMatchObject([
      { link: 'quran/18?isShortcut=true' },
    ]);
  });

  it('names Friday’s adhan Jumu‘ah', async () => {
    const { deliverUntil } = await createTestAlerts(scenario);

    expect(deliverUntil('2027-01-08T20:00:00Z', 'Jumu‘ah · 12:0')).toHaveLength(1);
  });
});
