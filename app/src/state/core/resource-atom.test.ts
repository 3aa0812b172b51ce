import { createStore } from 'jotai/vanilla';

import { combineResourceAtoms, createResourceAtom } from './resource-atom';

const waitForLoads = () => new Promise((resolve) => setTimeout(resolve, 0));

/** Returns a store in which each of `loads` has run as a resource atom, and the atom that joins their values. */
async function loadSources(...loads) {
  const store = createStore();
  const sourceAtoms = loads.map((load) => createResourceAtom(load));
  for (const sourceAtom of sourceAtoms) store.sub(sourceAtom, () => undefined);
  await waitForLoads();
  return { store, joinedAtom: combineResourceAtoms(sourceAtoms, (...values) => values.join('')) };
}

const loadFirst = async () => 'a';
const loadForever = () => new Promise(() => undefined);

describe('combineResourceAtoms', () => {
  it('has its value on the first read if every source is loaded', async () => {
    const { store, joinedAtom } = await loadSources(loadFirst, async () => 'b');

    expect(store.get(joinedAtom)).toEqual({ status: 'loaded', value: 'ab' });
  });

  it('is loading while one source is', async () => {
    const { store, joinedAtom } = await loadSources(loadFirst, loadForever);

    expect(store.get(joinedAtom).status).toBe('loading');
  });

  it('fails with the cause of a failed source while another is loading', async () => {
    const cause = new Error('Read failed');
    const { store, joinedAtom } = await loadSources(loadForever, () => Promise.reject(cause));

    expect(store.get(joinedAtom)).toEqual({ status: 'failed', cause });
  });

  it('loads only the failed sources again', async () => {
    const loads = [jest.fn(loadFirst), jest.fn().mockRejectedValue(new Error('Read failed'))];
    const { store, joinedAtom } = await loadSources(...loads);

    store.set(joinedAtom);

    expect(loads.map((load) => load.mock.calls.length)).toEqual([1, 2]);
  });
});
