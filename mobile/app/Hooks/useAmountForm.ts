import { amountText, typedAmountSchema } from '@planner/core/money/amount';
import { useMemo } from 'react';
import type { DefaultValues } from 'react-hook-form';
import type { z } from 'zod';

import { useFormat } from './useFormat';
import { useZodForm } from './useZodForm';

/** A form whose `amountCents` is typed as text in the user's region. Zero starts it empty. */
export function useAmountForm<Fields extends { amountCents: number }>(
  fieldsSchema: z.ZodObject & z.ZodType<Fields>,
  fields: NoInfer<Fields>,
) {
  type Typed = Omit<Fields, 'amountCents'> & { amountCents: string };
  const { localeTag } = useFormat();
  const schema = useMemo(
    (): z.ZodType => fieldsSchema.extend({ amountCents: typedAmountSchema(localeTag) }),
    [fieldsSchema, localeTag],
  );
  const amountCents = fields.amountCents ? amountText(fields.amountCents, localeTag) : '';
  const typed: object = { ...fields, amountCents };
  return useZodForm(schema as z.ZodType<Fields, Typed>, typed as DefaultValues<Typed>);
}
