import { createScenarioServices, type Scenario } from '../../dev/scenario';
import { completeLaunch, createAppStore } from '../src/state/create-app-store';

/** Resolves after every pending promise of the fakes. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Creates the real store on the fakes of `scenario`, without React Native. */
export async function createTestStore(scenario: Scenario = {}) {
  const services = createScenarioServices(scenario);
  const store = await createAppStore(services);
  void completeLaunch(store);
  await flushPromises();
  return { store, services };
}
