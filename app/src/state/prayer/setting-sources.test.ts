import { createTestStore } from '../../../test/create-test-store';
import { NO_OFFSETS } from '../../domain/prayer/prayer-settings';
import { undoLastChangeAtom } from '../core/undo';
import { locationAtom, setLocationAtom } from '../location/location';
import { answerMethodOfferAtom, methodOfferAtom } from '../location/method-offer';
import { prayerSettingsAtom, updatePrayerSettingsAtom } from '../settings/settings';
import { repositoryAtom } from '../storage/repository';
import { retainedMethodAtom, timesBeforeRevisionAtom } from './method-revision';
import { resetOffsetsAtom } from './offsets';
import { answerUpgradeNoticeAtom, upgradeNoticeAtom } from './settings-upgrade';

const VERSION_1_SETTINGS = {
  method: 'MWL',
  customAngles: { fajr: 18, isha: 17 },
  madhab: 'shafi',
  highLatitudeRule: 'angle',
  offsets: NO_OFFSETS,
  hijriOffset: 0,
  imsakMarginMinutes: 10,
};

async function chooseCity(store, city: string) {
  store.set(setLocationAtom, (await createTestStore({ city })).store.get(locationAtom));
}

async function relaunchStore({ store, services }, changedEntries = []) {
  await store.get(repositoryAtom).flushWrites();
  const entries = new Map([...services.storage.entries, ...changedEntries]);
  return createTestStore({ fakes: { storage: { entries } } });
}

async function upgradeStore(city: string | null, changes = {}) {
  const text = JSON.stringify({ version: 1, value: { ...VERSION_1_SETTINGS, ...changes } });
  return relaunchStore(await createTestStore({ city }), [['data/prayerSettings', text]]);
}

describe('the first location', () => {
  it('sets the madhab of its country after an unrelated setting was changed and changed back', async () => {
    const { store } = await createTestStore({
      isFirstLaunch: true,
      storedValues: { onboardingStep: 'complete' },
    });
    store.set(updatePrayerSettingsAtom, { hijriOffset: 1 });
    store.set(updatePrayerSettingsAtom, { hijriOffset: 0 });

    await chooseCity(store, 'Karachi');

    expect(store.get(prayerSettingsAtom)).toMatchObject({ method: 'Karachi', madhab: 'hanafi' });
  });

  it('keeps a madhab that the user chose, even the initial one', async () => {
    const { store } = await createTestStore({ city: null });
    store.set(updatePrayerSettingsAtom, { madhab: 'shafi' });

    await chooseCity(store, 'Karachi');

    expect(store.get(prayerSettingsAtom)).toMatchObject({ method: 'Karachi', madhab: 'shafi' });
  });
});

