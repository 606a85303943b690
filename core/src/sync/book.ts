import { deepEqual } from 'fast-equals';

import { Refusal } from '../refusals/refusal';
import type { Month } from '../time/days';
import { putChange, type RowChange } from './rowChange';
import { type RowQuery, type RowSource, spanHolds, whereFilter } from './rowSource';
import { bucketOf, type Row, type TableName } from './tables';

interface Draft<T extends TableName> {
  stored: Row<T> | null;
  current: Row<T> | null;
}

/**
 * One user's rows as a rule sees them. Writes stay here, visible to later reads, until the caller
 * takes `changes()`; a rule that refuses halfway has therefore saved nothing.
 */
export class Book implements RowSource {
  private readonly drafts = new Map<TableName, Map<string, Draft<TableName>>>();

  constructor(private readonly source: RowSource) {}

  /** Rows come in no particular order. */
  async list<T extends TableName>(table: T, query: RowQuery<T> = {}): Promise<readonly Row<T>[]> {
    const stored = await this.source.list(table, query);
    const drafts = this.draftsOf(table);
    if (drafts.size === 0) return stored;
    const matches = whereFilter(query.where);
    const rows = stored.filter((row) => !drafts.has(row.id));
    for (const { current } of drafts.values()) {
      if (current && spanHolds(query, bucketOf(table, current)) && matches(current)) {
        rows.push(current);
      }
    }
    return rows;
  }

  async get<T extends TableName>(table: T, id: string, month?: Month): Promise<Row<T> | undefined> {
    const draft = this.draftsOf(table).get(id);
    return draft ? (draft.current ?? undefined) : this.source.get(table, id, month);
  }

  /** Like `get`, but a missing row refuses the edit. */
  async require<T extends TableName>(table: T, id: string, month?: Month): Promise<Row<T>> {
    const row = await this.get(table, id, month);
    if (!row) throw new Refusal('notFound');
    return row;
  }

  /** The server refuses the edit if the id is already stored, so a rule need not look. */
  insert<T extends TableName>(table: T, row: Row<T>): Row<T> {
    const draft = this.draftOf(table, row.id, null);
    if (draft.current) throw new Refusal('alreadyExists');
    draft.current = row;
    return row;
  }

  /** Patches the row's latest state in this book, so updates made from one read all apply. */
  update<T extends TableName>(table: T, row: Row<T>, patch: Partial<Row<T>>): Row<T> {
    const draft = this.draftOf(table, row.id, row);
    if (!draft.current) throw new Refusal('notFound');
    draft.current = { ...draft.current, ...patch };
    return draft.current;
  }

  remove<T extends TableName>(table: T, row: Row<T>): void {
    this.draftOf(table, row.id, row).current = null;
  }

  /** What differs from the stored rows. */
  changes(): RowChange[] {
    const changes: RowChange[] = [];
    for (const [table, drafts] of this.drafts) {
      for (const { stored, current } of drafts.values()) {
        if (deepEqual(stored, current)) continue;
        const before = stored && putChange(table, stored);
        const after = current && putChange(table, current);
        if (before && before.bucket !== after?.bucket) changes.push({ ...before, row: null });
        if (after) changes.push(before ? after : { ...after, isNew: true });
      }
    }
    return changes;
  }

  private draftsOf<T extends TableName>(table: T): Map<string, Draft<T>> {
    const drafts = this.drafts.get(table) ?? new Map<string, Draft<TableName>>();
    this.drafts.set(table, drafts);
    return drafts as Map<string, Draft<T>>;
  }

  private draftOf<T extends TableName>(table: T, id: string, stored: Row<T> | null): Draft<T> {
    const drafts = this.draftsOf(table);
    const draft = drafts.get(id) ?? { stored, current: stored };
    drafts.set(id, draft);
    return draft;
  }
}
