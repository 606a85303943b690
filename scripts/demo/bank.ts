import { locatorOf } from '@planner/core/bank/rowEdits';

import { bankUser } from '../../server/src/bank/testing/bankUser';
import type { DemoStep } from './demo';

/** Links Demo Bank, and leaves a merge to review and a rent payment to confirm. */
export const fillBank: DemoStep = async ({ user, today, locale }) => {
  await (await bankUser(user, 'everyday')).link();
  await user.api.bank.sync();
  const imported = (await user.rows('transactions'))
    .filter(({ bank, date }) => bank && !bank.isPending && date <= today)
    .sort((a, b) => a.date.localeCompare(b.date));

  const shopping = imported.findLast(({ categoryId }) => categoryId === 'groceries');
  if (shopping) {
    const { type, amountCents, date, accountId } = shopping;
    const note = locale === 'es' ? 'Compra de la semana' : 'Weekly shop';
    const fields = { type, amountCents, date, accountId, categoryId: 'groceries', note };
    await user.edit({ action: 'transaction.create', id: 'sample-merged', fields });
  }

  const rents = imported.filter(({ categoryId }) => categoryId === 'home');
  if (!rents[0]) return;
  const billId = 'sample-rent';
  await user.edit({
    action: 'bill.create',
    id: billId,
    fields: {
      name: locale === 'es' ? 'Alquiler' : 'Rent',
      amountCents: rents[0].amountCents,
      firstDueDate: `${locatorOf(rents[0]).month}-01`,
      dueDay: 1,
      repeat: 'monthly',
      reminderDays: 3,
      categoryId: 'home',
    },
  });
  for (const debit of rents.slice(0, -1).map(locatorOf)) {
    await user.edit({ action: 'bill.confirmPayment', billId, month: debit.month, debit });
  }
};
