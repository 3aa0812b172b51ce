type ArabicPluralCategory = 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';

/** The shape of an English catalog, with all six Arabic plural forms for each `_other` key. */
export type ArabicCatalog<English> = {
  [
    Key in keyof English as Key extends `${infer Base}_other` ? `${Base}_${ArabicPluralCategory}` : Key
  ]: English[Key] extends string ? string : ArabicCatalog<English[Key]>;
};
