import { readOccurrences } from '@planner/core/schedule/readSchedule';
import { fieldsFrom } from '@planner/core/schedule/saveActivity';
import { repeats } from '@planner/core/schedule/timing';
import type { Edit } from '@planner/core/sync/edits';
import { addDays, monthOf } from '@planner/core/time/days';

import type { Device } from './device';
import { addActivity, addBill, addExpense } from './edits';

export interface Chance {
  below(limit: number): number;
  pick<Item>(items: readonly Item[]): Item;
}

/** Every series ends inside this window, which every edit is therefore checked over. */
export const PLANNED_WINDOW = { from: Date.parse('2027-01-01'), to: Date.parse('2027-06-01') };

/** What a user might do next, given what this device shows. It may well be refused. */
export async function randomEdit(
  device: Device,
  chance: Chance,
  newId: string,
): Promise<Edit | undefined> {
  // Few days and hours, across a month's edge, so that devices often want the same slot.
  const day = addDays('2027-01-29', chance.below(6));
  const start = `${day}T${chance.pick(['09:00', '09:30', '10:30', '12:00', '23:30'])}`;
  const amountCents = 1 + chance.below(5000);
  const occurrence = chance.pick(await readOccurrences(device.replica.rows, PLANNED_WINDOW));
  const expense = chance.pick(await device.rows('transactions'));
  const bill = chance.pick(await device.rows('bills'));
  const categories = (await device.rows('categories')).filter(({ kind }) => kind === 'expense');
  const category = chance.pick([...categories.filter(({ name }) => name), categories[0]]);

  const changeActivity = (field: 'title' | 'timing', change) => {
    const { activity, day: from } = occurrence;
    const before = fieldsFrom(activity, from)[field];
    const changes = { [field]: { from: before, to: change(before) } };
    return { action: 'activity.update', id: activity.id, day: from, newId, changes } as const;
  };
  const changeEntry = (field: string, to: unknown) =>
    ({
      action: 'transaction.update',
      id: expense.id,
      month: monthOf(expense.date),
      changes: { [field]: { from: expense[field], to } },
    }) as const;
  const ofOccurrence = () => ({ id: occurrence.activity.id, day: occurrence.day });

  return chance.pick<() => Edit | undefined>([
    () => addActivity(newId, start),
    () => addActivity(newId, start),
    () => addActivity(newId, start, { freq: 'daily', interval: 2, until: '2027-03-20' }),
    () => occurrence && changeActivity('title', () => newId),
    () => occurrence && changeActivity('timing', (timing) => ({ ...timing, start })),
    () => occurrence && { action: 'activity.markDone', ...ofOccurrence(), done: !occurrence.done },
    () =>
      occurrence && {
        action: 'activity.delete',
        ...ofOccurrence(),
        scope: chance.pick(['this', 'future'] as const),
      },
    () =>
      occurrence && repeats(occurrence.activity.timing)
        ? {
            action: 'activity.updateOccurrence',
            ...ofOccurrence(),
            changes: { slot: { to: { start, timeZone: 'America/New_York', durationMin: 45 } } },
          }
        : undefined,
    () => addExpense(newId, { amountCents, date: day, categoryId: category.id }),
    () => addExpense(newId, { amountCents, date: day, categoryId: category.id }),
    () => expense && changeEntry('amountCents', amountCents),
    () => expense && changeEntry('date', day),
    () => expense && changeEntry('note', newId),
    () => expense && { action: 'transaction.delete', id: expense.id, month: monthOf(expense.date) },
    () => ({
      action: 'category.create',
      id: newId,
      kind: 'expense',
      fields: { name: chance.pick(['Pets', 'Gifts']), parentId: null },
    }),
    () =>
      category.name
        ? { action: 'category.delete', id: category.id, replacementId: 'other' }
        : undefined,
    () => addBill(newId, amountCents),
    () =>
      bill && {
        action: 'bill.markPaid',
        billId: bill.id,
        month: chance.pick(['2027-01', '2027-02']),
        expense: { id: newId, amountCents: bill.amountCents, date: day },
      },
  ])();
}
