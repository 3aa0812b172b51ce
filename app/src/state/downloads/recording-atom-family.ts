import type { RecordingReference } from '../../domain/recitation/reciter';
import { createAtomFamily } from '../core/atom-family';

/** Returns a function that creates one atom per reciter and surah, and reuses it. */
export function createRecordingAtomFamily<FamilyAtom>(
  createAtom: (reference: RecordingReference) => FamilyAtom,
): (reference: RecordingReference) => FamilyAtom {
  const getSurahFamily = createAtomFamily((reciterId: string) =>
    createAtomFamily((surah: number) => createAtom({ reciterId, surah })),
  );
  return ({ reciterId, surah }) => getSurahFamily(reciterId)(surah);
}
