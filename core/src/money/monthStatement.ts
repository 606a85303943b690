import { z } from 'zod';

import type { Book } from '../sync/book';
import type { EditContext } from '../sync/defineEdit';
import { addMonths, type Month } from '../time/days';
import { billInstanceSchema } from './bill';
import { billsDueIn } from './billSchedule';
import { readBillRows } from './billStore';
import { categorySchema } from './category';
import { monthSummarySchema } from './monthSummary';
import { summarizeMonth } from './summarizeMonth';

/** The data behind a month's report. */
export const monthStatementSchema = z.object({
  summary: monthSummarySchema,
  categories: z.array(categorySchema),
  bills: z.array(billInstanceSchema),
});

export type MonthStatement = z.infer<typeof monthStatementSchema>;

export async function readMonthStatement(
  book: Book,
  month: Month,
  { today, profile }: EditContext,
): Promise<MonthStatement> {
  const categories = [...(await book.list('categories'))];
  const transactions = await book.list('transactions', { from: addMonths(month, -1), to: month });
  return {
    summary: summarizeMonth({ month, today, currency: profile.currency, categories, transactions }),
    categories,
    bills: billsDueIn(await readBillRows(book, month, month), month, today),
  };
}
