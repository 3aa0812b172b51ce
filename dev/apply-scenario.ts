import { getMajorCity } from '@remembrance/content/cities/major-cities';
import * as v from 'valibot';

import { createCityLocation } from '../app/src/domain/location/user-location';
import { applyUserChanges, getDefaultPrayerSettings } from '../app/src/domain/prayer/prayer-settings';
import { DEFAULT_DISPLAY_SETTINGS } from '../app/src/domain/settings/display-settings';
import { encodeStoredValue } from '../app/src/domain/storage/stored-format';
import { STATE_MODULES } from '../app/src/state/state-modules';
import { DATA_KEY_PREFIX } from '../app/src/state/storage/repository';
import type { FakeServices } from './fakes/create-fake-services';
import type { Scenario } from './scenario';

export const DEFAULT_NOW = '2027-01-09T14:09:18Z';

function storeValue({ storage }: FakeServices, key: string, value: unknown): void {
  const definitions = STATE_MODULES.flatMap((module) => module.storedDefinitions);
  const definition = definitions.find((candidate) => candidate.key === key.split('/')[0]);
  if (definition === undefined) throw new Error(`No state module defines the storage key "${key}"`);
  storage.entries.set(
    DATA_KEY_PREFIX + key,
    encodeStoredValue(v.parse(definition.format.schema, value), definition.format),
  );
}

/** Gives `services` the state of `scenario`, and returns them. */
export function applyScenario(services: FakeServices, scenario: Scenario): FakeServices {
  const {
    now = DEFAULT_NOW,
    city: cityQuery = 'Cairo',
    isFirstLaunch,
    displaySettings,
    prayerSettings,
  } = scenario;
  const city = cityQuery === null || isFirstLaunch ? null : getMajorCity(cityQuery);

  if (Number.isNaN(Date.parse(now))) throw new RangeError(`now must be an ISO instant, received "${now}"`);
  services.clock.setNow(now);
  services.clock.timeZone = scenario.deviceTimeZone ?? city?.timeZone ?? 'Africa/Cairo';

  if (displaySettings)
    storeValue(services, 'displaySettings', { ...DEFAULT_DISPLAY_SETTINGS, ...displaySettings });
  if (city) storeValue(services, 'manualLocation', createCityLocation(city));
  if (!isFirstLaunch) {
    const defaults = getDefaultPrayerSettings(city?.countryCode ?? '');
    const offsets = { ...defaults.offsets, ...prayerSettings?.offsets };
    storeValue(services, 'prayerSettings', applyUserChanges(defaults, { ...prayerSettings, offsets }));
    storeValue(services, 'onboardingStep', 'complete');
  }
  for (const [key, value] of Object.entries(scenario.storedValues ?? {})) storeValue(services, key, value);
  for (const [name, fields] of Object.entries(scenario.fakes ?? {}))
    Object.assign(services[name as keyof FakeServices], fields);
  return services;
}
