import { locatorOf } from '@planner/core/bank/rowEdits';
import { addDays } from '@planner/core/time/days';

import { fillDemo } from '../../../scripts/demo/fillDemo';
import { startTestServer } from '../../../server/src/testing/testServer';
import { Device } from './device';
import { addActivity, addExpense, changeExpense } from './edits';

/** What a device stores for the demo account, with an edit in each state of the outbox. */
export async function deviceSample() {
  const server = await startTestServer({ now: new Date().toISOString() });
  const { user, today } = await fillDemo(server.url);
  const coordinates = { lat: 40.7128, lng: -74.006 };
  await user.edit({ action: 'place.set', id: 'place', address: '1 Sample Street', coordinates });
  const debit = (await user.rows('transactions')).find((row) => row.bank && row.type === 'expense');
  const changes = { categoryId: { to: 'other' } };
  await user.edit({ action: 'bankRow.update', ...locatorOf(debit), changes });
  const device = await (await new Device(server, user.token).start()).synced();

  const day = addDays(today, 1);
  await user.edit(addActivity('first', `${day}T02:00`));
  await device.replica.commit(addActivity('refused', `${day}T02:30`));
  await device.replica.commit({ action: 'activity.markDone', id: 'refused', day, done: true });
  await device.replica.commit(addExpense('sent', { date: today }));
  device.network = (request) => (request.method === 'GET' ? Promise.reject() : fetch(request));
  await device.synced();
  await device.replica.commit(changeExpense('sent', { note: { from: '', to: 'Queued' } }));
  await server.stop();

  return {
    cache: Object.fromEntries(device.disk.cacheStore.contents),
    outbox: Object.fromEntries(device.disk.outboxStore.contents),
  };
}
