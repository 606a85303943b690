import { Refusal } from '@planner/core/refusals/refusal';
import { Book } from '@planner/core/sync/book';
import { applyEdit, type Edit, parseEdit } from '@planner/core/sync/edits';
import type { RowChange } from '@planner/core/sync/rowChange';
import type { RowSource } from '@planner/core/sync/rowSource';

import type { Outbox } from './outbox';
import { dependsOn, type EntryState, OUTBOX_FORMAT, type OutboxEntry } from './outboxEntry';

/** How an edit enters, moves through and leaves the outbox. The caller holds the outbox's lock. */
export class EditQueue {
  constructor(
    private readonly outbox: Outbox,
    private readonly rows: RowSource,
    private readonly env: { now: () => number; newId: () => string },
  ) {}

  /** The rule's changes for this edit, or its `Refusal`. Nothing is saved. */
  async preview(edit: Edit): Promise<RowChange[]> {
    const book = new Book(this.rows);
    await applyEdit(parseEdit(edit), book, this.env.now());
    return book.changes();
  }

  /** `replaces` is a refused edit that this one fixes; those that waited for it follow. */
  async add(edit: Edit, replaces?: string): Promise<RowChange[]> {
    const refused = this.outbox.entries.find(
      ({ key, state }) => key === replaces && state.status === 'refused',
    );
    // The server keeps no refusal, so the fix can take its key, and its place in one write.
    const changes = await this.append(edit, refused?.key ?? this.env.newId());
    for (const waiting of refused ? this.waitingFor(refused.key) : []) {
      await this.append(waiting.edit, waiting.key).catch((fault: unknown) => {
        if (!(fault instanceof Refusal)) throw fault;
        const refusal = { code: fault.code, params: fault.params };
        return this.outbox.write([{ ...waiting, state: { status: 'refused', refusal } }]);
      });
    }
    return changes;
  }

  /** Records the server's answer. A refused edit takes the edits that depend on it along. */
  async answer(key: string, state: EntryState): Promise<void> {
    const queued = this.outbox.entries.filter((entry) => entry.state.status === 'queued');
    const answered = queued.find((entry) => entry.key === key);
    if (!answered) return;
    const moved: OutboxEntry[] = [{ ...answered, state }];
    for (const later of state.status === 'refused' ? queued : []) {
      if (later !== answered && moved.some((earlier) => dependsOn(later, earlier))) {
        moved.push({ ...later, state: { status: 'waiting', forKey: key } });
      }
    }
    await this.outbox.write(moved);
  }

  /** For when the cache has caught up with the server. */
  async dropSent(): Promise<void> {
    const sent = this.outbox.entries.filter(({ state }) => state.status === 'sent');
    if (sent.length > 0) await this.outbox.write([], sent);
  }

  /** Drops a refused edit and those that wait for it. */
  async discard(key: string): Promise<void> {
    const refused = this.outbox.entries.filter(
      (entry) => entry.key === key && entry.state.status === 'refused',
    );
    await this.outbox.write([], [...this.waitingFor(key), ...refused]);
  }

  private waitingFor(key: string): OutboxEntry[] {
    return this.outbox.entries.filter(
      ({ state }) => state.status === 'waiting' && state.forKey === key,
    );
  }

  private async append(edit: Edit, key: string): Promise<RowChange[]> {
    const changes = await this.preview(edit);
    const order = (this.outbox.entries.at(-1)?.order ?? 0) + 1;
    await this.outbox.write([
      { format: OUTBOX_FORMAT, key, order, edit, changes, state: { status: 'queued' } },
    ]);
    return changes;
  }
}
