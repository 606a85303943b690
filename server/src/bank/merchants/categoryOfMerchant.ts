import { foldedWords, readDescriptor } from '@planner/core/bank/merchantName';

import { findBrand, withoutJoiners } from './brands';
import type { MerchantCategory } from './merchantCategory';
import { statedTrade, statedVenue, suggestedTrade } from './trades';

/** Card networks cut a name at 22 to 25 characters, and the last may have been a space. */
const CUT_LENGTH = 21;

/** Toast serves only restaurants, and Shopify online shops. */
const TRADE_OF_PROCESSOR: Record<string, MerchantCategory> = { tst: 'dining', sp: 'shopping' };

/** How Spain abbreviates "estación de servicio". */
const SERVICE_STATION = /^\W*(?:e\. ?s\.|ee\.?ss\b)/i;

/** Money moved to a person, a card or a pocket. The name beside it is not a merchant's. */
const MOVES_MONEY =
  /\b(?:transfer|xfer|zelle|venmo|cash app|atm|withdrawal|transferencia|traspaso|bizum|spei|cajero|retiro)\b/i;

/** No default category covers these, and their names mislead: "State Farm", "Money Market". */
const FINANCE = /\b(?:insurance|seguros?|banking|deposit|interest|comisi[oó]n|credit union)\b/i;

/** An airline's one-word name, then its ticket number. */
const AIR_TICKET = /^\s*(?:united|american|delta|alaska|frontier|spirit|porter)\s+\d{7,}/i;

/** Chains that open branches inside hospitals, hotels and colleges. */
const HOSTED: (MerchantCategory | undefined)[] = ['dining', 'groceries', 'transport'];

const wordsOf = (text: string) => withoutJoiners(foldedWords(text));

/** A platform may put its own name first and the seller's after a star: `MICROSOFT*XBOX`. */
function brandAfterStar(text: string): MerchantCategory | undefined {
  const words = wordsOf(/\*([^*\d]+)$/.exec(text)?.[1] ?? '');
  const brand = words.length ? findBrand(words, words.length) : null;
  return brand?.isSure ? brand.category : undefined;
}

/** Words that end in a full stop, and the last word of a descriptor that fills its field. */
function cutShortWords(descriptor: string, text: string, words: string[]): string[] {
  const abbreviations = wordsOf(text.match(/\p{L}+\.(?=\s|$)/gu)?.join(' ') ?? '');
  return descriptor.length >= CUT_LENGTH ? [...abbreviations, ...words.slice(-1)] : abbreviations;
}

/** The default category that a bank's descriptor points to, or `null` when it is unsure. */
export function categoryOfMerchant(descriptor: string): MerchantCategory | null {
  const { processor, text, name } = readDescriptor(descriptor);
  const words = wordsOf(text);
  const trade = statedTrade(words);

  // Pay from a supermarket is not groceries, and rent sent by transfer is still rent.
  if (trade === 'salary') return trade;
  if (MOVES_MONEY.test(text)) return trade === 'home' ? trade : null;
  if (FINANCE.test(text)) return null;
  if (SERVICE_STATION.test(text)) return 'transport';
  if (AIR_TICKET.test(text)) return 'travel';

  const brand = findBrand(words, wordsOf(name.join(' ')).length);
  if (brand?.isSure) return brand.category;
  if (trade !== undefined) return trade;
  const venue = HOSTED.includes(brand?.category) ? undefined : statedVenue(words);
  if (venue !== undefined) return venue;
  return (
    TRADE_OF_PROCESSOR[processor ?? ''] ??
    brandAfterStar(text) ??
    brand?.category ??
    suggestedTrade(words, cutShortWords(descriptor, text, words))
  );
}
