import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import { expect, onTestFinished, test } from 'vitest';

import { signUpAt } from '../../server/src/testing/apiUser';
import { POSTGRES_URL } from '../../server/src/testing/testDatabase';
import {
  expenseRequest,
  launch,
  newFolder,
  newPostgresDatabase,
  sortedIds,
} from '../testing/trial';

/** A line to the database that can be cut, at once or after some more messages from the server. */
async function lineTo(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<Socket>();
  let messagesLeft = Infinity;
  const cut = () => sockets.forEach((socket) => socket.destroy());
  const relay = createServer((socket) => {
    if (messagesLeft <= 0) return void socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
    socket.on('data', () => --messagesLeft <= 0 && cut());
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void relay.close());
  url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;
  return { url: url.href, cutAfter: (messages: number) => (messagesLeft = messages) };
}

test.runIf(POSTGRES_URL)(
  'a database lost at any step of a write gives 503, and the write lands once afterwards',
  async () => {
    const line = await lineTo(await newPostgresDatabase());
    const url = await launch({ env: { DATA_DIR: newFolder(), DATABASE_URL: line.url } }).url;
    const user = await signUpAt(url);
    // More cuts than the pool has connections, so that a leak would show.
    const requests = Array.from({ length: 48 }, (_, index) => expenseRequest(`expense-${index}`));
    const statuses = new Set<number>();

    for (const [index, request] of requests.entries()) {
      line.cutAfter(1 + (index % 12));
      statuses.add(
        await user.api.sync.edit(request).then(
          () => 200,
          ({ status }) => status,
        ),
      );
      line.cutAfter(Infinity);
      await expect.poll(() => user.api.sync.edit(request)).toHaveProperty('cursor');
    }
    statuses.delete(200);
    expect([...statuses]).toEqual([503]);
    expect(sortedIds(await user.rows('transactions'))).toEqual(
      sortedIds(requests.map(({ edit }) => edit)),
    );

    line.cutAfter(0);
    expect((await fetch(`${url}/health`)).status).toBe(503);
  },
);
