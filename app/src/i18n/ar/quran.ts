import type { ArabicCatalog } from '../catalog-types';
import type * as english from '../en/quran';

export const quran: ArabicCatalog<typeof english.quran> = {};
