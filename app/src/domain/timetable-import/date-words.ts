import { normalizeSearchText } from '@remembrance/content/text/normalize';

/** From January, as normalized whole words. */
const MONTH_PATTERNS = [
  'jan(u?ar.?|v(ier)?|ner)?|ene(ro)?|gen(naio)?|oca(k)?|يناير|جانفي|جنوري|كانون الثاني|янв.*|জানু.*',
  'feb(r.*)?|fevr?(ier)?|sub(at)?|shkurt|فبراير|فيفري|فروري|شباط|фев.*|ফেব.*',
  'mar(ch|s|z|zo|t|et)?|maart|mrt|mrz|mac|مارس|مارچ|اذار|мар(та?)?|মারচ',
  'apr(ile?)?|avr(il)?|abr(il)?|nis(an)?|prill|ابريل|افريل|اپريل|نيسان|апр.*|এপরিল',
  'ma[yij]|mayo|mayis|mag(gio)?|mei|مايو?|ميي|ايار|ма[ия]|মে',
  'jun[ei]?|junio|juin|giu(gno)?|haz(iran)?|qershor|يوني[وه]|جوا?ن|حزيران|июн.?|জুন',
  'jul[yi]?|julio|julai|juil(let)?|lug(lio)?|tem(muz)?|korrik|يولي(و|ه|وز)|جويليه|جولايي|تموز|июл.?|জুলাই',
  'aug(ust.*)?|aout?|ago(sto)?|agu(st.s)?|agt|ogos?|gusht|اغسطس|اوت|غشت|اگست|اب|авг.*|আগসট',
  'sep(t.*)?|set(tembre)?|eyl(ul)?|shtator|سبتمبر|شتنبر|ستمبر|ايلول|сен.*|সেপ.*',
  'o[ck]t([ou]b.*)?|ott(obre)?|ekim?|tetor|اكتوبر|تشرين الاول|окт.*|অকট.*',
  'nov(i?emb.*)?|kas(im)?|nentor|نوفمبر|نونبر|نومبر|تشرين الثاني|ноя.*|নভে.*',
  'de[czs](emb.*)?|dic(i?embre)?|dis(ember)?|ara(lik)?|dhjetor|ديسمبر|دجنبر|دسمبر|كانون الاول|дек.*|ডিসে.*',
].map((words) => new RegExp(`(^| )(${words})( |$)`));

const FRIDAY_PATTERN =
  /(^| )(fri?|friday|fre(dag|itag)?|ven(dredi|erdi)?|vr(ij(dag)?)?|vie(rnes)?|jum(a+t|u?ah|mah?)|cuma|petak|(ال)?جمعه|пт|пятница)( |$)/;

export interface DateTokens {
  numbers: number[];
  /** The months that the text names, from 1. */
  months: number[];
  isFriday: boolean;
}

export function readDateTokens(text: string): DateTokens {
  const normalizedText = normalizeSearchText(text.replace(/[ T]\d+:\d\d.*/, ''));
  const words = normalizedText.replace(/\d+/g, ' ');
  return {
    numbers: normalizedText.match(/\d+/g)?.map(Number) ?? [],
    months: MONTH_PATTERNS.flatMap((pattern, index) => (pattern.test(words) ? [index + 1] : [])),
    isFriday: FRIDAY_PATTERN.test(words),
  };
}
