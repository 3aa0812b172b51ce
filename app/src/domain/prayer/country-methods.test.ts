import { listRegionalMethods } from './country-methods';

it.each(['EG', 'SA', 'PK', 'ID', 'TR', 'NG', ''])('lists one method for country "%s"', (countryCode) => {
  expect(listRegionalMethods(countryCode)).toHaveLength(1);
});

it.each(['FR', 'GB', 'NL', 'US', 'BR', 'AU', 'IN', 'RU'])('lists alternatives for %s', (countryCode) => {
  expect(listRegionalMethods(countryCode).length).toBeGreaterThan(1);
});

it('lists the default of the country first, and once', () => {
  expect(listRegionalMethods('DE')).toEqual(['DiyanetEurope', 'MWL', 'MoonsightingCommittee']);
});
