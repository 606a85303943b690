import { requireInstance } from '../money/billEdits';
import { setInstanceState } from '../money/billStore';
import { Refusal } from '../refusals/refusal';
import { defineEdit } from '../sync/defineEdit';
import { idSchema } from '../sync/defineTable';
import { monthSchema } from '../time/days';
import { updateBankRow } from './bankRow';
import { reconcile } from './reconcile';
import { locatorSchema, requireBankRow } from './rowEdits';

// These two answer a question about a bill, so they still work after Premium lapses.
const matchShape = { billId: idSchema, month: monthSchema, debit: locatorSchema };

/** Records nothing new: the debit is the expense. */
const confirmPayment = defineEdit('bill.confirmPayment', matchShape, async (edit, book) => {
  const instance = await requireInstance(book, edit.billId, edit.month);
  if (instance.status === 'paid') return;
  if (instance.transactionId !== edit.debit.id) throw new Refusal('billMatchChanged');
  await setInstanceState(book, instance, { status: 'paid' });

  const debit = await requireBankRow(book, edit.debit);
  const { categoryId } = await book.require('bills', edit.billId);
  const filed = debit.categoryId
    ? debit
    : updateBankRow(book, debit, { categorySource: 'learned' }, { categoryId });
  await reconcile(book, [filed]);
});

const rejectPayment = defineEdit('bill.rejectPayment', matchShape, async (edit, book) => {
  const instance = await requireInstance(book, edit.billId, edit.month);
  const debit = await requireBankRow(book, edit.debit);
  const rejectedBillInstanceIds = [
    ...new Set([...debit.bank.rejectedBillInstanceIds, instance.id]),
  ];
  await reconcile(book, [updateBankRow(book, debit, { rejectedBillInstanceIds })]);
});

export const paymentEdits = [confirmPayment, rejectPayment] as const;
