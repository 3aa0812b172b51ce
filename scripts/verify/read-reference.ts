import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Returns the path of `relativePath` in the reference directory, which is the command's first argument. */
export function resolveReferencePath(relativePath: string): string {
  const referencePath = path.resolve(process.argv[2] ?? '', relativePath);
  if (process.argv[2] === undefined || !existsSync(referencePath)) {
    console.error(`The first argument must be a reference directory that contains ${relativePath}.`);
    process.exit(2);
  }
  return referencePath;
}

export function readReferenceJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(resolveReferencePath(relativePath), 'utf8'));
}
