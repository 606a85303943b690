import { z } from 'zod';

import { idSchema } from '../sync/defineTable';
import { daySchema, monthSchema } from '../time/days';

export const billRepeatSchema = z.enum(['monthly', 'yearly', 'once']);

export const billSchema = z.object({
  id: idSchema,
  name: z.string(),
  amountCents: z.int(),
  currency: z.string(),
  /** Gives a yearly or one-off bill its month. */
  firstDueDate: daySchema,
  /** 1 to 31. In a shorter month the bill falls on the last day. */
  dueDay: z.int(),
  repeat: billRepeatSchema,
  reminderDays: z.int(),
  categoryId: idSchema,
  /**
   * Every instance before this month is stored, and none from it on is paid. Unpaid instances can
   * therefore be listed without reading past months.
   */
  openFrom: z.string(),
});

/** One month's payment of a bill, with the bill's terms as they were for that month. */
export const billInstanceSchema = z.object({
  id: idSchema,
  /** A paid instance outlives its bill. */
  billId: idSchema,
  month: monthSchema,
  dueDate: daySchema,
  name: z.string(),
  amountCents: z.int(),
  currency: z.string(),
  status: z.enum(['due', 'match_pending', 'paid']),
  /** The matched bank debit, or the expense that "Mark paid" recorded. */
  transactionId: idSchema.nullable(),
  /** Tells which month holds that transaction. */
  transactionDate: daySchema.nullable(),
});

export type Bill = z.infer<typeof billSchema>;
export type BillInstance = z.infer<typeof billInstanceSchema>;
