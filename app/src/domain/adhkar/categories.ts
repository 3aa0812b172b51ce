import { CATEGORY_IDS, type CategoryId } from '@remembrance/content/types/adhkar';

export function isCategoryId(id: string): id is CategoryId {
  return CATEGORY_IDS.some((categoryId) => categoryId === id);
}

/** The daily categories, which can be limited to their essentials. */
export const ROUTINE_IDS = ['morning', 'evening', 'after-prayer', 'sleep'] as const;

export type RoutineId = (typeof ROUTINE_IDS)[number];

export function isRoutineId(id: CategoryId): id is RoutineId {
  return ROUTINE_IDS.some((routineId) => routineId === id);
}
