import { billFields, entryFields } from '../../money/testing/samples';
import type { Edit } from '../../sync/edits';
import { addMonths, dayInMonth, type Month } from '../../time/days';

export const MARKUP = '<b>x</b> & <img src=x onerror=f()>';
const OTHER_SCRIPTS = ['Sushi 🍣 寿司', 'Łódź, Привет', 'شكرا جزيلا'];

const CATEGORIES = 'groceries dining transport home utilities health shopping own'.split(' ');
const AWKWARD_NOTES = [MARKUP, ...OTHER_SCRIPTS, 'W'.repeat(200), 'A long note. '.repeat(15)];

/** Edits that fill a month, and the one before it, with enough to print on several pages. */
export function longMonthEdits(month: Month, entryCount = 90): Edit[] {
  const before = addMonths(month, -1);
  const entry = (id: string, fields: Parameters<typeof entryFields>[0]): Edit => ({
    action: 'transaction.create',
    id,
    fields: entryFields(fields),
  });
  const purchases = (when: Month, count: number) =>
    Array.from({ length: count }, (_, n) =>
      entry(`${when}-${n}`, {
        date: dayInMonth(when, 1 + (n % 28)),
        amountCents: 350 + ((n * 7919) % (900 * (1 + (n % CATEGORIES.length)))),
        categoryId: CATEGORIES[n % CATEGORIES.length],
        note: AWKWARD_NOTES[n] ?? `Purchase ${n}.`,
      }),
    );
  const pay = (when: Month, amountCents: number) =>
    entry(`pay-${when}`, { type: 'income', date: `${when}-01`, amountCents, categoryId: 'salary' });
  const bill = (id: string, name: string, day: number): Edit => ({
    action: 'bill.create',
    id,
    fields: billFields({ name, firstDueDate: dayInMonth(month, day), amountCents: day * 4100 }),
  });

  return [
    {
      action: 'category.create',
      id: 'own',
      kind: 'expense',
      fields: { name: '<i>Pets</i>', parentId: null },
    },
    ...purchases(month, entryCount),
    ...purchases(before, Math.ceil(entryCount * 0.8)).slice(AWKWARD_NOTES.length),
    pay(month, 412_000),
    pay(before, 395_050),
    bill('rent', 'Rent', 25),
    bill('marked', '</td><script>f()</script>', 2),
    { action: 'bill.markPaid', billId: 'rent', month, expense: null },
  ];
}
