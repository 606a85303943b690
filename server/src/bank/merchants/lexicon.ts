import type { MerchantCategory } from './merchantCategory';

/** Terms without spaces. A term that two categories claim is known, and gives `null`. */
export class Lexicon {
  readonly #categories = new Map<string, MerchantCategory | null>();
  readonly #sorted: string[];

  constructor(entries: [term: string, category: MerchantCategory | null][]) {
    for (const [term, category] of entries) {
      const isDisputed = this.#categories.has(term) && this.#categories.get(term) !== category;
      this.#categories.set(term, isDisputed ? null : category);
    }
    this.#sorted = [...this.#categories.keys()].sort();
  }

  get(term: string): MerchantCategory | null | undefined {
    return this.#categories.get(term);
  }

  /** The category of a term that was cut short, when every way to finish it agrees. */
  complete(start: string): MerchantCategory | null {
    let low = 0;
    for (let high = this.#sorted.length; low < high;) {
      const middle = (low + high) >> 1;
      if ((this.#sorted[middle] ?? '') < start) low = middle + 1;
      else high = middle;
    }

    let agreed: MerchantCategory | null = null;
    for (let term; (term = this.#sorted[low])?.startsWith(start); low++) {
      const category = this.#categories.get(term);
      if (!category || (agreed && category !== agreed)) return null;
      agreed = category;
    }
    return agreed;
  }
}
