import type { ArabicCatalog } from '../catalog-types';
import type * as english from '../en/adhkar';

export const adhkar: ArabicCatalog<typeof english.adhkar> = {};
