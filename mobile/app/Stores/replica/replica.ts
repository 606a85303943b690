import type { ApiClient } from '@planner/core/contract/contract';
import { Refusal } from '@planner/core/refusals/refusal';
import { UNDATED } from '@planner/core/sync/defineTable';
import type { Edit } from '@planner/core/sync/edits';
import type { RowChange } from '@planner/core/sync/rowChange';
import { TABLE_NAMES } from '@planner/core/sync/tables';
import { monthOf } from '@planner/core/time/days';
import { dayAt } from '@planner/core/time/zones';
import { ServerRefusal } from '@Services/apiClient';
import type { KeyValueStore } from '@Services/keyValueStore';
import type { Lock } from '@Services/localLock';
import { createStore } from 'zustand/vanilla';

import { Cache, type StorageProblem } from './cache';
import { EditQueue } from './editQueue';
import { Outbox } from './outbox';
import type { EntryState, OutboxEntry } from './outboxEntry';
import { pullPage } from './pull';
import { shelfOf } from './shelves';
import { ShownRows } from './shownRows';

export interface ReplicaEnv {
  /** Bound to this user's session. */
  api: ApiClient['sync'];
  cacheStore: KeyValueStore;
  outboxStore: KeyValueStore;
  /** Shared by every copy of the app that uses these stores. */
  syncLock: Lock;
  outboxLock: Lock;
  now: () => number;
  newId: () => string;
}

export interface ReplicaState {
  outbox: readonly OutboxEntry[];
  /** Why the latest sync failed, or null when it worked. */
  syncFault: Refusal | null;
  /** Rows that the first sync has still to fetch. */
  rowsToFetch: number;
  storageProblem: StorageProblem | null;
}

const REFUSED_FOR_GOOD = [400, 403, 404, 409, 413];

/** One user's data on this device: the cache, the outbox, and the sync that joins them. */
export class Replica {
  /** Also notifies its subscribers whenever `rows` may have changed. */
  readonly state = createStore<ReplicaState>(() => ({
    outbox: [],
    syncFault: null,
    rowsToFetch: 0,
    storageProblem: null,
  }));
  readonly rows: ShownRows;
  private readonly cache: Cache;
  private readonly outbox: Outbox;
  private readonly queue: EditQueue;
  private nextSync: Promise<void> | undefined;
  private publishedIndex: Cache['index'] | undefined;
  private isClosed = false;

  private constructor(private readonly env: ReplicaEnv) {
    this.cache = new Cache(env.cacheStore);
    this.outbox = new Outbox(env.outboxStore);
    this.rows = new ShownRows(this.cache, this.outbox, () => this.publish());
    this.queue = new EditQueue(this.outbox, this.rows, env);
  }

  /** Reads the outbox and the undated rows. Months load when they are asked for. */
  static async open(env: ReplicaEnv): Promise<Replica> {
    const replica = new Replica(env);
    await replica.withOutbox(async () => undefined);
    return replica;
  }

  preview(edit: Edit): Promise<RowChange[]> {
    return this.queue.preview(edit);
  }

  /** Runs the edit's rule and, once the edit is on disk, shows its result. */
  commit(edit: Edit, replaces?: string): Promise<RowChange[]> {
    return this.withOutbox(() => this.queue.add(edit, replaces));
  }

  discard(key: string): Promise<void> {
    return this.withOutbox(() => this.queue.discard(key));
  }

  /** Sends what is queued and pulls what changed. It never rejects: see `syncFault`. */
  sync(): Promise<void> {
    // Calls made during a sync share the one after it, which is sure to see their edits.
    this.nextSync ??= Promise.resolve().then(() =>
      this.env.syncLock(async () => {
        this.nextSync = undefined;
        const syncFault = await this.exchange().then(
          () => null,
          (fault: unknown) =>
            fault instanceof Refusal ? fault : new Refusal('deviceStorageFailed'),
        );
        if (syncFault?.code !== this.state.getState().syncFault?.code) {
          this.state.setState({ syncFault });
        }
      }),
    );
    return this.nextSync;
  }

  /** Stops syncing. Once this resolves, the stores are no longer written to. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.env.syncLock(async () => undefined);
  }

  private async exchange(): Promise<void> {
    const thisMonth = monthOf(dayAt(this.env.now(), 'UTC'));
    for (let hasMore = true; hasMore && !this.isClosed;) {
      await this.sendQueued();
      hasMore = await pullPage(this.env.api, this.cache, thisMonth);
      if (!hasMore) await this.withOutbox(() => this.queue.dropSent());
    }
  }

  private async sendQueued(): Promise<void> {
    const findQueued = async () => this.outbox.entries.find((it) => it.state.status === 'queued');
    for (let next; !this.isClosed && (next = await this.withOutbox(findQueued));) {
      const { key, edit } = next;
      const answer = await this.send(key, edit);
      await this.withOutbox(() => this.queue.answer(key, answer));
    }
  }

  private async send(key: string, edit: Edit): Promise<EntryState> {
    try {
      await this.env.api.edit({ key, edit });
      return { status: 'sent' };
    } catch (fault) {
      if (!(fault instanceof ServerRefusal && REFUSED_FOR_GOOD.includes(fault.status))) throw fault;
      return { status: 'refused', refusal: { code: fault.code, params: fault.params } };
    }
  }

  private withOutbox<T>(work: () => Promise<T>): Promise<T> {
    return this.env.outboxLock(async () => {
      try {
        // Another tab may have written. It stores rows before it drops their edit, so read in reverse.
        await this.outbox.refresh();
        await this.cache.refresh();
        await this.cache.load(TABLE_NAMES.map((table) => shelfOf(table, UNDATED)));
        return await work();
      } finally {
        const isNews =
          this.publishedIndex !== this.cache.index ||
          this.state.getState().outbox !== this.outbox.entries;
        if (isNews) this.publish();
      }
    });
  }

  private publish(): void {
    const { index, problem } = this.cache;
    const { entries, hasUnreadable } = this.outbox;
    this.publishedIndex = index;
    this.state.setState({
      outbox: entries,
      rowsToFetch: Object.values(index.missing).reduce((sum, count) => sum + count, 0),
      storageProblem: problem ?? (hasUnreadable ? 'damaged' : null),
    });
  }
}
