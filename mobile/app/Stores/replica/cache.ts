import type { FeedPage } from '@planner/core/contract/sync';
import type { Bucket } from '@planner/core/sync/defineTable';
import { putChanges, type RowChange, withChanges } from '@planner/core/sync/rowChange';
import type { Row, RowsByTable } from '@planner/core/sync/tables';
import type { KeyValueStore } from '@Services/keyValueStore';
import { localLock } from '@Services/localLock';
import { z } from 'zod';

import { bucketOfShelf, groupByShelf, NO_ROWS, type Shelf } from './shelves';
import { parseStored } from './storedJson';

export const CACHE_FORMAT = 1;
const INDEX_KEY = 'index';

const indexSchema = z.object({
  format: z.literal(CACHE_FORMAT),
  /** Rises with each write, which is how a tab notices another's. */
  revision: z.number(),
  /** Null until the first manifest has arrived. */
  cursor: z.number().nullable(),
  shelves: z.array(z.string()),
  /** Buckets still to fetch, with their row counts. */
  missing: z.record(z.string(), z.number()),
});
type CacheIndex = z.infer<typeof indexSchema>;

const rowsSchema = z.custom<Row[]>(Array.isArray);

const EMPTY_INDEX: CacheIndex = {
  format: CACHE_FORMAT,
  revision: 0,
  cursor: null,
  shelves: [],
  missing: {},
};

export type StorageProblem = 'full' | 'damaged';

/** The server's rows as of `index.cursor`, read from the device's store a shelf at a time. */
export class Cache {
  index = EMPTY_INDEX;
  problem: StorageProblem | null = null;
  private loaded = new Map<Shelf, readonly Row[]>();
  private readonly unsaved = new Set<Shelf>();
  private readonly exclusive = localLock();

  constructor(private readonly store: KeyValueStore) {}

  /** Undefined until the shelf is loaded. */
  peek(shelf: Shelf): readonly Row[] | undefined {
    return this.loaded.get(shelf) ?? (this.index.shelves.includes(shelf) ? undefined : NO_ROWS);
  }

  async load(shelves: readonly Shelf[]): Promise<void> {
    if (shelves.some((shelf) => !this.peek(shelf))) await this.exclusive(() => this.read(shelves));
  }

  /** Takes up what is in the store, if another tab or an earlier run wrote it. */
  refresh(): Promise<void> {
    return this.exclusive(async () => {
      const [text] = await this.store.read([INDEX_KEY]);
      const stored = parseStored(text, indexSchema);
      if (text !== undefined && !stored) this.problem ??= 'damaged';
      if (!stored || stored.revision === this.index.revision) return;
      const shelves = stored.shelves.filter((shelf) => this.loaded.has(shelf));
      const texts = await this.store.read(shelves);
      this.index = stored;
      this.loaded = new Map();
      this.unsaved.clear();
      shelves.forEach((shelf, at) => this.keep(shelf, texts[at]));
    });
  }

  /** Marks everything as still to fetch. What is stored stays visible until it is replaced. */
  restart(cursor: number, buckets: { bucket: Bucket; rowCount: number }[]): Promise<void> {
    return this.exclusive(() => {
      const missing = Object.fromEntries([
        ...this.index.shelves.map((shelf) => [bucketOfShelf(shelf), 0] as const),
        ...buckets.map(({ bucket, rowCount }) => [bucket, rowCount] as const),
      ]);
      return this.save({ cursor, missing }, new Map());
    });
  }

  replaceBuckets(buckets: readonly Bucket[], rows: RowsByTable): Promise<void> {
    return this.exclusive(() => {
      const replaced = this.index.shelves.filter((shelf) => buckets.includes(bucketOfShelf(shelf)));
      const contents = new Map(replaced.map((shelf) => [shelf, NO_ROWS]));
      for (const [shelf, changes] of groupByShelf(putChanges(rows))) {
        contents.set(shelf, withChanges(NO_ROWS, changes));
      }
      const missing = Object.entries(this.index.missing).filter(([it]) => !buckets.includes(it));
      return this.save({ missing: Object.fromEntries(missing) }, contents);
    });
  }

  applyFeed({ cursor, removals, rows }: FeedPage): Promise<void> {
    return this.exclusive(async () => {
      if (cursor === this.index.cursor && this.problem !== 'full') return;
      const removed = removals.map((removal): RowChange => ({ ...removal, row: null }));
      const byShelf = groupByShelf([...removed, ...putChanges(rows)]);
      await this.read([...byShelf.keys()]);
      const contents = new Map<Shelf, readonly Row[]>();
      for (const [shelf, changes] of byShelf) {
        contents.set(shelf, withChanges(this.peek(shelf) ?? NO_ROWS, changes));
      }
      await this.save({ cursor }, contents);
    });
  }

  private async read(shelves: readonly Shelf[]): Promise<void> {
    const wanted = shelves.filter((shelf) => !this.peek(shelf));
    const texts = wanted.length > 0 ? await this.store.read(wanted) : [];
    wanted.forEach((shelf, at) => this.keep(shelf, texts[at]));
  }

  private keep(shelf: Shelf, text: string | undefined): void {
    const rows = parseStored(text, rowsSchema);
    this.loaded.set(shelf, rows ?? NO_ROWS);
    if (rows) return;
    this.problem ??= 'damaged';
    this.index = { ...this.index, missing: { ...this.index.missing, [bucketOfShelf(shelf)]: 0 } };
  }

  /** When the store is full the app goes on from memory, and the next save tries again. */
  private async save(patch: Partial<CacheIndex>, contents: Map<Shelf, readonly Row[]>) {
    for (const [shelf, rows] of contents) {
      this.loaded.set(shelf, rows);
      this.unsaved.add(shelf);
    }
    const added = [...contents.keys()].filter((shelf) => !this.index.shelves.includes(shelf));
    const shelves = added.length > 0 ? [...this.index.shelves, ...added] : this.index.shelves;
    this.index = { ...this.index, ...patch, shelves };
    const saved = { ...this.index, revision: this.index.revision + 1 };
    try {
      // The index goes last: a write that is cut short leaves the old cursor, and is pulled again.
      await this.store.write([
        ...[...this.unsaved].map((it) => [it, JSON.stringify(this.loaded.get(it))] as const),
        [INDEX_KEY, JSON.stringify(saved)],
      ]);
      this.index = saved;
      this.unsaved.clear();
      if (this.problem === 'full') this.problem = null;
    } catch {
      this.problem = 'full';
    }
  }
}
