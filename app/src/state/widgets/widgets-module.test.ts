import { findDhikr } from '@remembrance/content/adhkar/catalog';
import { getMajorCity } from '@remembrance/content/cities/major-cities';
import fc from 'fast-check';

import { createTestStore, flushPromises } from '../../../test/create-test-store';
import { getCivilDate } from '../../domain/calendar/local-time';
import { createCityLocation } from '../../domain/location/user-location';
import { getPrayerPeriod } from '../../domain/prayer/prayer-period';
import { getCountdownTarget } from '../../domain/ramadan/countdown-target';
import { getWidgetContent, WIDGET_NAMES } from '../../domain/widgets/widget-snapshot';
import { refreshAppStore } from '../create-app-store';
import { setLocationAtom } from '../location/location';
import { prayerScheduleAtom } from '../prayer/prayer-times';
import { localeAtom } from '../settings/locale';
import { updateDisplaySettingsAtom, updatePrayerSettingsAtom } from '../settings/settings';

/** 14 days after the first midnight of the default scenario. */
const EXPIRY = '2027-01-22T22:00:00Z';

const readContent = ({ widgets, clock }, name, instant = clock.getNow()) =>
  getWidgetContent(widgets.snapshot, name, new Date(instant));

describe('the content of a snapshot', () => {
  it.each([
    ['Cairo', '2027-01-30T22:00:00Z', 'the start of Ramadan'],
    ['New York', '2027-03-03T05:00:00Z', 'Eid and a DST change'],
    ['Reykjavik', '2027-06-15T00:00:00Z', 'prayers after midnight'],
  ])('equals Home at any minute of 14 days in %s from %s, across %s', async (city, now) => {
    const { store, services } = await createTestStore({
      city,
      now,
      prayerSettings: { offsets: { fajr: 7 } },
    });
    const { location, calculateTimes } = store.get(prayerScheduleAtom);
    const { formatWeekdayAndDate } = store.get(localeAtom);

    fc.assert(
      fc.property(fc.nat(14 * 1440 - 61), (minuteCount) => {
        const instant = new Date(Date.parse(now) + minuteCount * 60_000);
        const period = getPrayerPeriod(instant, location.timeZone, calculateTimes);

        expect(readContent(services, 'NextPrayerWidget', instant).targetTimestamp).toBe(
          getCountdownTarget(instant, period, calculateTimes).time.getTime(),
        );
        expect(readContent(services, 'PrayerTimesWidget', instant).date).toBe(
          formatWeekdayAndDate(getCivilDate(instant, location.timeZone)),
        );
      }),
      { numRuns: 300 },
    );
  });

  it('has times until the last minute of day 14', async () => {
    const { services } = await createTestStore();

    expect(readContent(services, 'PrayerTimesWidget', '2027-01-22T21:59:00Z').date).toBe(
      'Friday, 22 January',
    );
  });

  it.each(WIDGET_NAMES)('makes %s ask to open the app after day 14', async (name) => {
    const { services } = await createTestStore();

    expect(readContent(services, name, EXPIRY).message).toBe('Open the app to refresh');
  });

  it('asks to open the app when the clock is set before its first day', async () => {
    const { services } = await createTestStore();

    expect(readContent(services, 'PrayerTimesWidget', '2027-01-08T12:00:00Z').kind).toBe('prompt');
  });

  it.each(WIDGET_NAMES)('makes %s ask to open the app before set-up', async (name) => {
    const { services } = await createTestStore({ isFirstLaunch: true });

    expect(readContent(services, name).message).toBe('Open the app to set it up');
  });

  it('has a remembrance without a location', async () => {
    const { services } = await createTestStore({ city: null });

    expect(readContent(services, 'RemembranceWidget').kind).toBe('remembrance');
  });

  it('names the weekday of the next Fajr after Isha', async () => {
    const { services } = await createTestStore({ now: '2027-01-09T21:45:00Z' });

    expect(readContent(services, 'PrayerTimesWidget').footer).toBe('Cairo · Fajr on Sunday 5:20\u00a0AM');
  });

  it('omits the Hijri date that the user hides', async () => {
    const { services } = await createTestStore({ displaySettings: { isHijriDateVisible: false } });

    expect(readContent(services, 'PrayerTimesWidget').hijriDate).toBe('');
  });

  it('marks estimated times', async () => {
    const { services } = await createTestStore({ city: 'Tromso', now: '2027-12-21T09:00:00Z' });

    expect(readContent(services, 'PrayerTimesWidget').footer).toContain('*\u00a0Estimated');
  });

  it('holds the whole catalog text of the dhikr that each remembrance links to', async () => {
    const { services } = await createTestStore();

    const contents = services.widgets.snapshot.timelines.RemembranceWidget.slice(0, -1).map(
      ({ content }) => content,
    );

    expect(contents).toHaveLength(56);
    for (const { url, text } of contents)
      expect(text).toBe(findDhikr(new URL(url).searchParams.get('dhikrId')).text);
  });
});

describe('rewriting the snapshot', () => {
  it('follows a new city', async () => {
    const { store, services } = await createTestStore();

    store.set(setLocationAtom, createCityLocation(getMajorCity('London')));
    await flushPromises();

    expect(readContent(services, 'PrayerTimesWidget').footer).toBe('London');
  });

  it('follows a change of madhab', async () => {
    const { store, services } = await createTestStore({ now: '2027-01-09T11:00:00Z' });

    store.set(updatePrayerSettingsAtom, { madhab: 'hanafi' });
    await flushPromises();

    expect(readContent(services, 'NextPrayerWidget')).toMatchObject({ title: 'Asr', time: '3:35\u00a0PM' });
  });

  it('follows a change of language', async () => {
    const { store, services } = await createTestStore();

    store.set(updateDisplaySettingsAtom, { language: 'ar' });
    await flushPromises();

    expect(readContent(services, 'NextPrayerWidget')).toMatchObject({ title: 'المغرب', time: '٥:١٢\u00a0م' });
  });

  it('adds a day at midnight', async () => {
    const { services } = await createTestStore({ now: '2027-01-09T21:59:30Z' });

    services.clock.advanceBy(30_000);
    await flushPromises();

    expect(readContent(services, 'PrayerTimesWidget', EXPIRY).date).toBe('Saturday, 23 January');
  });

  it('extends it in a background refresh', async () => {
    const { store, services } = await createTestStore();

    services.clock.setNow(EXPIRY);
    await refreshAppStore(store, 'background');

    expect(readContent(services, 'PrayerTimesWidget').date).toBe('Saturday, 23 January');
  });

  it('writes nothing while only minutes pass', async () => {
    const { services } = await createTestStore();

    services.clock.advanceBy(2 * 3_600_000);
    await flushPromises();

    expect(services.widgets.writeCount).toBe(1);
  });
});

describe('on the day that may be Eid', () => {
  const SCENARIO = { now: '2027-03-09T12:00:00+02:00' };

  it('marks the Hijri date as expected', async () => {
    const { services } = await createTestStore(SCENARIO);

    expect(readContent(services, 'PrayerTimesWidget').hijriDate).toBe('1 Shawwal (expected)');
  });

  it.each([
    ['iftar', '2027-03-09T12:00:00+02:00', /^If fasting$/],
    ['Isha', '2027-03-09T18:30:00+02:00', /^Fajr /],
  ])('has under %s, at %s, the footer %s', async (_title, instant, expectedFooter) => {
    const { services } = await createTestStore(SCENARIO);

    expect(readContent(services, 'NextPrayerWidget', instant).footer).toMatch(expectedFooter);
  });
});
