import { isRecord } from './stored-format';

/** Returns the same JSON for equal values, whatever the order of their fields. */
export function toCanonicalJson(value: unknown): string {
  return JSON.stringify(value, (_name, part: unknown) =>
    isRecord(part)
      ? Object.fromEntries(
          Object.keys(part)
            .sort()
            .map((name) => [name, part[name]]),
        )
      : part,
  );
}

export function isEqualJson(first: unknown, second: unknown): boolean {
  if (typeof first !== 'object' || typeof second !== 'object') return first === second;
  return toCanonicalJson(first) === toCanonicalJson(second);
}
