/** The UTC offsets of one zone. `offsetsMinutes[i]` applies before `transitions[i]`, and the last one after all. */
export interface TimeZoneRules {
  /** Ascending, in milliseconds since the epoch. */
  transitions: number[];
  offsetsMinutes: number[];
}

export interface TimeZoneTable {
  rules: TimeZoneRules[];
  /** Maps each current and former IANA name to an index of `rules`. */
  ruleIndexes: Record<string, number>;
}

/** The interval that the bundled rules cover, in milliseconds since the epoch. */
export const BUNDLED_INTERVAL = { start: Date.UTC(2020, 0), end: Date.UTC(2050, 0) };

export function findTimeZoneRules(timeZone: string): TimeZoneRules | undefined {
  const { rules, ruleIndexes }: TimeZoneTable = require('../../generated/time-zones.json');
  return rules[ruleIndexes[timeZone] ?? -1];
}
