import * as v from 'valibot';

import { integerSchema } from '../storage/primitive-schemas';

/**
 * Names a series of uploads that each descend from the one before. Only within one series does the absence of a
 * record mean that it was deleted.
 */
export const lineageSchema = v.object({ id: v.string(), revision: v.pipe(integerSchema, v.minValue(0)) });

export type Lineage = v.InferOutput<typeof lineageSchema>;

/** False for an earlier revision, as after the server's database was restored. */
export function isDescendant(lineage: Lineage | undefined, ancestor: Lineage | undefined): boolean {
  return ancestor !== undefined && lineage?.id === ancestor.id && lineage.revision >= ancestor.revision;
}
