import { z } from 'zod';

import { userText } from '../text/userText';
import { daySchema } from '../time/days';
import { amountCentsSchema } from './amount';
import { type Bill, billRepeatSchema } from './bill';
import { chosenCategorySchema } from './category';

/** How far from today a bill may start or be paid ahead. It bounds the instances stored at once. */
export const BILL_HORIZON_YEARS = 5;

export const billFieldsSchema = z.object({
  name: userText(60, 'billNameTooLong').min(1, 'billNameRequired'),
  amountCents: amountCentsSchema,
  firstDueDate: daySchema,
  dueDay: z.int().min(1).max(31),
  repeat: billRepeatSchema,
  reminderDays: z.int().min(0, 'reminderDaysInvalid').max(30, 'reminderDaysInvalid'),
  categoryId: chosenCategorySchema,
});

export type BillFields = z.infer<typeof billFieldsSchema>;

export function billFieldsOf(bill: Bill): BillFields {
  const { name, amountCents, firstDueDate, dueDay, repeat, reminderDays, categoryId } = bill;
  return { name, amountCents, firstDueDate, dueDay, repeat, reminderDays, categoryId };
}
