// Hermes has no Intl.PluralRules; without it i18next uses English plural forms for Arabic.
import 'intl-pluralrules';

/**
 * The polyfill formats a count with Intl.NumberFormat and its own options. With grouping it reads "1,003" as NaN,
 * and selects "other" for every Arabic count from 1,000.
 */
const NUMBER_FORMAT_OPTIONS = { useGrouping: false };

class UngroupedPluralRules extends Intl.PluralRules {
  constructor(locales?: Intl.LocalesArgument, options?: Intl.PluralRulesOptions) {
    super(locales, { ...options, ...NUMBER_FORMAT_OPTIONS });
  }
}

Object.assign(Intl, { PluralRules: UngroupedPluralRules });
