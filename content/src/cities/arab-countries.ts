/** The members of the Arab League, and Western Sahara. */
export const ARAB_COUNTRY_CODES = new Set(
  'AE BH DJ DZ EG EH IQ JO KM KW LB LY MA MR OM PS QA SA SD SO SY TN YE'.split(' '),
);
