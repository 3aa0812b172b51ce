import { searchCities } from '@remembrance/content/cities/search-cities';

import { createCityLocation } from '../app/src/domain/location/user-location';
import { getDefaultPrayerSettings, type PrayerSettings } from '../app/src/domain/prayer/prayer-settings';
import { DEFAULT_DISPLAY_SETTINGS, type DisplaySettings } from '../app/src/domain/settings/display-settings';
import { encodeStoredValue } from '../app/src/domain/storage/stored-format';
import { STATE_MODULES } from '../app/src/state/state-modules';
import { DATA_KEY_PREFIX } from '../app/src/state/storage/repository';
import { createFakeServices, type FakeServices } from './fakes/create-fake-services';

/** The state of a fake phone before the app starts. */
export interface Scenario {
  /** An ISO instant. The default is Saturday 2027-01-09, 16:09 in Cairo. */
  now?: string;
  /** A city search query, or null for no location. The default is Cairo. */
  city?: string | null;
  /** The default is the city's. */
  deviceTimeZone?: string;
  /** Stores no location, so the app starts with its first-launch steps. */
  isFirstLaunch?: boolean;
  displaySettings?: Partial<DisplaySettings>;
  prayerSettings?: Partial<Omit<PrayerSettings, 'offsets'>> & {
    offsets?: Partial<PrayerSettings['offsets']>;
  };
  /** Values by storage key; a record of a collection has the key `<collection key>/<id>`. */
  storedValues?: Record<string, unknown>;
  /** In the preview, the origin of a real backend to use in place of the backup and media fakes. */
  apiUrl?: string;
  /** Fields to assign to the fakes: `{ network: { isConnected: false } }`. */
  fakes?: { [Name in keyof FakeServices]?: Partial<FakeServices[Name]> };
}

export const DEFAULT_NOW = '2027-01-09T14:09:18Z';

function storeValue({ storage }: FakeServices, key: string, value: unknown): void {
  const definitions = STATE_MODULES.flatMap((module) => module.storedDefinitions);
  const definition = definitions.find((candidate) => candidate.key === key.split('/')[0]);
  if (definition === undefined) throw new Error(`No state module defines the storage key "${key}"`);
  storage.entries.set(
    DATA_KEY_PREFIX + key,
    encodeStoredValue(definition.format.schema.parse(value), definition.format),
  );
}

export function createScenarioServices(scenario: Scenario = {}): FakeServices {
  const {
    now = DEFAULT_NOW,
    city: cityQuery = 'Cairo',
    isFirstLaunch,
    displaySettings,
    prayerSettings,
  } = scenario;
  const city = cityQuery === null || isFirstLaunch ? null : searchCities(cityQuery)[0];
  if (city === undefined) throw new Error(`No city matches scenario.city "${cityQuery}"`);

  const services = createFakeServices();
  services.clock.setNow(now);
  services.clock.timeZone = scenario.deviceTimeZone ?? city?.timeZone ?? 'Africa/Cairo';

  if (displaySettings)
    storeValue(services, 'displaySettings', { ...DEFAULT_DISPLAY_SETTINGS, ...displaySettings });
  if (city) storeValue(services, 'manualLocation', createCityLocation(city));
  if (!isFirstLaunch) {
    const defaults = getDefaultPrayerSettings(city?.countryCode ?? '');
    storeValue(services, 'prayerSettings', {
      ...defaults,
      ...prayerSettings,
      offsets: { ...defaults.offsets, ...prayerSettings?.offsets },
    });
    storeValue(services, 'onboardingStep', 'complete');
  }
  for (const [key, value] of Object.entries(scenario.storedValues ?? {})) storeValue(services, key, value);
  for (const [name, fields] of Object.entries(scenario.fakes ?? {}))
    Object.assign(services[name as keyof FakeServices], fields);
  return services;
}
