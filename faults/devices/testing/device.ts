import { randomUUID } from 'node:crypto';

import { TABLE_NAMES } from '@planner/core/sync/tables';
import { createApiClient } from '@Services/apiClient';
import { localLock } from '@Services/localLock';
import { Replica } from '@Stores/replica/replica';
import { memoryStore } from '@Stores/replica/testing/memoryStore';

import type { TestServer } from '../../../server/src/testing/testServer';

export const byId = <Row extends { id: string }>(rows: readonly Row[]) =>
  [...rows].sort((a, b) => (a.id < b.id ? -1 : 1));

/** Every table of a row source, in a form that can be compared. */
export async function everyRow(source) {
  const rows = {};
  for (const table of TABLE_NAMES) rows[table] = byId(await source.list(table, {}));
  return rows;
}

/** What outlives the app's process. Two tabs share one. */
export const newDisk = (cache = {}, outbox = {}) => ({
  cacheStore: memoryStore(cache),
  outboxStore: memoryStore(outbox),
  syncLock: localLock(),
  outboxLock: localLock(),
});

/** The app's real cache, outbox and API client, with a network and a clock that a test controls. */
export class Device {
  replica: Replica;
  network: (request: Request) => Promise<Response> = fetch;
  clockErrorMs = 0;
  isSignedOut = false;

  constructor(
    private readonly server: TestServer,
    public token: string,
    readonly disk = newDisk(),
  ) {}

  /** Starts the app, with nothing in memory. */
  async start() {
    const api = createApiClient({
      connection: () => ({ serverUrl: this.server.url, token: this.token }),
      language: () => 'en',
      fetch: (request) => this.network(request),
      onSessionOver: () => (this.isSignedOut = true),
    });
    this.replica = await Replica.open({
      ...this.disk,
      api: api.sync,
      now: () => this.server.clock.now + this.clockErrorMs,
      newId: randomUUID,
    });
    return this;
  }

  async synced() {
    await this.replica.sync();
    return this;
  }

  goOffline() {
    this.network = () => Promise.reject(new TypeError('Network request failed'));
  }

  goOnline() {
    this.network = fetch;
  }

  get state() {
    return this.replica.state.getState();
  }

  async rows(table) {
    return byId(await this.replica.rows.list(table, {}));
  }
}
