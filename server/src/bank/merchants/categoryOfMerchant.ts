import { foldedWords, readDescriptor } from '@planner/core/bank/merchantName';

import { findBrand, withoutJoiners } from './brands';
import type { MerchantCategory } from './merchantCategory';
import { statedTrade, suggestedTrade } from './trades';

/** Card networks cut a name at 22 to 25 characters, and the last may have been a space. */
const CUT_LENGTH = 21;

/** Toast serves only restaurants, and Shopify online shops. */
const TRADE_OF_PROCESSOR: Record<string, MerchantCategory> = { tst: 'dining', sp: 'shopping' };

/** How Spain abbreviates "estación de servicio". */
const SERVICE_STATION = /^\W*(?:e\. ?s\.|ee\.?ss\b)/i;

/** Money moved to a person, a card or a pocket. The name beside it is not a merchant's. */
const MOVES_MONEY =
  /\b(?:transfer|xfer|zelle|venmo|cash app|atm|withdrawal|transferencia|traspaso|bizum|spei|cajero|retiro)\b/i;

/** The default category that a bank's descriptor points to, or `null` when it is unsure. */
export function categoryOfMerchant(descriptor: string): MerchantCategory | null {
  const { processor, text, name } = readDescriptor(descriptor);
  const words = withoutJoiners(foldedWords(text));
  const stated = statedTrade(words);

  // Pay from a supermarket is not groceries, and rent sent by transfer is still rent.
  if (stated === 'salary') return stated;
  if (MOVES_MONEY.test(text)) return stated === 'home' ? stated : null;

  if (SERVICE_STATION.test(text)) return 'transport';

  const brand = findBrand(words, withoutJoiners(foldedWords(name.join(' '))).length);
  if (brand?.isSure) return brand.category;
  if (stated !== undefined) return stated;
  return (
    TRADE_OF_PROCESSOR[processor ?? ''] ??
    brand?.category ??
    suggestedTrade(words, descriptor.length >= CUT_LENGTH)
  );
}
