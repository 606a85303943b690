export type Bind = (value: unknown) => string;

/** The values for `tx.rows`, with `first` as `$1`. `bind` adds one and gives its placeholder. */
export function parameters(first: unknown): { values: unknown[]; bind: Bind } {
  const values = [first];
  return { values, bind: (value) => `$${values.push(value)}` };
}
