import { UNDATED } from '@planner/core/sync/defineTable';
import { type RowChange, withChanges } from '@planner/core/sync/rowChange';
import {
  type MonthSpan,
  type RowQuery,
  type RowSource,
  spanHolds,
  whereFilter,
} from '@planner/core/sync/rowSource';
import type { Row, TableName } from '@planner/core/sync/tables';
import { remembered } from '@planner/core/text/remembered';
import type { Month } from '@planner/core/time/days';
import { shallow } from 'zustand/vanilla/shallow';

import type { Cache } from './cache';
import type { Outbox } from './outbox';
import { isShown, type OutboxEntry } from './outboxEntry';
import { groupByShelf, isShelfIn, type Shelf, shelfOf } from './shelves';

interface Overlaid {
  cached: readonly Row[];
  changes: RowChange[];
  rows: readonly Row[];
}

/** Every screen asks for its shelves on each change, and ten years make hundreds of them. */
function listingOf(cached: readonly Shelf[], unsent: readonly Shelf[]) {
  const within = remembered((table: TableName, from?: Month, to?: Month) =>
    [...cached, ...unsent].filter((shelf) => isShelfIn(shelf, table, { from, to })).sort(),
  );
  return { cached, unsent, within };
}

/** What the user sees: the cache, with unsent edits laid over it. */
export class ShownRows implements RowSource {
  private overlay = { entries: [] as readonly OutboxEntry[], byShelf: groupByShelf([]) };
  private listing = listingOf([], []);
  private readonly overlaid = new Map<Shelf, Overlaid>();

  constructor(
    private readonly cache: Cache,
    private readonly outbox: Outbox,
    private readonly onLoaded: () => void,
  ) {}

  /** Each shelf's rows, or undefined while it loads. An unchanged shelf gives the same array. */
  peek<T extends TableName>(table: T, span: MonthSpan): (readonly Row<T>[] | undefined)[] {
    return this.shelvesIn(table, span).map((shelf) => this.rowsOn(shelf) as Row<T>[] | undefined);
  }

  profile(): Row<'profiles'> | undefined {
    return this.rowsOn(shelfOf('profiles', UNDATED))?.[0] as Row<'profiles'> | undefined;
  }

  /** False while the first sync still owes a month of the span. */
  hasArrived(span: MonthSpan): boolean {
    const { cursor, missing } = this.cache.index;
    return cursor !== null && !Object.keys(missing).some((bucket) => spanHolds(span, bucket));
  }

  async load(table: TableName, span: MonthSpan): Promise<void> {
    if (!this.peek(table, span).includes(undefined)) return;
    await this.cache.load(this.shelvesIn(table, span));
    this.onLoaded();
  }

  async list<T extends TableName>(table: T, query: RowQuery<T>): Promise<Row<T>[]> {
    await this.load(table, query);
    const rows = this.peek(table, query).flatMap((shelfRows) => shelfRows ?? []);
    return query.where ? rows.filter(whereFilter(query.where)) : rows;
  }

  async get<T extends TableName>(table: T, id: string, month?: Month) {
    const span = { from: month, to: month };
    const findLoaded = () => {
      for (const rows of this.peek(table, span)) {
        const row = rows?.find((candidate) => candidate.id === id);
        if (row) return row;
      }
      return undefined;
    };
    return findLoaded() ?? this.load(table, span).then(findLoaded);
  }

  private unsentChanges(): Map<Shelf, RowChange[]> {
    const { entries } = this.outbox;
    if (entries !== this.overlay.entries) {
      const byShelf = groupByShelf(entries.filter(isShown).flatMap(({ changes }) => changes));
      this.overlay = { entries, byShelf };
    }
    return this.overlay.byShelf;
  }

  private shelvesIn(table: TableName, span: MonthSpan): Shelf[] {
    const cached = this.cache.index.shelves;
    const unsent = [...this.unsentChanges().keys()].filter((shelf) => !cached.includes(shelf));
    if (cached !== this.listing.cached || !shallow(unsent, this.listing.unsent)) {
      this.listing = listingOf(cached, unsent);
    }
    return this.listing.within(table, span.from, span.to);
  }

  private rowsOn(shelf: Shelf): readonly Row[] | undefined {
    const cached = this.cache.peek(shelf);
    const changes = this.unsentChanges().get(shelf);
    if (!cached || !changes) return cached;
    const known = this.overlaid.get(shelf);
    if (known?.cached === cached && shallow(known.changes, changes)) return known.rows;
    const rows = withChanges(cached, changes);
    this.overlaid.set(shelf, { cached, changes, rows });
    return rows;
  }
}
