import fc from 'fast-check';

const { PluralRules: NodePluralRules } = Intl;

beforeAll(() => {
  delete Intl.PluralRules;
  require('./plural-rules');
});

it.each(['ar', 'en'])(
  'selects the plural form of %s that Node does, in a runtime without one',
  (language) => {
    const rules = new Intl.PluralRules(language, { type: 'cardinal' });
    const expectedRules = new NodePluralRules(language);

    fc.assert(
      fc.property(fc.nat(10_000), (count) => {
        expect(rules.select(count)).toBe(expectedRules.select(count));
      }),
    );
  },
);
