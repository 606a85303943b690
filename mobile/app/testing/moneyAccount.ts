import { billFields, entryFields } from '@planner/core/money/testing/samples';
import { MemoryAccount } from '@planner/core/sync/testing/memoryAccount';
import { dayAt } from '@planner/core/time/zones';

/** May and June 2020: food rose from 100 to 150, and a trip fell away. Rent is due today. */
export async function moneyAccount(profile = {}) {
  const account = new MemoryAccount(Date.now(), profile);
  const entries = [
    { date: '2020-05-10', categoryId: 'groceries', amountCents: 10_000, note: 'Market' },
    { date: '2020-05-20', categoryId: 'travel', amountCents: 3_000 },
    { date: '2020-06-10', categoryId: 'groceries', amountCents: 11_000, note: 'Market' },
    { date: '2020-06-12', categoryId: 'dining', amountCents: 4_000, note: 'Pizza' },
  ];
  for (const [index, entry] of entries.entries()) {
    await account.edit({
      action: 'transaction.create',
      id: `e${index}`,
      fields: entryFields(entry),
    });
  }
  const firstDueDate = dayAt(account.now, 'America/New_York');
  await account.edit({ action: 'bill.create', id: 'rent', fields: billFields({ firstDueDate }) });
  return account;
}
