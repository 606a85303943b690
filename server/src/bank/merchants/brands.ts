import { foldedWords } from '@planner/core/bank/merchantName';

import { readBrandFile } from './brandFile';
import { categoryOfKind, rankOfKind, SIDELINE_RANK } from './brandKinds';
import { CARD_NAMES } from './cardNames';
import { Lexicon } from './lexicon';
import { type MerchantCategory, termsOf } from './merchantCategory';

const MOST_WORDS = 6;
/** Fewer letters than these match by accident. */
const SHORTEST_DISTINCTIVE = 5;
const SHORTEST_INSIDE = 6;
const SHORTEST_RUN_TOGETHER = 7;
const SHORTEST_CUT_SHORT = 7;

/** Descriptors drop these as freely as they keep them. */
export const withoutJoiners = (words: string[]): string[] =>
  words.filter((word) => word !== 'the' && word !== 'and');

interface BrandIndex {
  names: Lexicon;
  /** Words found in the names of several trades, such as "crown" and "national". */
  everydayWords: Set<string>;
}

function buildIndex(): BrandIndex {
  const entries = termsOf(CARD_NAMES).map(([term, category]): [string, MerchantCategory] => [
    term.replaceAll('-', ''),
    category,
  ]);
  const rankOfTerm = new Map(entries.map(([term]) => [term, -1]));
  const tradeOfWord = new Map<string, MerchantCategory | null>();
  const everydayWords = new Set<string>();

  const kinds = Object.entries(readBrandFile()).sort(([a], [b]) => rankOfKind(a) - rankOfKind(b));
  for (const [kind, names] of kinds) {
    const [category, rank] = [categoryOfKind(kind), rankOfKind(kind)];
    for (const name of names) {
      const words = withoutJoiners(foldedWords(name));
      const term = words.join('');
      if (category && term.length > 1 && rank <= (rankOfTerm.get(term) ?? rank)) {
        rankOfTerm.set(term, rank);
        entries.push([term, category]);
      }
      // A chain's sidelines repeat its name, which does not make the name an everyday word.
      if (rank >= SIDELINE_RANK && rankOfTerm.has(words[0] ?? '')) continue;
      for (const word of words) {
        if (!tradeOfWord.has(word)) tradeOfWord.set(word, category);
        else if (tradeOfWord.get(word) !== category) everydayWords.add(word);
      }
    }
  }
  for (const [term, rank] of rankOfTerm) if (rank < 0) everydayWords.delete(term);
  return { names: new Lexicon(entries), everydayWords };
}

let index: BrandIndex | undefined;

/** The first call takes a noticeable moment, so a server makes it before it listens. */
export const brandIndex = () => (index ??= buildIndex());

interface BrandMatch {
  category: MerchantCategory;
  /** A match that is not sure gives way to a trade word: "Target Pest Control" is not Target. */
  isSure: boolean;
}

function longestAt(names: Lexicon, words: string[], start: number) {
  let found: { category: MerchantCategory | null; term: string; length: number } | undefined;
  let term = '';
  for (let length = 1; length <= MOST_WORDS && start + length <= words.length; length++) {
    term += words[start + length - 1];
    let category = names.get(term);
    if (category === undefined && term.length >= SHORTEST_DISTINCTIVE) {
      category = names.get(term.endsWith('s') ? term.slice(0, -1) : `${term}s`);
    }
    if (category !== undefined) found = { category, term, length };
  }
  return found;
}

/** The brand that a descriptor's words begin with or hold. Its first `nameLength` are the name. */
export function findBrand(words: string[], nameLength: number): BrandMatch | null {
  const { names, everydayWords } = brandIndex();
  const isDistinctive = (term: string, shortest: number) =>
    term.length >= shortest && !everydayWords.has(term);

  const leading = longestAt(names, words, 0);
  if (leading?.category) {
    const { category, term, length } = leading;
    if (length >= nameLength) return { category, isSure: true };
    if (length > 1 && term.length >= SHORTEST_RUN_TOGETHER) return { category, isSure: true };
    if (isDistinctive(term, 3)) return { category, isSure: false };
  }

  const name = words.slice(0, nameLength).join('');
  const completed = name.length >= SHORTEST_CUT_SHORT ? names.complete(name) : null;
  if (completed) return { category: completed, isSure: false };

  // A franchise puts its owner first: "Pat's No Frills".
  for (let start = 1; start < nameLength; start++) {
    const inner = longestAt(names, words, start);
    if (inner?.category && isDistinctive(inner.term, SHORTEST_INSIDE)) {
      return { category: inner.category, isSure: false };
    }
  }

  for (let end = name.length - 1; end >= SHORTEST_RUN_TOGETHER; end--) {
    const term = name.slice(0, end);
    const category = names.get(term);
    if (category && !everydayWords.has(term)) return { category, isSure: false };
  }
  return null;
}
