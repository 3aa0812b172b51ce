import { applyScenario } from '../apply-scenario';
import { createFakeServices, type FakeServices } from '../fakes/create-fake-services';
import type { Scenario } from '../scenario';
import { browserContentReader } from './browser-content-reader';

const CLOCK_INTERVAL_MS = 100;

/** Creates fakes that follow the browser's clock and language, and keep their storage across reloads. */
function createLiveServices(): FakeServices {
  const services = applyScenario(createFakeServices(browserContentReader), {
    isFirstLaunch: true,
    now: new Date().toISOString(),
    deviceTimeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  const { clock, storage, deviceLocale } = services;
  setInterval(() => clock.advanceBy(Date.now() - clock.getNow().getTime()), CLOCK_INTERVAL_MS);
  deviceLocale.languageCodes = navigator.languages.map((tag) => new Intl.Locale(tag).language);
  storage.entries = new Map(Object.entries(localStorage));
  storage.changes.subscribe((key) => {
    const text = storage.entries.get(key);
    if (text === undefined) localStorage.removeItem(key);
    else localStorage.setItem(key, text);
  });
  return services;
}

/** With a `scenario`, the clock is fixed and nothing is kept across reloads. */
export function createPreviewServices(scenario: Scenario | null): FakeServices {
  const services = scenario
    ? applyScenario(createFakeServices(browserContentReader), scenario)
    : createLiveServices();
  window.addEventListener('online', () => services.network.setOnline(true));
  window.addEventListener('offline', () => services.network.setOnline(false));
  document.addEventListener('visibilitychange', () => services.appLifecycle.setForeground(!document.hidden));
  return services;
}
