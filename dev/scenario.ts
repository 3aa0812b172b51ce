import { nodeContentReader } from '@remembrance/content/files/node-content-reader';

import type { PrayerSettings } from '../app/src/domain/prayer/prayer-settings';
import type { DisplaySettings } from '../app/src/domain/settings/display-settings';
import { applyScenario } from './apply-scenario';
import { createFakeServices, type FakeServices } from './fakes/create-fake-services';

/** The state of a fake phone before the app starts. */
export interface Scenario {
  /** An ISO instant. The default is Saturday 2027-01-09, 16:09 in Cairo. */
  now?: string;
  /** The English name of a major city, or null for no location. The default is Cairo. */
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

/** Creates the fakes under Node. The preview imports only the type from this module. */
export function createScenarioServices(scenario: Scenario = {}): FakeServices {
  return applyScenario(createFakeServices(nodeContentReader), scenario);
}
