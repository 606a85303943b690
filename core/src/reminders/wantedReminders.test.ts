import { expect, test } from 'vitest';

import { activityFields, activityRow, timingAt } from '../schedule/testing/rows';
import { Book } from '../sync/book';
import { MemoryAccount } from '../sync/testing/memoryAccount';
import { DAY_MS, MINUTE_MS } from '../time/days';
import { wallTimeAt } from '../time/zones';
import { MAX_REMINDERS, wantedReminders } from './wantedReminders';

const ZONE = 'America/New_York';

const wanted = (account: MemoryAccount) => wantedReminders(new Book(account), account.now, ZONE);
const wantedTimes = async (account: MemoryAccount) =>
  (await wanted(account)).map(({ at }) => wallTimeAt(at, ZONE));

async function accountWith(timing, fields = {}) {
  const account = new MemoryAccount(Date.parse('2027-03-01T12:00:00Z'));
  await account.edit({
    action: 'activity.create',
    id: 'a',
    fields: activityFields(timing, fields),
  });
  return account;
}

const addBill = (account: MemoryAccount, firstDueDate: string, fields = {}) =>
  account.edit({
    action: 'bill.create',
    id: 'rent',
    fields: {
      name: 'Rent',
      amountCents: 90_000,
      firstDueDate,
      dueDay: Number(firstDueDate.slice(8)),
      repeat: 'once',
      reminderDays: 3,
      categoryId: 'home',
      ...fields,
    },
  });

test('an activity reminds its offset before the start, and not at all without one', async () => {
  const timing = timingAt('2027-03-02T10:00');
  expect(await wantedTimes(await accountWith(timing, { reminderMin: 30 }))).toEqual([
    '2027-03-02T09:30',
  ]);
  expect(await wantedTimes(await accountWith(timing, { reminderMin: null }))).toEqual([]);
});

test('a deleted or done occurrence stops reminding, and a moved one follows', async () => {
  const daily = { freq: 'daily', until: '2027-03-05' } as const;
  const account = await accountWith(timingAt('2027-03-02T10:00', 60, daily), { reminderMin: 0 });
  await account.edit({ action: 'activity.delete', id: 'a', day: '2027-03-02', scope: 'this' });
  await account.edit({ action: 'activity.markDone', id: 'a', day: '2027-03-03', done: true });
  await account.edit({
    action: 'activity.updateOccurrence',
    id: 'a',
    day: '2027-03-04',
    changes: { slot: { to: { start: '2027-03-04T16:00', timeZone: ZONE, durationMin: 60 } } },
  });
  expect(await wantedTimes(account)).toEqual(['2027-03-04T16:00', '2027-03-05T10:00']);
});

test.each([
  ['accepted', 1],
  ['pending', 0],
  ['declined', 0],
  ['cancelled', 0],
] as const)('an assignment that is %s gives %i', async (status, count) => {
  const account = new MemoryAccount();
  await account.write((book) =>
    book.insert('activities', activityRow('job', timingAt('2027-01-05T10:00'), { status })),
  );
  expect(await wanted(account)).toHaveLength(count);
});

test('a daily 09:00 stays 09:00 through a clock change, and keeps going', async () => {
  const timing = timingAt('2027-03-02T09:00', 60, { freq: 'daily' });
  const account = await accountWith(timing, { reminderMin: 0 });
  const times = await wantedTimes(account);
  expect(times).toHaveLength(MAX_REMINDERS);
  expect(times.filter((time) => !time.endsWith('T09:00'))).toEqual([]);
  expect((await wanted(account)).at(-1).kind).toBe('refill');

  account.now += 500 * DAY_MS;
  expect((await wantedTimes(account))[0]).toBe('2028-07-13T09:00');
});

test('a bill due on the 31st reminds before the end of a short month, until it is paid', async () => {
  const account = new MemoryAccount(Date.parse('2027-01-01T12:00:00Z'));
  await addBill(account, '2027-01-31', { repeat: 'monthly' });
  expect((await wantedTimes(account)).slice(0, 2)).toEqual([
    '2027-01-28T09:00',
    '2027-02-25T09:00',
  ]);

  await account.edit({ action: 'bill.markPaid', billId: 'rent', month: '2027-01', expense: null });
  expect((await wantedTimes(account))[0]).toBe('2027-02-25T09:00');
});

test('a full calendar leaves room for a distant bill', async () => {
  const account = await accountWith(timingAt('2027-03-02T09:00', 60, { freq: 'daily' }));
  await addBill(account, '2027-09-15');
  const kinds = (await wanted(account)).map(({ kind }) => kind);
  expect(kinds).toEqual([...Array(MAX_REMINDERS - 2).fill('activity'), 'refill', 'bill']);
});

test('a reminder that has just come due is kept, as the system may still deliver it', async () => {
  const account = await accountWith(timingAt('2027-03-01T07:10'));
  expect((await wanted(account)).map(({ at }) => at)).toEqual([account.now - 5 * MINUTE_MS]);
});
