import { sumBy } from '../math/statistics';

/** A phrase, a basmala or a verse with its own meaning. Either text can be empty. */
export interface CardSegment {
  text: string;
  meaning: string;
  /** Present if `text` ends a verse. */
  ayah?: number;
}

/** The area of a character of a meaning, as a fraction of that of a character of the larger Arabic. */
const MEANING_WEIGHT = 0.55;

/** A segment that exceeds a page by up to this factor gets smaller text instead of being split. */
const OVERSIZE_FACTOR = 1.5;

/** Ends with punctuation, a line break, or a Quranic pause mark that allows a stop. */
const CLAUSE = /.+?(?:[,;.!?،؛؟۔।\u06d6-\u06d8\u06da]\s+|\n+|$)/gsu;
const WORD = /\S{1,40}\s*/gu;

export function getWeightedLength(segments: CardSegment[]): number {
  return sumBy(segments, ({ text, meaning }) => text.length + meaning.length * MEANING_WEIGHT);
}

/** Fills each group up to `maxLength`, in order. A longer item is a group of its own. */
function groupByLength<Item>(items: Item[], getLength: (item: Item) => number, maxLength: number): Item[][] {
  const groups: Item[][] = [];
  let groupLength = Infinity;
  for (const item of items) {
    groupLength += getLength(item);
    if (groupLength > maxLength) {
      groups.push([]);
      groupLength = getLength(item);
    }
    groups.at(-1)?.push(item);
  }
  return groups;
}

/** Splits `text` between clauses, and between words only inside a clause that exceeds `maxLength`. */
function splitText(text: string, maxLength: number): string[] {
  const parts = (text.match(CLAUSE) ?? []).flatMap((clause) =>
    clause.length > maxLength ? (clause.match(WORD) ?? []) : clause,
  );
  return groupByLength(parts, ({ length }) => length, maxLength).map((group) => group.join('').trim());
}

/** The parts of a meaning do not correspond to those of its text, so they follow them. */
function splitSegment({ text, meaning, ayah }: CardSegment, maxLength: number): CardSegment[] {
  const texts = splitText(text, maxLength);
  return [
    ...texts.map((part, index) => ({
      text: part,
      meaning: '',
      ayah: index === texts.length - 1 ? ayah : undefined,
    })),
    ...splitText(meaning, maxLength / MEANING_WEIGHT).map((part) => ({ text: '', meaning: part })),
  ];
}

/** Distributes `segments` over pages whose `getWeightedLength` is at most about `maxLength`. */
export function paginateSegments(segments: CardSegment[], maxLength: number): CardSegment[][] {
  const fitsOnePage = (group: CardSegment[]): boolean =>
    getWeightedLength(group) <= maxLength * OVERSIZE_FACTOR;
  if (fitsOnePage(segments)) return [segments];
  const groupSegments = (items: CardSegment[]): CardSegment[][] =>
    groupByLength(items, (item) => getWeightedLength([item]), maxLength);
  // A page that is still too long has one segment, so the parts of a verse share no page with another verse.
  return groupSegments(segments).flatMap((page) =>
    fitsOnePage(page) ? [page] : groupSegments(page.flatMap((segment) => splitSegment(segment, maxLength))),
  );
}
