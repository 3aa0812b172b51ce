import { atom, type WritableAtom } from 'jotai/vanilla';

/** Creates an atom for a dependency that `createAppStore` sets before any read. */
export function createInjectedAtom<Value extends object>(name: string): WritableAtom<Value, [Value], void> {
  const valueAtom = atom<Value | null>(null);
  return atom(
    (get) => {
      const value = get(valueAtom);
      if (value === null) throw new Error(`${name} is not set: the store must come from createAppStore`);
      return value;
    },
    (_get, set, value: Value) => set(valueAtom, value),
  );
}
