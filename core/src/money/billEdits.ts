import { reconcile } from '../bank/reconcile';
import { Refusal } from '../refusals/refusal';
import type { Book } from '../sync/book';
import { defineEdit } from '../sync/defineEdit';
import { idSchema } from '../sync/defineTable';
import { fieldChangesSchema, mergeFields } from '../sync/fieldChanges';
import {
  addMonthsToDay,
  type Day,
  dayInMonth,
  firstDayOf,
  type Month,
  monthOf,
  monthSchema,
} from '../time/days';
import type { BillInstance } from './bill';
import {
  BILL_HORIZON_YEARS,
  type BillFields,
  billFieldsOf,
  billFieldsSchema,
  paymentSchema,
} from './billFields';
import { billInstancesIn } from './billSchedule';
import { readBillRows, setInstanceState } from './billStore';
import { checkCategoryFor } from './categoryEdits';
import { findTransaction } from './findTransaction';
import { reviseBill } from './reviseBill';
import { manualEntry } from './transactionFields';

const MAX_BILLS = 200;
const horizon = (today: Day, direction: 1 | -1) =>
  addMonthsToDay(today, direction * BILL_HORIZON_YEARS * 12);

function checkFirstDueDate(day: Day, today: Day): void {
  if (day < horizon(today, -1) || day > horizon(today, 1)) {
    throw new Refusal('firstDueTooFar', { field: 'firstDueDate', years: BILL_HORIZON_YEARS });
  }
}

async function checkFields(book: Book, { firstDueDate, dueDay, categoryId }: BillFields) {
  if (dayInMonth(monthOf(firstDueDate), dueDay) !== firstDueDate) {
    throw new Refusal('dueDayMismatch', { field: 'firstDueDate' });
  }
  await checkCategoryFor(book, 'expense', categoryId);
}

export async function requireInstance(
  book: Book,
  billId: string,
  month: Month,
): Promise<BillInstance> {
  const instances = billInstancesIn(await readBillRows(book, month, month), month, month);
  const instance = instances.find((one) => one.billId === billId);
  if (!instance) throw new Refusal('notFound');
  return instance;
}

const createBill = defineEdit(
  'bill.create',
  // The id leaves room for the month that an instance's id adds to it.
  { id: idSchema.max(90), fields: billFieldsSchema },
  async ({ id, fields }, book, context) => {
    checkFirstDueDate(fields.firstDueDate, context.today);
    await checkFields(book, fields);
    if ((await book.list('bills')).length >= MAX_BILLS) {
      throw new Refusal('tooManyBills', { limit: MAX_BILLS });
    }
    const { currency } = context.profile;
    book.insert('bills', { id, ...fields, currency, openFrom: monthOf(fields.firstDueDate) });
    await reconcile(book, [fields.firstDueDate, context.today]);
  },
);

const updateBill = defineEdit(
  'bill.update',
  { id: idSchema, changes: fieldChangesSchema(billFieldsSchema) },
  async ({ id, changes }, book, context) => {
    const bill = await book.require('bills', id);
    const patch = mergeFields(billFieldsOf(bill), changes);
    if (patch.firstDueDate) checkFirstDueDate(patch.firstDueDate, context.today);
    const revised = { ...bill, ...patch };
    await checkFields(book, revised);
    await reviseBill(book, bill, patch, context.today);
    const oneOffDays = [bill, revised].flatMap((one) =>
      one.repeat === 'once' ? one.firstDueDate : [],
    );
    await reconcile(book, [firstDayOf(monthOf(context.today)), context.today, ...oneOffDays]);
  },
);

/** Paid instances and their expenses stay, as a record. */
const deleteBill = defineEdit('bill.delete', { id: idSchema }, async ({ id }, book, context) => {
  book.remove('bills', await book.require('bills', id));
  const month = monthOf(context.today);
  const stored = await book.list('billInstances', {
    from: month,
    to: month,
    where: { billId: id },
  });
  for (const instance of stored) {
    if (instance.status !== 'paid') book.remove('billInstances', instance);
  }
  const matched = stored.filter(({ status }) => status === 'match_pending');
  await reconcile(
    book,
    matched.map(({ dueDate }) => dueDate),
  );
});

const markPaid = defineEdit(
  'bill.markPaid',
  {
    billId: idSchema,
    month: monthSchema,
    /** Also records this expense. */
    expense: paymentSchema.extend({ id: idSchema }).nullable(),
  },
  async ({ billId, month, expense }, book, context) => {
    const instance = await requireInstance(book, billId, month);
    // Two devices may both pay it. The expense is recorded once.
    if (instance.status === 'paid') return;
    if (instance.dueDate > horizon(context.today, 1)) {
      throw new Refusal('billTooFarAhead', { years: BILL_HORIZON_YEARS });
    }
    // A debit that is already matched is the expense.
    if (!expense || instance.status === 'match_pending') {
      await setInstanceState(book, instance, { status: 'paid' });
      return reconcile(book, [instance.dueDate]);
    }
    const { categoryId } = await book.require('bills', billId);
    const { id, ...paid } = expense;
    const fields = {
      ...paid,
      type: 'expense',
      categoryId,
      note: instance.name,
      accountId: null,
    } as const;
    const entry = { ...manualEntry(id, instance.currency, fields), billInstanceId: instance.id };
    book.insert('transactions', entry);
    await setInstanceState(book, instance, {
      status: 'paid',
      transactionId: id,
      transactionDate: entry.date,
    });
    await reconcile(book, [entry, instance.dueDate]);
  },
);

/** Also takes back the expense that "Mark paid" recorded. */
const markUnpaid = defineEdit(
  'bill.markUnpaid',
  { billId: idSchema, month: monthSchema },
  async ({ billId, month }, book) => {
    const instance = await requireInstance(book, billId, month);
    if (instance.status !== 'paid') return;
    const { transactionId, transactionDate } = instance;
    const linked =
      transactionId && transactionDate
        ? await findTransaction(book, { id: transactionId, month: monthOf(transactionDate) })
        : undefined;
    const recorded =
      linked && !linked.bank && linked.billInstanceId === instance.id ? [linked] : [];
    for (const entry of recorded) book.remove('transactions', entry);
    await setInstanceState(book, instance, {
      status: 'due',
      transactionId: null,
      transactionDate: null,
    });
    await reconcile(book, [...recorded, instance.dueDate]);
  },
);

export const billEdits = [createBill, updateBill, deleteBill, markPaid, markUnpaid] as const;
