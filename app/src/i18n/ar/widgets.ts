import type { ArabicCatalog } from '../catalog-types';
import type * as english from '../en/widgets';

export const widgets: ArabicCatalog<typeof english.widgets> = {};
