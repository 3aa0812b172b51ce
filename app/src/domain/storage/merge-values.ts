import { isEqualJson } from './canonical-json';

/** Combines two values that both differ from their common ancestor. */
export type ConflictResolver<Value> = (local: Value, remote: Value) => Value;

/**
 * A three-way merge, in which undefined is an absent value. If one side still equals `base`, the other is returned.
 * An edit takes precedence over a deletion. Two edits go to `resolveConflict`, which keeps `local` by default.
 */
export function mergeValues<Value>(
  local: Value,
  remote: Value,
  base: Value,
  resolveConflict: ConflictResolver<NonNullable<Value>> = (localValue) => localValue,
): Value {
  if (isEqualJson(local, base)) return remote;
  if (isEqualJson(remote, base)) return local;
  if (local === undefined || local === null) return remote;
  return remote === undefined || remote === null ? local : resolveConflict(local, remote);
}

/** Applies `mergeValues` to each field. */
export function mergeFields<Fields extends object>(
  local: Fields,
  remote: Fields,
  base: Fields,
  resolveConflict?: ConflictResolver<NonNullable<Fields[keyof Fields]>>,
): Fields {
  const names = Object.keys({ ...local, ...remote }) as (keyof Fields)[];
  const entries = names.map((name) => [
    name,
    mergeValues(local[name], remote[name], base[name], resolveConflict),
  ]);
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}
