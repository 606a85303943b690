import type { SignUp } from '@planner/core/account/credentials';
import { activityFields, timingAt } from '@planner/core/schedule/testing/rows';
import { TABLE_NAMES } from '@planner/core/sync/tables';
import { addDays, dayOfMonth, monthOf } from '@planner/core/time/days';
import { dayAt } from '@planner/core/time/zones';

import { makePremium } from '../billing/testing/makePremium';
import { answer, createCompany, slotAt, visitAt } from '../companies/testing/sampleCompany';
import type { ApiUser } from './apiUser';

/** Each table's rows in id order. */
export async function everyRowOf(user: ApiUser) {
  const tables = TABLE_NAMES.map(async (table) => {
    const rows = await user.rows(table);
    return [table, rows.sort((a, b) => (a.id < b.id ? -1 : 1))] as const;
  });
  return Object.fromEntries(await Promise.all(tables));
}

/**
 * An account with rows in every table, which runs one company and works for another. Every text in
 * it, and every id that a device would make, holds `mark`.
 */
export async function furnishAccount(
  signUp: (fields: Partial<SignUp>) => Promise<ApiUser>,
  mark: string,
  today = dayAt(Date.now(), 'America/New_York'),
) {
  const user = await signUp({ displayName: mark });
  const colleague = await signUp({ displayName: `${mark} colleague` });
  const { edit, api } = user;
  const id = (name: string) => `${mark}-${name}`;
  const month = monthOf(today);

  const typeId = id('type');
  await edit({
    action: 'activityType.create',
    id: typeId,
    fields: { name: mark, color: '#123456', kind: 'visit' },
  });
  const details = { title: mark, notes: `${mark} "ñ" \\ 🗓`, address: mark, typeId };
  const daily = timingAt(`${today}T05:00`, 30, { freq: 'daily' });
  await edit({
    action: 'activity.create',
    id: id('series'),
    fields: activityFields(daily, details),
  });
  await edit({ action: 'activity.markDone', id: id('series'), day: today, done: true });
  await edit({
    action: 'place.set',
    id: id('place'),
    address: mark,
    coordinates: { lat: 40.7128, lng: -74.006 },
  });

  const categoryId = id('category');
  await edit({
    action: 'category.create',
    id: categoryId,
    kind: 'expense',
    fields: { name: mark, parentId: null },
  });
  const expense = {
    type: 'expense',
    date: today,
    categoryId,
    note: mark,
    accountId: null,
  } as const;
  const amounts = { entry: 9_999_999_999, paired: 2000, deleted: 100 };
  for (const [name, amountCents] of Object.entries(amounts)) {
    await edit({ action: 'transaction.create', id: id(name), fields: { ...expense, amountCents } });
  }
  await edit({ action: 'transaction.delete', id: id('deleted'), month });
  const dueToday = { firstDueDate: today, dueDay: dayOfMonth(today), reminderDays: 1 };
  await edit({
    action: 'bill.create',
    id: id('bill'),
    fields: { name: mark, amountCents: 80_000, repeat: 'monthly', categoryId, ...dueToday },
  });

  await makePremium(user);
  const debit = { do: 'put', account: 'checking', date: today, description: mark } as const;
  const steps = [2000, 80_000].map((cents) => ({
    ...debit,
    id: id(`${cents}`),
    amountCents: -cents,
  }));
  await api.bank.scriptSample({ bank: 'empty', steps });
  await api.bank.link({ id: id('link'), grant: 'empty' });
  await api.bank.sync();
  for (const row of (await user.rows('transactions')).filter(({ bank }) => bank)) {
    await edit({
      action: 'bankRow.update',
      id: row.id,
      month,
      changes: { categoryId: { to: categoryId } },
    });
  }

  const visit = visitAt(`${addDays(today, 1)}T00:30`, { address: mark, notes: mark });
  const own = await createCompany(user, mark);
  const memberId = await own.hire(colleague);
  const assigned = await own.assign(memberId, visit);
  await answer(colleague, assigned, {
    type: 'propose',
    slot: slotAt(`${addDays(today, 1)}T03:30`),
  });
  const employer = await createCompany(colleague, `${mark} employer`);
  const received = await employer.assign(await employer.hire(user), visit);
  await api.push.register({ token: id('push') });

  return {
    user,
    colleague,
    id,
    today,
    companyId: own.companyId,
    employerId: employer.companyId,
    received,
    memberId,
    assigned,
    inviteCode: await own.invite(),
  };
}

export type FurnishedAccount = Awaited<ReturnType<typeof furnishAccount>>;
