/** Long enough for the deferred launch work and the dismissal of a sheet. */
const SETTLING_MS = 500;

let unmountApp: (() => Promise<void>) | undefined;

/** Discards every pending timer and sets the clock to `now`. */
export function resetTimers(now: number) {
  jest.useFakeTimers({ now, doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
}

export async function endProcess() {
  await unmountApp?.();
  unmountApp = undefined;
  resetTimers(Date.now());
  jest.resetModules();
}

/** Evaluates app/index.ts in a new module registry and mounts nothing, as the system does for a task. */
export async function startProcess(phone, { launchUrl = null, appState = 'background' } = {}) {
  await endProcess();
  const reactNative = require('react-native');
  const { AppRegistry, AppState, Dimensions, Linking, NativeModules } = reactNative;
  Object.assign(NativeModules, phone.nativeModules);
  AppState.currentState = appState;
  Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } });
  Linking.getInitialURL.mockResolvedValue(launchUrl);
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, getTask) => phone.tasks.set(name, getTask()));
  require('../../index');
  // Expo installs its native fetch when it loads.
  globalThis.fetch = phone.fetch;
  return reactNative;
}

/** Starts a process in the foreground, and mounts the component that app/index.ts registers. */
export async function launchApp(phone, { launchUrl = null } = {}) {
  const reactNative = await startProcess(phone, { launchUrl, appState: 'active' });
  const now = Date.now();
  const testingLibrary = require('@testing-library/react-native/pure');
  // The library installs fake timers at the real time when it loads.
  resetTimers(now);
  const { act, cleanup, fireEvent, render } = testingLibrary;
  const runAndSettle = async (action: () => unknown = () => undefined) => {
    await act(async () => void (await action()));
    await act(() => jest.advanceTimersByTimeAsync(SETTLING_MS));
  };
  // React Navigation gives each container to its developer tools through a map that this import creates.
  void require('@react-navigation/native').NavigationContainer;
  const registerContainer = jest.spyOn(globalThis.REACT_NAVIGATION_DEVTOOLS, 'set');

  const [RootComponent] = phone.registerRootComponent.mock.lastCall;
  await render(require('react').createElement(RootComponent));
  unmountApp = cleanup;
  await runAndSettle();
  await runAndSettle();

  const { screen } = testingLibrary;
  const pressByRole = async (role: string, name: string | RegExp) => {
    await fireEvent.press(await screen.findByRole(role, { name }));
    await runAndSettle();
  };
  return {
    reactNative,
    screen,
    navigation: registerContainer.mock.lastCall[0],
    runAndSettle,
    pressByRole,
    pressButton: (name: string | RegExp) => pressByRole('button', name),
    enterText: async (label: string, text: string) =>
      fireEvent.changeText(await screen.findByLabelText(label), text),
  };
}
