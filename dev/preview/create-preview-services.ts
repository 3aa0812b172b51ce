import { applyScenario } from '../apply-scenario';
import { createFakeServices, type FakeServices } from '../fakes/create-fake-services';
import type { FakeStorage } from '../fakes/device/fake-storage';
import type { Scenario } from '../scenario';
import { browserContentReader } from './browser-content-reader';

const CLOCK_INTERVAL_MS = 100;

function connectLocalStorage(storage: FakeStorage, keyPrefix: string): void {
  for (const [key, text] of Object.entries<string>(localStorage)) {
    if (key.startsWith(keyPrefix)) storage.entries.set(key.slice(keyPrefix.length), text);
  }
  storage.changes.subscribe((key) => {
    const text = storage.entries.get(key);
    if (text === undefined) localStorage.removeItem(keyPrefix + key);
    else localStorage.setItem(keyPrefix + key, text);
  });
}

/** Creates fakes that follow the browser's clock and language, and keep their storage across reloads. */
function createLiveServices(): FakeServices {
  const services = applyScenario(createFakeServices(browserContentReader), {
    isFirstLaunch: true,
    now: new Date().toISOString(),
    deviceTimeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  const { clock, storage, deviceOnlyStorage, deviceLocale } = services;
  setInterval(() => clock.advanceBy(Date.now() - clock.getNow().getTime()), CLOCK_INTERVAL_MS);
  deviceLocale.languageCodes = navigator.languages.map((tag) => new Intl.Locale(tag).language);
  connectLocalStorage(storage, '');
  connectLocalStorage(deviceOnlyStorage, 'deviceOnly/');
  return services;
}

/** With a `scenario`, the clock is fixed and nothing is kept across reloads. */
export function createPreviewServices(scenario: Scenario | null): FakeServices {
  return scenario ? applyScenario(createFakeServices(browserContentReader), scenario) : createLiveServices();
}

/** Passes the browser's connectivity and visibility to the fakes of the running app. */
export function forwardBrowserEvents(getFakes: () => FakeServices): void {
  window.addEventListener('online', () => getFakes().network.setOnline(true));
  window.addEventListener('offline', () => getFakes().network.setOnline(false));
  document.addEventListener('visibilitychange', () =>
    getFakes().appLifecycle.setForeground(!document.hidden),
  );
}
