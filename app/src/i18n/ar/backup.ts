import type { ArabicCatalog } from '../catalog-types';
import type * as english from '../en/backup';

export const backup: ArabicCatalog<typeof english.backup> = {};
