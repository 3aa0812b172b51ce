import type { verseTimingsSchema } from '@remembrance/api/media-catalog';
import * as v from 'valibot';

import { finiteNumberSchema, integerSchema } from '../../app/src/domain/storage/primitive-schemas';

/** Timings that end further than this from the end of the audio belong to another recording. */
const MAX_OVERRUN_MS = 2000;
const MAX_TRAILING_AUDIO_MS = 30_000;

const sourceTimingsSchema = v.array(
  v.object({ ayah: integerSchema, start_time: finiteNumberSchema, end_time: finiteNumberSchema }),
);

/** Converts the source's timings, in which an optional verse 0 is the basmala. Throws unless they fit the audio. */
export function convertTimings(
  sourceValue: unknown,
  { verseCount, durationMs }: { verseCount: number; durationMs: number },
): v.InferOutput<typeof verseTimingsSchema> {
  const result = v.safeParse(sourceTimingsSchema, sourceValue);
  if (!result.success) throw new TypeError('Expected an array of { ayah, start_time, end_time }');
  const verses = result.output
    .filter(({ ayah }) => ayah !== 0)
    .sort((first, second) => first.ayah - second.ayah);
  if (verses.length !== verseCount || verses.some(({ ayah }, index) => ayah !== index + 1))
    throw new RangeError(`Expected verses 1 to ${verseCount} once each, received ${verses.length} verses`);

  const timings = verses.map((verse) => ({
    startMs: Math.round(verse.start_time),
    endMs: Math.round(verse.end_time),
  }));
  const invalidIndex = timings.findIndex(
    ({ startMs, endMs }, index) => endMs <= startMs || startMs <= (timings[index - 1]?.startMs ?? -1),
  );
  if (invalidIndex !== -1) throw new RangeError(`The times of verse ${invalidIndex + 1} are not ascending`);

  const lastEndMs = timings.at(-1)?.endMs ?? 0;
  if (lastEndMs > durationMs + MAX_OVERRUN_MS || lastEndMs < durationMs - MAX_TRAILING_AUDIO_MS)
    throw new RangeError(`The last verse ends at ${lastEndMs} ms, but the audio ends at ${durationMs} ms`);
  return timings;
}
