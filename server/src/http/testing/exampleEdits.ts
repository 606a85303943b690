import { locatorOf } from '@planner/core/bank/rowEdits';
import { restoreEditOf } from '@planner/core/money/transactionEdits';
import { transactionFieldsOf } from '@planner/core/money/transactionFields';
import { activityFields, timingAt } from '@planner/core/schedule/testing/rows';
import type { Edit, EditOf } from '@planner/core/sync/edits';
import { addDays, dayOfMonth, monthOf } from '@planner/core/time/days';

import { slotAt } from '../../companies/testing/sampleCompany';
import type { FurnishedAccount } from '../../testing/furnishAccount';

type Example<Action extends Edit['action']> = Omit<EditOf<Action>, 'action'>;
type Examples = {
  [Action in Edit['action']]?: Example<Action> | (() => Promise<Example<Action>>);
};

/** An edit of each kind that the account accepts. A function first makes what its edit needs. */
export async function exampleEdits({ user, id, today }: FurnishedAccount): Promise<Examples> {
  const month = monthOf(today);
  const { rows } = await user.api.sync.buckets({ buckets: [month, 'undated'] });
  const entry = rows.transactions!.find((row) => row.id === id('entry'))!;
  const debit = locatorOf(rows.transactions!.find((row) => row.bank && !row.mergedWith)!);
  const paired = { id: id('paired'), month };
  const fields = { ...transactionFieldsOf(entry), accountId: rows.bankAccounts![0]!.id };
  const occurrence = { id: id('series'), day: addDays(today, 3) };
  const instance = { billId: id('bill'), month };
  const [typeId, categoryId] = [id('type'), id('category')];
  const daily = (time: string) => timingAt(`${occurrence.day}T${time}`, 30, { freq: 'daily' });
  const details = { typeId: { from: typeId, to: 'work' } };
  const payment = { ...instance, expense: { id: 'new', amountCents: 80_000, date: today } };

  return {
    'profile.update': { changes: { displayName: { to: 'Another name' } } },
    'activity.create': { id: 'new', fields: activityFields(timingAt(`${today}T02:00`)) },
    'activity.update': {
      ...occurrence,
      newId: 'new',
      changes: { ...details, timing: { to: daily('03:00') } },
    },
    'activity.updateOccurrence': {
      ...occurrence,
      changes: { ...details, slot: { to: slotAt(`${occurrence.day}T02:00`) } },
    },
    'activity.delete': { ...occurrence, scope: 'future' },
    'activity.restore': {
      activities: [
        {
          ...activityFields(daily('03:00')),
          id: 'new',
          seriesId: 'new',
          kind: 'general',
          done: false,
        },
      ],
      marks: [
        {
          activityId: 'new',
          day: occurrence.day,
          done: true,
          skipped: false,
          moved: null,
          details: { typeId },
        },
      ],
      extend: true,
    },
    'activity.markDone': { ...occurrence, done: true },
    'activityType.create': { id: 'new', fields: { name: 'New', color: '#654321', kind: 'visit' } },
    'activityType.update': { id: typeId, changes: { name: { to: 'Another name' } } },
    'activityType.delete': { id: typeId, reassignTo: 'work' },
    'place.set': { id: 'new', address: '1 Sample Street', coordinates: { lat: 1, lng: 1 } },

    'transaction.create': { id: 'new', fields },
    async 'transaction.update'() {
      await user.edit({ action: 'transaction.create', id: 'made', fields });
      const accountId = { from: fields.accountId, to: rows.bankAccounts![1]!.id };
      const changes = { categoryId: { from: categoryId, to: 'food' }, accountId };
      return { id: 'made', month, changes };
    },
    'transaction.delete': paired,
    'transaction.restore': {
      ...restoreEditOf({ ...entry, ...fields, id: 'new' }),
      billInstanceId: `${instance.billId}:${month}`,
      mergedByHand: { id: debit.id, date: today },
    },
    'category.create': { id: 'new', kind: 'expense', fields: { name: 'New', parentId: 'food' } },
    'category.update': { id: 'dining', changes: { parentId: { from: 'food', to: categoryId } } },
    'category.delete': { id: categoryId, replacementId: 'other' },
    'bill.create': {
      id: 'new',
      fields: {
        name: 'New',
        amountCents: 100,
        firstDueDate: today,
        dueDay: dayOfMonth(today),
        repeat: 'monthly',
        reminderDays: 1,
        categoryId,
      },
    },
    'bill.update': { id: id('bill'), changes: { categoryId: { from: categoryId, to: 'home' } } },
    'bill.delete': { id: id('bill') },
    async 'bill.markPaid'() {
      await user.edit({ action: 'bill.rejectPayment', ...instance, debit });
      return payment;
    },
    async 'bill.markUnpaid'() {
      await user.edit({ action: 'bill.markPaid', ...payment });
      return instance;
    },

    'bankRow.update': { ...debit, changes: { categoryId: { from: categoryId, to: 'home' } } },
    'bankRow.refileMerchant': debit,
    'pair.merge': { entry: locatorOf(entry), row: debit },
    'pair.keepApart': paired,
    'pair.accept': { entries: [paired] },
    'bill.confirmPayment': { ...instance, debit },
    'bill.rejectPayment': { ...instance, debit },
    'notification.markShown': { ids: [rows.notifications![0]!.id] },
  };
}
