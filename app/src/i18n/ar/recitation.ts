import type { ArabicCatalog } from '../catalog-types';
import type * as english from '../en/recitation';

export const recitation: ArabicCatalog<typeof english.recitation> = {};
