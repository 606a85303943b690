import { providerKey } from './aggregator';
import type { BankRow } from './bankRow';
import type { Candidate } from './matching';
import { groupBy } from './nearby';
import { postedRows, revisedRows, sameRows } from './recogniseRows';
import { absorb, succeed } from './succession';

interface Arrival {
  row: BankRow;
  /** The provider's id of the pending row that it replaces. */
  pendingId: string | null;
}

interface ImportInput {
  stored: readonly BankRow[];
  /** Rows that the bank took away lately, kept in case they come back in another form. */
  withdrawn: readonly BankRow[];
  arrivals: readonly Arrival[];
  /** Made by `providerKey`, with our account ids. */
  removedKeys: ReadonlySet<string>;
  /** Accounts whose ids have all changed. Their arrivals are their whole history. */
  relinkedAccountIds: ReadonlySet<string>;
}

export interface ImportPlan {
  /** Every row that is new, changed or back, in its final form. */
  rows: BankRow[];
  /** Stored rows that go, and may come back. */
  withdrawn: BankRow[];
  /** Ids of pending rows whose place an already stored row took. */
  absorbedIds: Set<string>;
}

const keyOf = ({ accountId, bank }: BankRow) => providerKey(accountId, bank.providerId ?? '');

export function withoutProviderIds(row: BankRow): BankRow {
  const whilePending = row.bank.whilePending && { ...row.bank.whilePending, providerId: null };
  return { ...row, bank: { ...row.bank, providerId: null, whilePending } };
}

/** A new link may offer less history than the old one did. What lies before it is kept. */
function beforeHistory(arrivals: readonly Arrival[]) {
  const starts = new Map<string, string | undefined>();
  for (const [accountId, all] of groupBy(arrivals, ({ row }) => row.accountId ?? '')) {
    starts.set(accountId, all.map(({ row }) => row.date).sort()[0]);
  }
  return (row: BankRow) =>
    !row.bank.isPending && row.date < (starts.get(row.accountId ?? '') ?? '9999');
}

/** Works out which known row each arrival is: by id, by back-link, then by content, one to one. */
export function planImport(input: ImportInput): ImportPlan {
  const { arrivals, removedKeys, relinkedAccountIds } = input;
  const isRelinked = (row: BankRow) => relinkedAccountIds.has(row.accountId ?? '');
  const stored = input.stored.map((row) => (isRelinked(row) ? withoutProviderIds(row) : row));
  const known = [...input.withdrawn, ...stored];
  const byKey = new Map(
    known.filter(({ bank }) => bank.providerId).map((row) => [keyOf(row), row]),
  );

  const results = new Map<string, BankRow>();
  const absorbedIds = new Set<string>();
  const isOpen = ({ id }: BankRow) => !results.has(id) && !absorbedIds.has(id);
  const takeOver = (pending: BankRow, posted: BankRow) => {
    results.set(posted.id, absorb(pending, posted));
    results.delete(pending.id);
    absorbedIds.add(pending.id);
  };

  const replacedKeys = new Set(
    stored.flatMap(({ accountId, bank }) =>
      bank.whilePending?.providerId ? providerKey(accountId, bank.whilePending.providerId) : [],
    ),
  );
  const unknown = new Map<string, BankRow>();
  const pendingFirst = groupBy(arrivals, ({ row }) => String(row.bank.isPending));
  for (const { row, pendingId } of ['true', 'false'].flatMap(
    (key) => pendingFirst.get(key) ?? [],
  )) {
    if (row.bank.isPending && replacedKeys.has(keyOf(row))) continue;
    const latest = (match?: BankRow) => match && (results.get(match.id) ?? match);
    const own = latest(byKey.get(keyOf(row)));
    const linkKey = pendingId && providerKey(row.accountId, pendingId);
    const linked = linkKey ? (latest(byKey.get(linkKey)) ?? unknown.get(linkKey)) : undefined;
    const pending = linked?.bank.isPending && !absorbedIds.has(linked.id) ? linked : undefined;

    if (own && pending && own.id !== pending.id) takeOver(pending, succeed(own, row));
    else if (own ?? pending) {
      const next = succeed(own ?? pending ?? row, row);
      results.set(next.id, next);
    } else unknown.set(keyOf(row), row);
    if (linkKey && pending) unknown.delete(linkKey);
  }

  const isOld = relinkedAccountIds.size > 0 ? beforeHistory(arrivals) : () => false;
  const gone = stored.filter((row) =>
    isRelinked(row) ? !isOld(row) : removedKeys.has(keyOf(row)),
  );
  const unnamed = stored.filter(({ bank }) => bank.providerId === null);
  const recognise = (
    find: (known: BankRow[], arrived: BankRow[]) => Candidate<BankRow>[],
    among: readonly BankRow[],
  ) => {
    for (const [before, after] of find([...new Set(among)].filter(isOpen), [...unknown.values()])) {
      results.set(before.id, succeed(before, after));
      unknown.delete(keyOf(after));
    }
  };
  recognise(sameRows, [...gone, ...unnamed]);
  recognise(sameRows, input.withdrawn);
  recognise(postedRows, gone);
  recognise(postedRows, input.withdrawn);
  recognise(revisedRows, gone.filter(isRelinked));

  // The posted row may have come in an earlier sync, while the pending one was still there.
  const goneIds = new Set(gone.map(({ id }) => id));
  const earlier = stored
    .filter((row) => results.has(row.id) || !goneIds.has(row.id))
    .map((row) => results.get(row.id) ?? row)
    .filter(({ bank }) => !bank.whilePending);
  for (const [pending, posted] of postedRows(gone.filter(isOpen), earlier))
    takeOver(pending, posted);

  const kept = stored.filter((row) => isRelinked(row) && isOld(row) && isOpen(row));
  return {
    rows: [...results.values(), ...unknown.values(), ...kept],
    withdrawn: gone.filter(isOpen),
    absorbedIds,
  };
}
