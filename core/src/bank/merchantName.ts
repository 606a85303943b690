import { placeLength } from './merchantPlaces';

/** Card networks send about 25 characters; banks add to them. Nothing past this names a merchant. */
const READ_LIMIT = 160;

/** What a bank writes before the merchant: how it was paid, the card's number and a date. */
const BANK_LEAD = new RegExp(
  `^(?:[\\s.,:/#*-]*(?:${[
    'pos|ach|debit|dbt|card|crd|checkcard|check card|chkcard|visa|mastercard|interac|contactless',
    'purchase|purch|retail purchase|authorized on|pre-?auth(?:orized)?|pending|recurring(?: payment)?',
    'point of sale|bill pay(?:ment)?|payment to|refund|return|apple pay|google pay',
    'compra (?:por |en )?internet(?: en)?',
    '(?:compra|pago|cargo|consumo|devoluci[oó]n|adeudo|recibo)(?: (?:m[oó]vil|con|en|de|a))*',
    '(?:tarj(?:eta)?|tj|tpv)(?: en| de (?:d[eé]bito|cr[eé]dito))?|sepa|domiciliad[oa]|pendiente',
    '[\\dx*]{4,}(?: en)?|#\\d+|\\d{1,2}[/.]\\d{1,2}(?:[/.]\\d{2,4})?',
  ].join('|')})(?![a-zà-ÿ\\d]))+`,
  'i',
);

/** Square, Toast, PayPal and the like put their own mark and a star before the merchant. */
const PROCESSOR =
  /^[\s.,:/-]*(sq|squ|tst|sp|pp|paypal|in|int|py|bt|wpy|clv|ckp|fs|fsp|ls|act|sumup|iz|zettle|ztl|clip(?: mx)?|mercadopago|merpago|mp|payu|stripe|dlo|conekta|openpay|netpay|gpay)[\s_]*\*/i;

const WEB_LEAD = /^\s*(?:https?:\/\/)?www[. ]/i;
const WEB_AND_PHONE =
  /\bwww\.\S*|\bhttps?:\S*|\bhelp\.\S*|\.(?:com|net|org|ca|es|mx)\b\S*|\b1?[ -]?\d{3}-\d{3}-?\d{4}\b/gi;
const LEGAL_FORM = /[\s,]s\.? ?(?:a\.? ?(?:de c\.? ?v|u)?|l\.? ?u?)\.?(?=[\s,]|$)/gi;
const WORD = /[\p{L}\p{M}]+(?:['’][\p{L}]+)*|\d+|&/gu;
const TRAILING_NOISE = new Set(
  'inc llc ltd ltee limited corp co pending pendiente autopay pmt pymt payment refund return devolucion store no'.split(
    ' ',
  ),
);

/** Lower case, without accents or apostrophes. */
const fold = (word: string): string =>
  /^\w+$/.test(word)
    ? word.toLowerCase()
    : word
        .normalize('NFKD')
        .replace(/[\u0300-\u036f'’]/g, '')
        .toLowerCase();

/** The comparable words of any name. */
export const foldedWords = (text: string): string[] =>
  (text.match(WORD) ?? []).filter((word) => word !== '&').map(fold);

interface Descriptor {
  /** The payment processor's mark, such as `tst`. */
  processor: string | null;
  /** Everything after the bank's and the processor's additions. */
  text: string;
  /** The part that names the merchant, as the bank spelled it. */
  name: string[];
}

/** The name runs up to the first store number, reference or column gap that follows some letters. */
function beforeReference(text: string): string {
  const start = text.search(/\p{L}/u);
  const tail = text.slice(start + 1);
  const end = tail.search(/#|\s\p{L}{0,2}\d|[*/-]\s*\p{L}*\d|\s\p{L}+\d+\p{L}|\d{2}|\s{4}/u);
  return end < 0 ? text : text.slice(0, start + 1 + end);
}

export function readDescriptor(descriptor: string): Descriptor {
  const whole = descriptor.slice(0, READ_LIMIT);
  const afterBank = whole.replace(BANK_LEAD, '');
  const processor = PROCESSOR.exec(afterBank);
  const rest = afterBank.slice(processor?.[0].length ?? 0).replace(WEB_LEAD, '');
  const text = /\p{L}/u.test(rest) ? rest : whole;

  const named = beforeReference(text.replace(WEB_AND_PHONE, ' ').replace(LEGAL_FORM, ' '));
  const words = named.match(WORD) ?? text.match(WORD) ?? [];
  const folded = words.map(fold);
  const withoutNoise = (length: number): number =>
    length > 1 && TRAILING_NOISE.has(folded[length - 1] ?? '') ? withoutNoise(length - 1) : length;
  const placeEnd = folded.at(-1) === 'co' ? words.length : withoutNoise(words.length);
  const length = withoutNoise(placeEnd - placeLength(folded.slice(0, placeEnd)));

  return { processor: processor?.[1]?.toLowerCase() ?? null, text, name: words.slice(0, length) };
}

/** Equal for two descriptors of one merchant: `SQ *JOE'S CAFÉ #12 AUSTIN TX` gives `joescafe`. */
export function merchantKey(descriptor: string): string {
  const words = readDescriptor(descriptor).name.map(fold);
  return words.filter((word) => word !== '&' && word !== 'the').join('') || descriptor.trim();
}

const SMALL_WORDS = new Set(['of', 'and', 'the', 'de', 'del', 'la', 'las', 'el', 'los', 'y']);

function inTitleCase(word: string, index: number): string {
  const lower = word.toLowerCase();
  if (index > 0 && SMALL_WORDS.has(lower)) return lower;
  const isInitials = /^[b-df-hj-np-tv-xz]{1,4}$/.test(lower);
  const hasOwnCase = word !== lower && word !== word.toUpperCase();
  if (hasOwnCase) return word;
  return isInitials ? word.toUpperCase() : lower.charAt(0).toUpperCase() + lower.slice(1);
}

/** The name to show: `SQ *JOE'S CAFÉ #12 AUSTIN TX` gives `Joe's Café`. */
export const merchantDisplayName = (descriptor: string): string =>
  readDescriptor(descriptor).name.map(inTitleCase).join(' ').replace(/ S$/, "'s") ||
  descriptor.trim();
