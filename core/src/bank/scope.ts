import type { Transaction } from '../money/transaction';
import type { MonthSpan } from '../sync/rowSource';
import { addDays, type Day, monthOf } from '../time/days';
import type { Candidate } from './matching';

/** A transaction as it stood before or after a change, or a day on which a bill changed. */
export type Changed = Transaction | Day;

interface DatedAmount {
  date: Day;
  amountCents: number;
}

/** Past this many, telling amounts apart costs more than it saves. */
const MAX_AMOUNTS = 40;

/** Wider than any rule's tolerance, whichever of the two amounts the rule measures from. */
const isNear = (a: number, b: number) => Math.abs(a - b) * 40 <= a;

/** The days and amounts at which a rule's result may have changed. Each rule adds its own. */
export class Scope {
  private days: { first: Day; last: Day } | undefined;
  private amounts: Set<number> | 'any' = new Set();
  private readonly isWholeHistory: boolean;

  constructor(changed: readonly Changed[] | 'all') {
    this.isWholeHistory = changed === 'all';
    if (changed !== 'all') for (const change of changed) this.add(change);
  }

  add(change: Changed): void {
    if (typeof change === 'string') {
      this.addDay(change);
      this.amounts = 'any';
      return;
    }
    for (const side of [change, change.mergedWith, change.bank?.whilePending]) {
      if (!side) continue;
      this.addDay(side.date);
      if (this.amounts === 'any') continue;
      if (this.amounts.add(side.amountCents).size > MAX_AMOUNTS) this.amounts = 'any';
    }
  }

  /** The months that hold every day within `margin` days of a change. */
  months(margin: number): MonthSpan {
    if (this.isWholeHistory || !this.days) return {};
    const { first, last } = this.days;
    return { from: monthOf(addDays(first, -margin)), to: monthOf(addDays(last, margin)) };
  }

  /** A test for "could have been a candidate, within `reach` days, of something that changed". */
  touches(reach: number): (item: DatedAmount) => boolean {
    if (this.isWholeHistory) return () => true;
    if (!this.days) return () => false;
    const [first, last] = [addDays(this.days.first, -reach), addDays(this.days.last, reach)];
    const amounts = this.amounts === 'any' ? undefined : [...this.amounts];
    return ({ date, amountCents }) =>
      date >= first && date <= last && (amounts?.some((a) => isNear(a, amountCents)) ?? true);
  }

  private addDay(day: Day) {
    const days = (this.days ??= { first: day, last: day });
    if (day < days.first) days.first = day;
    if (day > days.last) days.last = day;
  }
}

interface Graph {
  nodes: readonly DatedAmount[];
  candidates: readonly Candidate<DatedAmount>[];
}

function chainedTo(seeds: readonly DatedAmount[], { nodes, candidates }: Graph) {
  const chained = new Set(seeds);
  if (chained.size === nodes.length) return chained;
  const neighbours = new Map<DatedAmount, DatedAmount[]>();
  const join = (from: DatedAmount, to: DatedAmount) =>
    neighbours.get(from)?.push(to) ?? neighbours.set(from, [to]);
  for (const [left, right] of candidates) {
    join(left, right);
    join(right, left);
  }
  for (const node of chained) neighbours.get(node)?.forEach((next) => chained.add(next));
  return chained;
}

function nearsEdge(nodes: Iterable<DatedAmount>, { from, to }: MonthSpan, reach: number) {
  if (!from || !to) return false;
  const dates = [...new Set([...nodes].map(({ date }) => date))].sort();
  const [first, last] = [dates[0], dates.at(-1)];
  if (!first || !last) return false;
  return monthOf(addDays(first, -reach)) < from || monthOf(addDays(last, reach)) > to;
}

/**
 * Reads just enough months for a rule whose candidates are at most `reach` days apart. A change
 * can only affect what is chained to it by candidates, so the span widens only while such a chain
 * comes near its edge. For the `affected` nodes, the result is that of the whole history.
 */
export async function readAffected<G extends Graph>(
  scope: Scope,
  reach: number,
  read: (months: MonthSpan) => Promise<G>,
): Promise<G & { affected: ReadonlySet<DatedAmount> }> {
  for (let margin = 2 * reach; ; margin = margin * 3 + 31) {
    const months = scope.months(margin);
    const graph = await read(months);
    const affected = chainedTo(graph.nodes.filter(scope.touches(reach)), graph);
    if (!nearsEdge(affected, months, reach)) return { ...graph, affected };
  }
}
