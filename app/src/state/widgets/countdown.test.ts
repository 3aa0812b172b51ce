import { createTestStore, flushPromises } from '../../../test/create-test-store';
import { refreshAppStore } from '../create-app-store';
import { isCountdownEnabledAtom, isCountdownRefusedAtom } from './countdown';

const storedValues = { isCountdownEnabled: true };

it('shows no countdown by default', async () => {
  const { services } = await createTestStore();

  expect(services.widgets.countdown).toBeNull();
});

it('counts down to the next prayer once it is turned on', async () => {
  const { store, services } = await createTestStore();

  store.set(isCountdownEnabledAtom, true);
  await flushPromises();

  expect(services.widgets.countdown).toMatchObject({ title: 'Maghrib' });
});

it('moves to the following prayer when the app opens again', async () => {
  const { store, services } = await createTestStore({ storedValues });

  services.clock.setNow('2027-01-09T17:30:00+02:00');
  await refreshAppStore(store, 'foreground');

  expect(services.widgets.countdown).toMatchObject({ title: 'Isha' });
});

it('counts down to iftar during a fast', async () => {
  const { services } = await createTestStore({ storedValues, now: '2027-02-15T11:00:00+02:00' });

  expect(services.widgets.countdown).toMatchObject({ title: 'Iftar' });
});

it('ends the countdown when it is turned off', async () => {
  const { store, services } = await createTestStore({ storedValues });

  store.set(isCountdownEnabledAtom, false);
  await flushPromises();

  expect(services.widgets.countdown).toBeNull();
});

it('reports that iOS refuses Live Activities', async () => {
  const { store } = await createTestStore({ storedValues, fakes: { widgets: { allowsCountdown: false } } });

  expect(store.get(isCountdownRefusedAtom)).toBe(true);
});
