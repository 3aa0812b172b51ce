import type { Edition } from '../types/edition';

export const MUSHAF_EDITIONS: Edition[] = [];
