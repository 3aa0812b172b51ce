import * as v from 'valibot';

import type { CivilDate } from '../calendar/civil-date';
import { sumBy } from '../math/statistics';
import { isEqualJson } from '../storage/canonical-json';
import { mergeListsById } from '../storage/merge-lists';
import { integerSchema } from '../storage/primitive-schemas';
import { storedDateSchema } from '../storage/stored-date';

/** Zero-based verse indexes in the whole Quran. `end` is exclusive. */
export interface VerseSpan {
  start: number;
  end: number;
}

/** Memorized verses that share one schedule. A list of them is sorted and has no overlap. */
export const memorizedSpanSchema = v.pipe(
  v.object({
    start: v.pipe(integerSchema, v.minValue(0)),
    end: integerSchema,
    dueDate: storedDateSchema,
    /** Null until the first revision. */
    revisedDate: v.nullable(storedDateSchema),
    /** Returns on `dueDate` even if other spans have been due for longer. */
    hasPriority: v.boolean(),
  }),
  v.check(({ start, end }) => start < end),
);

export type MemorizedSpan = v.InferOutput<typeof memorizedSpanSchema>;

/** Returns the parts of `spans` that lie within the second argument. */
export function clipSpans<Span extends VerseSpan>(spans: Span[], { start, end }: VerseSpan): Span[] {
  return spans
    .filter((span) => span.start < end && span.end > start)
    .map((span) => ({ ...span, start: Math.max(span.start, start), end: Math.min(span.end, end) }));
}

/** Removes the verses of the second argument from `spans`, and inserts `replacements`, which lie within them. */
export function spliceSpans(
  spans: MemorizedSpan[],
  { start, end }: VerseSpan,
  replacements: MemorizedSpan[] = [],
): MemorizedSpan[] {
  return [
    ...clipSpans(spans, { start: 0, end: start }),
    ...replacements,
    ...clipSpans(spans, { start: end, end: Infinity }),
  ];
}

/** Where `spans` overlap, the later element has priority. */
function flattenSpans(spans: MemorizedSpan[]): MemorizedSpan[] {
  return spans.reduce<MemorizedSpan[]>((flatSpans, span) => spliceSpans(flatSpans, span, [span]), []);
}

/** New verses are due `today`. Those that were already memorized keep their schedule. */
export function addSpan(
  spans: MemorizedSpan[],
  { start, end }: VerseSpan,
  today: CivilDate,
): MemorizedSpan[] {
  const newSpan = { start, end, dueDate: today, revisedDate: null, hasPriority: false };
  return spliceSpans(spans, newSpan, flattenSpans([newSpan, ...clipSpans(spans, newSpan)]));
}

function splitIntoVerses(spans: MemorizedSpan[]): MemorizedSpan[] {
  return spans.flatMap((span) =>
    Array.from({ length: span.end - span.start }, (_, offset) => ({
      ...span,
      start: span.start + offset,
      end: span.start + offset + 1,
    })),
  );
}

/** Joins the consecutive ones of the sorted `spans` that have the same schedule. */
function joinSpans(spans: MemorizedSpan[]): MemorizedSpan[] {
  const joinedSpans: MemorizedSpan[] = [];
  for (const span of spans) {
    const last = joinedSpans.at(-1);
    if (last && isEqualJson(span, { ...last, start: last.end, end: span.end })) last.end = span.end;
    else joinedSpans.push({ ...span });
  }
  return joinedSpans;
}

/** Merges verse by verse. One that both sides have changed takes the schedule of its latest revision. */
export function mergeSpans(
  localSpans: MemorizedSpan[],
  remoteSpans: MemorizedSpan[],
  baseSpans: MemorizedSpan[] = [],
): MemorizedSpan[] {
  const verses = mergeListsById(
    splitIntoVerses(localSpans),
    splitIntoVerses(remoteSpans),
    ({ start }) => start,
    splitIntoVerses(baseSpans),
    (local, remote) => ((remote.revisedDate ?? '') > (local.revisedDate ?? '') ? remote : local),
  );
  return joinSpans(verses.sort((first, second) => first.start - second.start));
}

export function countVerses(spans: VerseSpan[]): number {
  return sumBy(spans, ({ start, end }) => end - start);
}

export function containsSpan(spans: VerseSpan[], span: VerseSpan): boolean {
  return countVerses(clipSpans(spans, span)) === countVerses([span]);
}
