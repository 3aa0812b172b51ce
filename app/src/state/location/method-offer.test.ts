import { getMajorCity } from '@remembrance/content/cities/major-cities';

import { createScenarioServices } from '../../../../dev/scenario';
import { createTestStore } from '../../../test/create-test-store';
import { getDefaultPrayerSettings } from '../../domain/prayer/prayer-settings';
import { prayerSettingsAtom } from '../settings/settings';
import { chooseCityAtom } from './location';
import { methodOfferAtom } from './method-offer';

describe('the method of the country', () => {
  const createLocationStepStore = (storedValues = {}) =>
    createTestStore({ isFirstLaunch: true, storedValues: { onboardingStep: 'location', ...storedValues } });

  it('follows a corrected city in the first launch', async () => {
    const { store } = await createLocationStepStore();
    store.set(chooseCityAtom, getMajorCity('Lahore'));

    store.set(chooseCityAtom, getMajorCity('Cairo'));

    expect(store.get(prayerSettingsAtom)).toEqual(getDefaultPrayerSettings('EG'));
  });

  it('does not replace choices that were restored in the first launch', async () => {
    const prayerSettings = { ...getDefaultPrayerSettings('PK'), methodSource: 'user', madhabSource: 'user' };
    const { store } = await createLocationStepStore({ prayerSettings });

    store.set(chooseCityAtom, getMajorCity('London'));

    expect(store.get(prayerSettingsAtom)).toMatchObject({ method: 'Karachi', madhab: 'hanafi' });
  });

  it('is only offered at the first location after a restore of MWL', async () => {
    const { store } = await createTestStore({
      city: null,
      prayerSettings: { method: 'MWL', methodSource: 'user' },
    });

    store.set(chooseCityAtom, getMajorCity('Chicago'));

    expect(store.get(prayerSettingsAtom).method).toBe('MWL');
    expect(store.get(methodOfferAtom).settings.method).toBe('ISNA');
  });

  it('replaces unreadable prayer settings', async () => {
    const { entries } = createScenarioServices({ city: 'Lahore' }).storage;
    entries.set('data/prayerSettings', '{');

    const { store } = await createTestStore({ fakes: { storage: { entries } } });

    expect(store.get(prayerSettingsAtom)).toEqual(getDefaultPrayerSettings('PK'));
  });

  it('is not offered after a restore has moved the location out of that country', async () => {
    const { store } = await createTestStore({
      city: 'Istanbul',
      storedValues: { unofferedCountryCode: 'SA' },
    });

    expect(store.get(methodOfferAtom)).toBeNull();
  });
});
