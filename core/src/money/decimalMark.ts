export type DecimalMark = '.' | ',';

// From CLDR: the regions whose main language writes a decimal comma. Intl cannot be asked, as it
// answers by language for a pair that it has no data for, such as es-CA.
const COMMA_REGIONS = new Set(
  `AD AL AM AO AR AT AW AX AZ BA BE BF BG BI BJ BL BN BO BR BV BY CD CF CG CI CL CM CO CR CV
  CY CZ DE DJ DK DZ EA EC EE ES FI FO FR GA GE GF GL GN GP GQ GR GW HR HU IC ID IS IT KG KZ
  LA LB LT LU LV LY MA MC MD ME MF MK MQ MR MU MZ NA NC NL NO PF PL PM PT RE RO RS RU RW SC
  SE SI SJ SK SM SN SR ST TF TG TJ TL TM TN TR UA UY UZ VA VE VN WF XK YT ZA`.split(/\s+/),
);

/** The region sets the mark, whatever the language. `localeTag` is like `es-MX`. */
export const decimalMarkOf = (localeTag: string): DecimalMark =>
  COMMA_REGIONS.has(localeTag.slice(-2).toUpperCase()) ? ',' : '.';
