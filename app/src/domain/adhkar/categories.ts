import { ADHKAR_CATEGORY_IDS } from '@remembrance/content/types/adhkar';

export const PERSONAL_CATEGORY_ID = 'mine';
export const CATEGORY_IDS = [...ADHKAR_CATEGORY_IDS, PERSONAL_CATEGORY_ID] as const;

export type CategoryId = (typeof CATEGORY_IDS)[number];

export function isCategoryId(id: string): id is CategoryId {
  return CATEGORY_IDS.some((categoryId) => categoryId === id);
}

/** The daily categories, which can be limited to their essentials. */
export const ROUTINE_IDS = ['morning', 'evening', 'after-prayer', 'sleep'] as const;

export type RoutineId = (typeof ROUTINE_IDS)[number];

export function isRoutineId(id: CategoryId): id is RoutineId {
  return ROUTINE_IDS.some((routineId) => routineId === id);
}
