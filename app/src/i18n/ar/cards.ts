import type { ArabicCatalog } from '../catalog-types';
import type * as english from '../en/cards';

export const cards: ArabicCatalog<typeof english.cards> = {};
