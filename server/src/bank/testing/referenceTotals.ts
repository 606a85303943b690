// The stated rules, applied once to the final rows in the plainest way. It shares no product code.

export interface TrueRow {
  account: 'checking' | 'savings' | 'card' | 'foreign';
  id: string;
  date: string;
  /** Money out is negative. */
  cents: number;
  merchant: string;
  description: string;
  hint?: string;
  isPending?: boolean;
  /** As a sync saw it while it was pending. */
  seenPending?: { date: string; cents: number };
  /** The user's category for its merchant when a sync first brought it. */
  learned?: string;
  chosen?: string;
  transferMark?: boolean;
  isHidden?: boolean;
}

export interface TrueEntry {
  id: string;
  date: string;
  cents: number;
  category: string;
  keptApart?: boolean;
  mergedByHand?: TrueRow;
  paysBill?: boolean;
}

const ACCOUNTS = ['checking', 'savings', 'card', 'foreign'];
const INCOME = ['salary', 'otherIncome'];

const gap = (a: string, b: string) => Math.abs(Date.parse(a) - Date.parse(b)) / 86_400_000;
const currencyOf = (row: TrueRow) => (row.account === 'foreign' ? 'EUR' : 'USD');
const size = (cents: number) => String(Math.abs(cents)).padStart(10, '0');
const contentOf = (row: TrueRow) =>
  `${row.date} ${size(row.cents)} ${row.description} ${ACCOUNTS.indexOf(row.account)}`;
const sorted = <T>(all: T[], keyOf: (one: T) => string) =>
  [...all].sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : keyOf(a) > keyOf(b) ? 1 : 0));

function transfersOf(rows: TrueRow[], entries: TrueEntry[]) {
  const says = (row: TrueRow) =>
    Number(row.transferMark ?? (row.hint ? row.hint === 'transfer' : row.merchant === 'TRANSFER'));
  const legs = rows.filter(
    (row) =>
      !row.isHidden &&
      row.transferMark !== false &&
      !entries.some((entry) => entry.mergedByHand === row),
  );
  const found = new Set<TrueRow>();
  for (const saying of [2, 1]) {
    for (const out of legs.filter((row) => row.cents < 0 && !found.has(row))) {
      const into = legs.find(
        (row) =>
          !found.has(row) &&
          row.cents === -out.cents &&
          row.account !== out.account &&
          currencyOf(row) === currencyOf(out) &&
          gap(row.date, out.date) <= 4 &&
          says(row) + says(out) === saying,
      );
      if (into) found.add(out).add(into);
    }
  }
  return new Set(rows.filter((row) => row.transferMark ?? found.has(row)));
}

function pairsOf(rows: TrueRow[], entries: TrueEntry[]) {
  const entryOf = new Map<TrueRow, TrueEntry>();
  for (const entry of entries) if (entry.mergedByHand) entryOf.set(entry.mergedByHand, entry);
  const pair = (inOrder: TrueRow[], fits: (row: TrueRow, entry: TrueEntry) => unknown) => {
    for (const row of inOrder.filter((one) => currencyOf(one) === 'USD' && !entryOf.has(one))) {
      const taken = [...entryOf.values()];
      const entry = entries.find((one) => !one.keptApart && !taken.includes(one) && fits(row, one));
      if (entry) entryOf.set(row, entry);
    }
  };
  const isSame = (row: { date: string; cents: number }, entry: TrueEntry) =>
    row.cents === entry.cents && gap(row.date, entry.date) <= 3;
  pair(
    sorted(rows, (row) => (row.seenPending ?? row).date),
    (row, entry) => isSame(row.seenPending ?? row, entry),
  );
  pair(rows, isSame);
  pair(
    rows,
    (row, entry) =>
      entry.paysBill &&
      gap(row.date, entry.date) <= 5 &&
      Math.abs(row.cents - entry.cents) * 50 <= -entry.cents,
  );
  return entryOf;
}

/** Cents by `month currency kind category`. Other currencies are not split by category. */
export function referenceTotals(finalRows: TrueRow[], finalEntries: TrueEntry[]) {
  const rows = sorted(finalRows, contentOf);
  const entries = sorted(finalEntries, (entry) => entry.date + entry.id);
  const transfers = transfersOf(rows, entries);
  const real = rows.filter((row) => !row.isHidden && !transfers.has(row));
  const entryOf = pairsOf(real, entries);

  const totals: Record<string, number> = {};
  const add = (
    date: string,
    currency: string,
    cents: number,
    category?: string,
    isRefund = false,
  ) => {
    const isIncome = category ? INCOME.includes(category) : cents > 0 && !isRefund;
    const key = [
      date.slice(0, 7),
      currency,
      isIncome ? 'income' : 'expenses',
      currency === 'USD' ? category : '',
    ].join(' ');
    totals[key] = (totals[key] ?? 0) + (isIncome ? cents : -cents);
  };
  const categoryOf = ({ chosen, learned, hint }: TrueRow) =>
    chosen ?? learned ?? (hint === 'transfer' || hint === 'refund' ? undefined : hint);

  for (const entry of entries) {
    const row = real.find((one) => entryOf.get(one) === entry);
    add(entry.date, 'USD', (row ?? entry).cents, entry.category);
  }
  for (const row of real.filter((one) => !entryOf.has(one))) {
    const earlier = rows.filter(
      (one) =>
        one.cents < 0 &&
        one.merchant === row.merchant &&
        currencyOf(one) === currencyOf(row) &&
        one.date <= row.date,
    );
    const latest = earlier.filter((one) => one.cents === -row.cents).at(-1) ?? earlier.at(-1);
    const purchase = row.cents > 0 && latest && !transfers.has(latest) ? latest : undefined;
    const category =
      categoryOf(row) ?? (purchase && (entryOf.get(purchase)?.category ?? categoryOf(purchase)));
    add(
      row.date,
      currencyOf(row),
      row.cents,
      category,
      purchase !== undefined || row.hint === 'refund',
    );
  }
  return Object.fromEntries(Object.entries(totals).filter(([, cents]) => cents !== 0));
}
