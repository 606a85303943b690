import { z } from 'zod';

import { monthSchema } from '../time/days';
import { comparisonSchema } from './comparison';

const figureSchema = comparisonSchema.extend({
  /** In an unfinished month: both months from the 1st to today's day of the month. */
  sameDays: comparisonSchema.nullable(),
});

const lineSchema = figureSchema.extend({ categoryId: z.string().nullable() });

const categoryLineSchema = lineSchema.extend({
  /** The line with the category's own id is "No subcategory". They add up to the category. */
  subcategories: z.array(lineSchema),
});

/** Lines are ordered by the size of their change, and add up to the side's own figure. */
const sideSchema = figureSchema.extend({ categories: z.array(categoryLineSchema) });

export const monthSummarySchema = z.object({
  month: monthSchema,
  previousMonth: z.string(),
  currency: z.string(),
  /** Today's day of the month while the month is unfinished, and otherwise null. */
  throughDay: z.int().nullable(),
  income: sideSchema,
  expenses: sideSchema,
  net: figureSchema,
  /** Never converted, and in none of the figures above. */
  otherCurrencies: z.array(
    z.object({ currency: z.string(), income: figureSchema, expenses: figureSchema }),
  ),
});

export type MonthFigure = z.infer<typeof figureSchema>;
export type SubcategoryLine = z.infer<typeof lineSchema>;
export type CategoryLine = z.infer<typeof categoryLineSchema>;
export type MonthSide = z.infer<typeof sideSchema>;
export type MonthSummary = z.infer<typeof monthSummarySchema>;