describe('the upgrade from version 1', () => {
  it('moves an unchanged default to the method and madhab of the country', async () => {
    const { store } = await upgradeStore('Moscow');

    expect(store.get(prayerSettingsAtom)).toMatchObject({
      method: 'Russia',
      methodSource: 'country',
      madhab: 'hanafi',
      madhabSource: 'country',
    });
  });

  it.each([
    { method: 'Egyptian' },
    { highLatitudeRule: 'seventh' },
    { offsets: { ...NO_OFFSETS, maghrib: 6 } },
  ])('keeps the method of a user who chose %j', async (changes) => {
    const { store } = await upgradeStore('Amman', changes);

    expect(store.get(prayerSettingsAtom)).toMatchObject({ method: 'MWL', methodSource: 'user', ...changes });
  });

  it('keeps a chosen madhab under the new method', async () => {
    const { store } = await upgradeStore('Amman', { madhab: 'hanafi' });

    expect(store.get(prayerSettingsAtom)).toMatchObject({ method: 'Jordan', madhab: 'hanafi' });
  });

  it('offers the method of the country where offsets keep the old default', async () => {
    const { store } = await upgradeStore('Amman', { offsets: { ...NO_OFFSETS, fajr: 2 } });

    expect(store.get(methodOfferAtom).settings.method).toBe('Jordan');
  });

  it('completes at the first location', async () => {
    const { store } = await upgradeStore(null);

    await chooseCity(store, 'Amman');

    expect(store.get(prayerSettingsAtom).method).toBe('Jordan');
  });

  it('shows no notice where the default is unchanged', async () => {
    const { store } = await upgradeStore('Cairo', { method: 'Egyptian' });

    expect(store.get(upgradeNoticeAtom)).toBeNull();
  });

  it('keeps an unanswered notice across a relaunch', async () => {
    const { store } = await relaunchStore(await upgradeStore('Amman'));

    expect(store.get(upgradeNoticeAtom)).toEqual({ method: 'MWL', madhab: 'shafi' });
  });

  it('does not repeat an answered notice', async () => {
    const device = await upgradeStore('Amman');
    device.store.set(answerUpgradeNoticeAtom, true);

    const { store } = await relaunchStore(device);

    expect(store.get(upgradeNoticeAtom)).toBeNull();
  });

  it('restores the previous method when the notice is declined', async () => {
    const { store } = await upgradeStore('Moscow');

    store.set(answerUpgradeNoticeAtom, false);

    expect(store.get(prayerSettingsAtom)).toMatchObject({
      method: 'MWL',
      methodSource: 'user',
      madhab: 'shafi',
    });
  });
});

describe('the notice about a method that an upgrade revised', () => {
  it.each([
    ['Bandung', 'Kemenag', 'maghrib', '2027-01-09T11:15:00Z'],
    ['Berlin', 'Turkey', 'isha', '2027-01-09T17:11:00Z'],
  ])('has in %s, under %s, the %s of version 1', async (city, method, name, expectedTime) => {
    const { store } = await upgradeStore(city, { method });

    expect(store.get(timesBeforeRevisionAtom)[name]).toEqual(new Date(expectedTime));
  });

  it('is absent where no prayer moved by two minutes', async () => {
    const { store } = await upgradeStore('Jakarta', { method: 'Kemenag' });

    expect(store.get(timesBeforeRevisionAtom)).toBeNull();
  });

  it('is absent for a new user', async () => {
    const { store } = await createTestStore({ city: 'Bandung' });

    expect(store.get(timesBeforeRevisionAtom)).toBeNull();
  });

  it('is not repeated once dismissed', async () => {
    const device = await upgradeStore('Bandung', { method: 'Kemenag' });
    device.store.set(retainedMethodAtom, null);

    const { store } = await relaunchStore(device);

    expect(store.get(timesBeforeRevisionAtom)).toBeNull();
  });
});

describe('the offer of a method', () => {
  it('is not repeated once declined', async () => {
    const { store } = await createTestStore();
    await chooseCity(store, 'Jeddah');
    store.set(answerMethodOfferAtom, false);

    await chooseCity(store, 'Cairo');
    await chooseCity(store, 'Jeddah');

    expect(store.get(methodOfferAtom)).toBeNull();
  });

  it('is still made in another country', async () => {
    const { store } = await createTestStore();
    await chooseCity(store, 'Jeddah');
    store.set(answerMethodOfferAtom, false);

    await chooseCity(store, 'Karachi');

    expect(store.get(methodOfferAtom).settings).toMatchObject({ method: 'Karachi', madhab: 'hanafi' });
  });

  it('keeps a madhab that the user chose', async () => {
    const { store } = await createTestStore({ prayerSettings: { madhab: 'hanafi' } });

    await chooseCity(store, 'Jeddah');

    expect(store.get(methodOfferAtom).settings.madhab).toBe('hanafi');
  });
});

it('restores the offsets with one Undo after a double tap on Reset', async () => {
  const { store } = await createTestStore({ prayerSettings: { offsets: { fajr: 2, isha: -3 } } });
  store.set(resetOffsetsAtom);
  store.set(resetOffsetsAtom);

  store.set(undoLastChangeAtom);

  expect(store.get(prayerSettingsAtom).offsets).toMatchObject({ fajr: 2, isha: -3 });
});
