import * as v from 'valibot';

import { displaySettingsSchema } from '../../app/src/domain/settings/display-settings';
import type { Scenario } from '../scenario';

function parseValue(text: string): unknown {
  return /^(true|false|null|-?[\d.]+|[[{].*)$/.test(text) ? JSON.parse(text) : text;
}

/**
 * Reads a scenario from a query string such as `?city=London&language=ar&network.isConnected=false`.
 * Returns null when `search` has no scenario parameter.
 */
export function readScenario(search: string): Scenario | null {
  const parameters = new URLSearchParams(search);
  const values = [...parameters].map(([name, text]) => [name, parseValue(text)] as const);
  const displaySettings = v.parse(v.partial(displaySettingsSchema), Object.fromEntries(values));

  const fakes: Record<string, Record<string, unknown>> = {};
  for (const [name, value] of values) {
    const [serviceName, fieldName] = name.split('.');
    if (serviceName && fieldName) fakes[serviceName] = { ...fakes[serviceName], [fieldName]: value };
  }

  const hasScenario =
    ['now', 'city', 'deviceTimeZone', 'isFirstLaunch'].some((name) => parameters.has(name)) ||
    Object.keys({ ...displaySettings, ...fakes }).length > 0;
  if (!hasScenario) return null;
  return {
    now: parameters.get('now') ?? undefined,
    city: parameters.get('city') ?? undefined,
    deviceTimeZone: parameters.get('deviceTimeZone') ?? undefined,
    isFirstLaunch: parameters.has('isFirstLaunch'),
    displaySettings,
    fakes,
  };
}
