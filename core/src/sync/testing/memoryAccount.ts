import { openAccount } from '../../account/openAccount';
import type { ProfileFields } from '../../account/profile';
import { Book } from '../book';
import { applyEdit, type Edit, parseEdit } from '../edits';
import { type RowQuery, type RowSource, spanHolds, whereFilter } from '../rowSource';
import { bucketOf, type Row, type TableName } from '../tables';

/** An account held in memory, for trying rules without a device or a database. */
export class MemoryAccount implements RowSource {
  private readonly tables = new Map<TableName, Map<string, Row>>();

  constructor(
    public now = Date.parse('2027-01-01T12:00:00Z'),
    profile: Partial<ProfileFields> = {},
  ) {
    const book = new Book(this);
    openAccount(book, {
      displayName: 'Tester',
      birthDate: '1990-01-01',
      locale: 'en',
      timeZone: 'America/New_York',
      region: 'US',
      currency: 'USD',
      ...profile,
    });
    this.commit(book);
  }

  rows<T extends TableName>(table: T) {
    return [...this.tableOf(table).values()] as Row<T>[];
  }

  async list<T extends TableName>(table: T, query: RowQuery<T>) {
    const matches = whereFilter(query.where);
    return this.rows(table).filter((row) => spanHolds(query, bucketOf(table, row)) && matches(row));
  }

  async get<T extends TableName>(table: T, id: string) {
    return this.tableOf(table).get(id) as Row<T> | undefined;
  }

  /** Runs `work` on a book and keeps its changes, unless it throws. */
  async write(work: (book: Book) => unknown) {
    const book = new Book(this);
    await work(book);
    return this.commit(book);
  }

  edit(edit: Edit) {
    return this.write((book) => applyEdit(parseEdit(edit), book, this.now));
  }

  private commit(book: Book) {
    const changes = book.changes();
    for (const { table, id, row, isNew } of changes) {
      if (isNew && this.tableOf(table).has(id)) throw new Error(`${table} already holds ${id}`);
      if (row) this.tableOf(table).set(id, row);
      else this.tableOf(table).delete(id);
    }
    return changes;
  }

  private tableOf(table: TableName) {
    const rows = this.tables.get(table) ?? new Map<string, Row>();
    this.tables.set(table, rows);
    return rows;
  }
}
