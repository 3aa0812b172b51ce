import type { Scenario } from '../../dev/scenario';
import { locationAtom, setLocationAtom } from '../src/state/location/location';
import { createTestStore, flushPromises } from './create-test-store';

export async function getCityLocation(city: string) {
  return (await createTestStore({ city })).store.get(locationAtom);
}

export const isAudible = ({ channel }) => channel.soundFileName !== null;
export const isAdhan = ({ link }) => link.startsWith('adhan/');

/** Creates the real store with helpers for scheduled alerts. */
export async function createTestAlerts(scenario?: Scenario) {
  const { store, services } = await createTestStore(scenario);
  const { clock, appLifecycle, notifications } = services;
  const runAction = async (actionAtom, ...parameters) => {
    store.set(actionAtom, ...parameters);
    await flushPromises();
  };
  const openAppAt = async (time: string | Date) => {
    clock.setNow(time);
    appLifecycle.setForeground(true);
    await flushPromises();
  };
  const chooseCity = async (city: string) => runAction(setLocationAtom, await getCityLocation(city));
  /** Moves the clock to `time` with the app closed, and returns all deliveries whose title starts with `title`. */
  const deliverUntil = (time: string | Date, title = '') => {
    clock.setNow(time);
    return notifications.listDelivered().filter((notification) => notification.title.startsWith(title));
  };
  return { store, ...services, runAction, openAppAt, chooseCity, deliverUntil };
}
