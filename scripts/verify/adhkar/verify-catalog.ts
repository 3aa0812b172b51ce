import type { Dhikr } from '@remembrance/content/types/adhkar';

import type { AdhkarReference } from './reference';
import { verifyGrading } from './verify-grading';
import { verifySupport, type SupportingQuotation } from './verify-support';
import { verifyWording, type AcceptedDifference } from './verify-wording';

export interface CatalogAnnotations {
  differences: AcceptedDifference[];
  quotations: SupportingQuotation[];
}

export function verifyEntry(
  dhikr: Dhikr,
  reference: AdhkarReference,
  annotations: CatalogAnnotations,
): string[] {
  const differences = annotations.differences.filter(({ entryIds }) => entryIds.includes(dhikr.id));
  const quotations = annotations.quotations.filter(({ entryIds }) => entryIds.includes(dhikr.id));
  return [
    ...(dhikr.kind === 'hadith' ? verifyWording(dhikr, reference, differences) : []),
    ...verifySupport(dhikr, reference, quotations),
    ...verifyGrading(dhikr, reference),
  ];
}

/** Returns one message for each failure. */
export function verifyCatalog(
  catalog: Dhikr[],
  reference: AdhkarReference,
  annotations: CatalogAnnotations,
): string[] {
  const failures = catalog.flatMap((dhikr) =>
    verifyEntry(dhikr, reference, annotations).map((failure) => `${dhikr.id}: ${failure}`),
  );
  const catalogIds = new Set(catalog.map(({ id }) => id));
  for (const id of [...annotations.differences, ...annotations.quotations].flatMap(
    ({ entryIds }) => entryIds,
  )) {
    if (!catalogIds.has(id)) failures.push(`${id}: listed in entryIds, but not in the catalog`);
  }
  return failures;
}
