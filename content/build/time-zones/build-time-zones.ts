import moment from 'moment-timezone';

import {
  BUNDLED_INTERVAL,
  type TimeZoneRules,
  type TimeZoneTable,
} from '../../src/time-zones/time-zone-rules';
import { writeGeneratedJson } from '../files';
import { ValuePool } from '../value-pool';

function readRules(timeZone: string): TimeZoneRules {
  const zone = moment.tz.zone(timeZone);
  if (zone === null) throw new Error(`moment-timezone has no rules for timeZone "${timeZone}"`);
  const firstIndex = zone.untils.findIndex((until) => until > BUNDLED_INTERVAL.start);
  const lastIndex = zone.untils.findIndex((until) => until >= BUNDLED_INTERVAL.end);
  return {
    transitions: zone.untils.slice(firstIndex, lastIndex),
    // moment-timezone counts minutes west of UTC.
    offsetsMinutes: zone.offsets.slice(firstIndex, lastIndex + 1).map((offset) => -offset),
  };
}

export function buildTimeZones(): void {
  const rules = new ValuePool<TimeZoneRules>();
  const ruleIndexes = Object.fromEntries(
    moment.tz.names().map((timeZone) => [timeZone, rules.addValue(readRules(timeZone))]),
  );
  writeGeneratedJson('time-zones.json', { rules: rules.values, ruleIndexes } satisfies TimeZoneTable);
}
