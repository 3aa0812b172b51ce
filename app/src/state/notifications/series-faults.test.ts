import { atom } from 'jotai/vanilla';

import { createTestAlerts, isAdhan } from '../../../test/create-test-alerts';
import { stateModulesAtom } from '../core/state-module';

function throwFault(): never {
  throw new Error('Faulty feature');
}

const series = {
  key: 'faulty',
  kind: 'reminder',
  label: 'Faulty',
  recurrence: { type: 'clock', weekdays: [1], minutes: [600] },
  createContent: throwFault,
};

describe.each([
  ['alertSeriesAtom', { alertSeriesAtom: atom(throwFault) }],
  ['getTime', { alertSeriesAtom: atom([{ ...series, recurrence: { type: 'solar', getTime: throwFault } }]) }],
  ['createContent', { alertSeriesAtom: atom([series]) }],
  ['titleAtom', { notificationActions: [{ id: 'faulty', titleAtom: atom(throwFault) }] }],
])('a module whose %s throws', (_name, contributions) => {
  /** Opens the app after every adhan that was scheduled without the module. */
  async function openWithFaultyModule() {
    const alerts = await createTestAlerts();
    const modules = [...alerts.store.get(stateModulesAtom), { storedDefinitions: [], ...contributions }];
    await alerts.runAction(stateModulesAtom, modules);
    await alerts.openAppAt('2027-04-01T12:00:00Z');
    return alerts;
  }

  it('does not stop the adhans', async () => {
    const { notifications } = await openWithFaultyModule();

    expect(notifications.listPending().filter(isAdhan).length).toBeGreaterThan(50);
  });

  it('is logged with its cause', async () => {
    const { logger } = await openWithFaultyModule();

    expect(logger.errors[0].cause).toEqual(new Error('Faulty feature'));
  });
});
