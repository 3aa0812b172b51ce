import { atom, type Getter, type WritableAtom } from 'jotai/vanilla';
import { unwrap } from 'jotai/vanilla/utils';

export type Resource<Value> =
  | { status: 'loading'; value?: undefined }
  | { status: 'failed'; value?: undefined; cause: unknown }
  | { status: 'loaded'; value: Value };

/** Setting the atom loads its value again. */
export type ResourceAtom<Value> = WritableAtom<Resource<Value>, [], void>;

const LOADING = { status: 'loading' } as const;

/** Creates an atom that calls `load` on its first read and when a dependency changes. It never suspends. */
export function createResourceAtom<Value>(load: (get: Getter) => Promise<Value>): ResourceAtom<Value> {
  const attemptAtom = atom(0);
  const resultAtom = atom(async (get): Promise<Resource<Value>> => {
    get(attemptAtom);
    try {
      return { status: 'loaded', value: await load(get) };
    } catch (cause) {
      return { status: 'failed', cause };
    }
  });
  const resourceAtom = unwrap(resultAtom, () => LOADING);
  return atom(
    (get) => get(resourceAtom),
    (_get, set) => set(attemptAtom, (attempt) => attempt + 1),
  );
}

/** Creates a resource atom of a `value` that needs no loading. */
export function createLoadedAtom<Value>(value: Value): ResourceAtom<Value> {
  return atom(
    (): Resource<Value> => ({ status: 'loaded', value }),
    () => undefined,
  );
}

/**
 * Creates an atom whose value is `combineValues` of those of `sourceAtoms`. It has no loading state if they are all
 * loaded. Setting it loads the failed ones again.
 */
export function combineResourceAtoms<Values extends unknown[], Value>(
  sourceAtoms: { [Index in keyof Values]: ResourceAtom<Values[Index]> },
  combineValues: (...values: Values) => Value,
): ResourceAtom<Value> {
  return atom(
    (get): Resource<Value> => {
      const resources = sourceAtoms.map((sourceAtom) => get(sourceAtom));
      const failure = resources.find((resource) => resource.status === 'failed');
      if (failure) return failure;
      if (resources.some(({ status }) => status === 'loading')) return LOADING;
      return { status: 'loaded', value: combineValues(...(resources.map(({ value }) => value) as Values)) };
    },
    (get, set) => {
      for (const sourceAtom of sourceAtoms) if (get(sourceAtom).status === 'failed') set(sourceAtom);
    },
  );
}
