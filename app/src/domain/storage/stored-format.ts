import * as v from 'valibot';

import { describeIssues } from './describe-issues';
import { integerSchema } from './primitive-schemas';

/** How one stored value is validated and upgraded. */
export interface StoredFormat<Value> {
  /** Starts at 1. Increase it with any change to `schema` that rejects older values, and extend `migrate`. */
  version: number;
  schema: v.GenericSchema<unknown, Value>;
  defaultValue: Value;
  /** Converts a value stored at `storedVersion`, which is lower than `version`, to the current format. */
  migrate?: (value: unknown, storedVersion: number) => unknown;
  /**
   * Combines this device's value with the account's when both have changed. Without it, one of them is kept whole.
   * `baseValue` is their common ancestor, if it is known.
   */
  merge?(localValue: Value, remoteValue: Value, baseValue?: Value): Value;
  /** For a collection: what `merge` receives and returns for an absent record. */
  emptyRecord?: Value;
  /**
   * If only one device has edited or deleted the value, a merge follows that device. The default is true for a
   * collection and for a value with `merge`.
   */
  prefersEditedValue?: boolean;
  /** For a record that contains its ID. A record that is stored under another ID is invalid. */
  getRecordId?(record: Value): string;
  /** For a collection. A restore or a merge that would exceed it is refused. */
  maxRecordCount?: number;
  /** A built-in record does not count toward `maxRecordCount`. */
  isBuiltInRecord?: (id: string) => boolean;
}

export interface DecodedValue<Value> {
  value: Value;
  /** False when any part of the stored text was invalid and is absent from `value`. */
  isValid: boolean;
  /** Why the text is invalid. */
  error?: unknown;
}

const envelopeSchema = v.object({ version: v.pipe(integerSchema, v.minValue(1)), value: v.unknown() });

export function encodeStoredValue<Value>(value: Value, { version }: StoredFormat<Value>): string {
  return JSON.stringify({ version, value });
}

export function isRecord(value: unknown): value is Record<PropertyKey, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns the keys that lead to the part of a value that `issue` rejects. */
function getInvalidPath({ type, expected, path }: v.GenericIssue): PropertyKey[] {
  const items: v.IssuePathItem[] = path ?? [];
  const keys = items.map(({ key }) => key as PropertyKey);
  // valibot reads an array as an object that lacks its fields, but the array itself is invalid.
  const arrayDepth = items.findIndex((item) => item.type === 'object' && Array.isArray(item.input));
  if (arrayDepth !== -1) return keys.slice(0, arrayDepth);
  // A strict object reports only its first unknown key, so removing the keys would take one pass for each.
  const isUnknownKey = type === 'strict_object' && expected === 'never';
  return isUnknownKey ? keys.slice(0, -1) : keys;
}

/** Replaces each part of `value` at one of `paths` with its default, or removes the element or entry containing it. */
function resetPaths(value: unknown, defaultValue: unknown, paths: PropertyKey[][]): unknown {
  const invalidKeys = new Set(paths.flatMap((path) => path.slice(0, 1)));
  if (invalidKeys.size === 0) return defaultValue;
  if (Array.isArray(value)) return value.filter((_, index) => !invalidKeys.has(index));
  if (!isRecord(value) || !isRecord(defaultValue)) return defaultValue;

  const repairedValue = { ...value };
  for (const key of invalidKeys) {
    if (Object.hasOwn(defaultValue, key)) {
      const fieldPaths = paths.filter((path) => path[0] === key).map((path) => path.slice(1));
      repairedValue[key] = resetPaths(value[key], defaultValue[key], fieldPaths);
    } else {
      delete repairedValue[key];
    }
  }
  return repairedValue;
}

/** Returns the valid parts of `value`. It recurses because a repair can violate a rule of the whole value. */
function parseValidParts<Value>(value: unknown, format: StoredFormat<Value>): DecodedValue<Value> {
  const result = v.safeParse(format.schema, value);
  if (result.success) return { value: result.output, isValid: true };
  const invalidPaths = result.issues.map(getInvalidPath);
  const repairedValue = resetPaths(value, format.defaultValue, invalidPaths);
  const isUnchanged = JSON.stringify(repairedValue) === JSON.stringify(value);
  return {
    value: isUnchanged ? format.defaultValue : parseValidParts(repairedValue, format).value,
    isValid: false,
    error: new Error(`Invalid ${describeIssues(result.issues)}`),
  };
}

export function decodeStoredValue<Value>(text: string, format: StoredFormat<Value>): DecodedValue<Value> {
  try {
    const { version, value } = v.parse(envelopeSchema, JSON.parse(text));
    if (version > format.version)
      throw new RangeError(`version must be at most ${format.version}, received ${version}`);
    return parseValidParts(
      version < format.version && format.migrate ? format.migrate(value, version) : value,
      format,
    );
  } catch (error) {
    return { value: format.defaultValue, isValid: false, error };
  }
}

/** Returns the key of the definition that stores `key`, which is `<definition key>/<id>` for a record. */
export function getDefinitionKey(key: string): string {
  return key.replace(/\/.*/s, '');
}

export function getKeyId(recordKey: string): string {
  return recordKey.slice(recordKey.indexOf('/') + 1);
}

/** Decodes the text stored at `key`, and checks the ID of a record against `key`. */
export function decodeStoredEntry<Value>(
  key: string,
  text: string,
  format: StoredFormat<Value>,
): DecodedValue<Value> {
  const decodedValue = decodeStoredValue(text, format);
  const id = decodedValue.value === undefined ? undefined : format.getRecordId?.(decodedValue.value);
  if (id === undefined || id === getKeyId(key)) return decodedValue;
  const error = new Error(`The record at key=${key} has id=${id}`);
  return { value: format.defaultValue, isValid: false, error };
}

/** `ids` are those of the records of one collection. */
export function exceedsRecordLimit(
  ids: string[],
  { maxRecordCount = Infinity, isBuiltInRecord }: StoredFormat<unknown>,
): boolean {
  return ids.filter((id) => !isBuiltInRecord?.(id)).length > maxRecordCount;
}
