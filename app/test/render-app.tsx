import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';

import type { FakeServices } from '../../dev/fakes/create-fake-services';
import { createScenarioServices, type Scenario } from '../../dev/scenario';
import { App } from '../src/root/app';
import type { Services } from '../src/services/services';
import { createStoreLoader } from '../src/state/create-app-store';

// The preset's window is 750 points wide with a font scale of 2.
Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } });

export interface RenderOptions extends Scenario {
  /** The path of the deep link that launches the app: "qibla". */
  link?: string;
  /** Services to use in place of their fakes. */
  serviceOverrides?: Partial<Services>;
}

/** Runs `action`, then waits for the promises and renders that it starts. */
export async function runAndSettle(action: () => unknown = () => undefined) {
  await act(async () => {
    await action();
    await new Promise((resolve) => setTimeout(resolve, 0));
  });
}

/** Starts the whole app, with the real navigator and store, on the fakes of a scenario. */
export async function renderApp({ link, serviceOverrides, ...scenario }: RenderOptions = {}) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(link === undefined ? null : `remembrance://${link}`);
  const services = createScenarioServices(scenario);
  const loadStore = createStoreLoader({ ...services, ...serviceOverrides });
  await render(<App loadStore={loadStore} deviceLocale={services.deviceLocale} />);
  await runAndSettle();
  return { services, loadStore };
}

/** Ends the app and starts it again with the same storage and time. Pass other lasting state in `options`. */
export async function relaunchApp(
  { clock, storage, deviceOnlyStorage }: FakeServices,
  options: RenderOptions = {},
) {
  await runAndSettle();
  await screen.unmount();
  return renderApp({
    now: clock.getNow().toISOString(),
    deviceTimeZone: clock.timeZone,
    ...options,
    fakes: {
      ...options.fakes,
      storage: { entries: new Map(storage.entries) },
      deviceOnlyStorage: { entries: new Map(deviceOnlyStorage.entries) },
    },
  });
}

export async function pressByRole(role: string, name: string | RegExp) {
  await fireEvent.press(await screen.findByRole(role, { name }));
  await runAndSettle();
}

export const pressButton = (name: string | RegExp) => pressByRole('button', name);
export const openTab = (name: string) => pressByRole('tab', name);

export async function enterText(label: string | RegExp, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
