import type { ArabicCatalog } from '../catalog-types';
import type * as english from '../en/ramadan';

export const ramadan: ArabicCatalog<typeof english.ramadan> = {};
