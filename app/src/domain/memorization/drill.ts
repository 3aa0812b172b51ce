import type { Passage, StepRequest } from '../recitation/passage-sequence';

export const MAX_DRILL_PASS_COUNT = 20;

export interface DrillOptions {
  /** How often each verse plays by itself. */
  passCount: number;
  hasPause: boolean;
}

/** Plays each verse `passCount` times, and then once together with the verses before it. */
export function createDrillSteps(
  { surah, firstAyah, lastAyah }: Passage,
  { passCount, hasPause }: DrillOptions,
): StepRequest[] {
  const steps: StepRequest[] = [];
  for (let ayah = firstAyah; ayah <= lastAyah; ayah++) {
    steps.push({ surah, firstAyah: ayah, lastAyah: ayah, passCount, hasPause });
    if (ayah > firstAyah) steps.push({ surah, firstAyah, lastAyah: ayah });
  }
  return steps;
}
