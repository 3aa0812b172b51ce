import { z } from 'zod';

/** How one stored value is validated and upgraded. */
export interface StoredFormat<Value> {
  /** Starts at 1. Increase it with any change to `schema` that rejects older values, and extend `migrate`. */
  version: number;
  schema: z.ZodType<Value>;
  defaultValue: Value;
  /** Converts a value stored at `storedVersion`, which is lower than `version`, to the current format. */
  migrate?: (value: unknown, storedVersion: number) => unknown;
}

export interface DecodedValue<Value> {
  value: Value;
  /** False when any part of the stored text was invalid and is absent from `value`. */
  isIntact: boolean;
}

const envelopeSchema = z.object({ version: z.int().positive(), value: z.unknown() });

export function encodeStoredValue<Value>(value: Value, { version }: StoredFormat<Value>): string {
  return JSON.stringify({ version, value });
}

function isRecord(value: unknown): value is Record<PropertyKey, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Replaces the part of `value` at `path` with its default, or removes the element or entry containing it. */
function resetPath(value: unknown, defaultValue: unknown, [key, ...remainingPath]: PropertyKey[]): unknown {
  if (Array.isArray(value) && typeof key === 'number') return value.filter((_, index) => index !== key);
  if (key === undefined || !isRecord(value) || !isRecord(defaultValue)) return defaultValue;
  if (key in defaultValue)
    return { ...value, [key]: resetPath(value[key], defaultValue[key], remainingPath) };
  return Object.fromEntries(Object.entries(value).filter(([entryKey]) => entryKey !== key));
}

/** Returns the valid parts of `value`. Each recursion resets one invalid part. */
function parseValidParts<Value>(value: unknown, format: StoredFormat<Value>): DecodedValue<Value> {
  const result = format.schema.safeParse(value);
  if (result.success) return { value: result.data, isIntact: true };
  const repairedValue = resetPath(value, format.defaultValue, result.error.issues[0]?.path ?? []);
  const isUnchanged = JSON.stringify(repairedValue) === JSON.stringify(value);
  return {
    value: isUnchanged ? format.defaultValue : parseValidParts(repairedValue, format).value,
    isIntact: false,
  };
}

export function decodeStoredValue<Value>(text: string, format: StoredFormat<Value>): DecodedValue<Value> {
  const unreadable = { value: format.defaultValue, isIntact: false };
  try {
    const { version, value } = envelopeSchema.parse(JSON.parse(text));
    if (version > format.version) return unreadable;
    return parseValidParts(
      version < format.version && format.migrate ? format.migrate(value, version) : value,
      format,
    );
  } catch {
    return unreadable;
  }
}
