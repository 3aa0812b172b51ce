import type { ArabicCatalog } from '../catalog-types';
import type * as english from '../en/alerts';

export const alerts: ArabicCatalog<typeof english.alerts> = {};
