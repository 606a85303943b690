import { Lexicon } from './lexicon';
import { type MerchantCategory, type TermsByCategory, termsOf } from './merchantCategory';
import { HINTS, TRADES, VENUES } from './tradeWords';

const MOST_WORDS = 4;
/** Fewer letters than these match by accident. */
const SHORTEST_CUT_SHORT = 4;
const SHORTEST_ENDING = 4;
const SHORTEST_OPENING = 5;

/** "Current" holds no rent, "entire" no tire, and "operations" no opera. */
const FALSE_COMPOUND =
  /(?:rent|tire|tile|cine|cabs|toys|pubs|wings|ropa)s?$|^(?:opera|paint|wages)/;

const lexiconOf = (lists: TermsByCategory) =>
  new Lexicon(
    termsOf(lists).flatMap(([term, category]) =>
      ['', 's'].map((plural): [string, MerchantCategory] => [
        term.replaceAll('-', '') + plural,
        category,
      ]),
    ),
  );

const trades = lexiconOf(TRADES);
const venues = lexiconOf(VENUES);
const hints = lexiconOf(HINTS);
/** Without phrases, or a last word "service" would be finished as "service station". */
const singleWords = new Lexicon(
  [...termsOf(TRADES), ...termsOf(VENUES)].filter(([term]) => !term.includes('-')),
);

/** `undefined` when no term is there, and `null` when the terms disagree. */
type Verdict = MerchantCategory | null | undefined;

function verdictOf(lexicon: Lexicon, words: string[]): Verdict {
  const found = new Set<MerchantCategory>();
  for (let start = 0; start < words.length;) {
    let longest: Verdict;
    let next = start + 1;
    let term = '';
    for (let end = start; end < words.length && end < start + MOST_WORDS; end++) {
      term += words[end];
      const category = lexicon.get(term);
      if (category) [longest, next] = [category, end + 1];
    }
    if (longest) found.add(longest);
    start = next;
  }
  // A "Bakery Café" or a "Grocery & Grill" serves meals.
  if (found.has('dining')) found.delete('groceries');
  return found.size > 1 ? null : [...found][0];
}

/** What the name says outright that the business does. */
export const statedTrade = (words: string[]): Verdict => verdictOf(trades, words);

export const statedVenue = (words: string[]): Verdict => verdictOf(venues, words);

function runTogether(word: string): Verdict {
  for (let length = word.length - 3; length >= SHORTEST_ENDING; length--) {
    const category =
      trades.get(word.slice(-length)) ??
      (length >= SHORTEST_OPENING ? trades.get(word.slice(0, length)) : undefined);
    if (category) return category;
  }
  return undefined;
}

/** What words that were cut short, words run together or a weaker word suggest. */
export function suggestedTrade(words: string[], cutShort: string[]): MerchantCategory | null {
  for (const word of cutShort) {
    const completed = word.length >= SHORTEST_CUT_SHORT && singleWords.complete(word);
    if (completed && !hints.get(word)) return completed;
  }
  const compound = words.find((word) => !FALSE_COMPOUND.test(word) && runTogether(word));
  return (compound ? runTogether(compound) : verdictOf(hints, words)) ?? null;
}
