import { z } from 'zod';

import { userText } from '../text/userText';
import { type Day, dayInMonth, daySchema, monthOf } from '../time/days';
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

/** The expense that "Mark paid" can record. */
export const paymentSchema = z.object({ amountCents: amountCentsSchema, date: daySchema });

export type BillFields = z.infer<typeof billFieldsSchema>;

export function billFieldsOf(bill: Bill): BillFields {
  const { name, amountCents, firstDueDate, dueDay, repeat, reminderDays, categoryId } = bill;
  return { name, amountCents, firstDueDate, dueDay, repeat, reminderDays, categoryId };
}

/** The due days that fall on this date: 30 April may mean the 30th, or the 31st cut short. */
export function dueDaysFor(date: Day): number[] {
  if (!daySchema.safeParse(date).success) return [];
  const days = Array.from({ length: 31 }, (_, index) => index + 1);
  return days.filter((day) => dayInMonth(monthOf(date), day) === date);
}
