import { activityFields, timingAt } from '@planner/core/schedule/testing/rows';
import type { EditOf } from '@planner/core/sync/edits';

export const addActivity = (id: string, start: string, rule = {}): EditOf<'activity.create'> => ({
  action: 'activity.create',
  id,
  fields: activityFields(timingAt(start, 60, rule), { title: id }),
});

export const addExpense = (id: string, fields = {}): EditOf<'transaction.create'> => ({
  action: 'transaction.create',
  id,
  fields: {
    type: 'expense',
    amountCents: 1250,
    date: '2027-01-05',
    categoryId: 'food',
    note: '',
    accountId: null,
    ...fields,
  },
});

export const changeExpense = (id: string, changes): EditOf<'transaction.update'> => ({
  action: 'transaction.update',
  id,
  month: '2027-01',
  changes,
});

export const addBill = (id: string, amountCents: number): EditOf<'bill.create'> => ({
  action: 'bill.create',
  id,
  fields: {
    name: id,
    amountCents,
    firstDueDate: '2027-01-31',
    dueDay: 31,
    repeat: 'monthly',
    reminderDays: 3,
    categoryId: 'home',
  },
});
