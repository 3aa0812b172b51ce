import { isValidReference } from '@remembrance/content/quran/positions';
import * as v from 'valibot';

import { integerSchema } from '../../domain/storage/primitive-schemas';

export const verseReferenceSchema = v.pipe(
  v.object({ surah: integerSchema, ayah: integerSchema }),
  v.check(isValidReference),
);
