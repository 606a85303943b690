/** The ids of the default categories that a merchant's name can point to. */
export type MerchantCategory =
  | 'groceries'
  | 'dining'
  | 'transport'
  | 'home'
  | 'utilities'
  | 'health'
  | 'shopping'
  | 'entertainment'
  | 'travel'
  | 'education'
  | 'salary';

/** Terms separated by white space. A hyphen joins the words of one term. */
export type TermsByCategory = Partial<Record<MerchantCategory, string>>;

export const termsOf = (lists: TermsByCategory): [term: string, category: MerchantCategory][] =>
  (Object.entries(lists) as [MerchantCategory, string][]).flatMap(([category, terms]) =>
    terms
      .trim()
      .split(/\s+/)
      .map((term): [string, MerchantCategory] => [term, category]),
  );
