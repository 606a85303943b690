import { z } from 'zod';

import { MAX_AMOUNT_CENTS } from '../money/amount';
import { idSchema } from '../sync/defineTable';
import { userText } from '../text/userText';
import { daySchema } from '../time/days';

export const sampleBankIdSchema = z.enum(['everyday', 'travel', 'empty']);
export type SampleBankId = z.infer<typeof sampleBankIdSchema>;

export const SAMPLE_BANK_NAMES: Record<SampleBankId, string> = {
  everyday: 'Demo Bank',
  travel: 'Demo Global',
  empty: 'Demo Zero',
};

const sampleAccountSchema = z.enum(['checking', 'savings', 'card', 'foreign']);
export type SampleAccountId = z.infer<typeof sampleAccountSchema>;

/** How one call of `listTransactions` goes. `repeat` serves its page again on the next call. */
const answerSchema = z.enum([
  'page',
  'repeat',
  'not_ready',
  'rate_limited',
  'restart',
  'unavailable',
  'timeout',
]);
export type SampleAnswer = z.infer<typeof answerSchema>;

export const sampleDescriptionSchema = userText(200);

const rowShape = { account: sampleAccountSchema, id: idSchema };

/** One thing that a sample bank does. A step's ids stay the same through a re-link. */
export const sampleStepSchema = z.discriminatedUnion('do', [
  z.object({
    do: z.literal('put'),
    ...rowShape,
    date: daySchema,
    /** Money out is negative. */
    amountCents: z.int().min(-MAX_AMOUNT_CENTS).max(MAX_AMOUNT_CENTS),
    description: sampleDescriptionSchema,
    isPending: z.boolean().optional(),
    pendingId: idSchema.optional(),
    hint: idSchema.optional(),
  }),
  z.object({ do: z.literal('remove'), ...rowShape }),
  z.object({ do: z.literal('closeAccount'), account: sampleAccountSchema }),
  z.object({ do: z.literal('answer'), calls: z.array(answerSchema).max(50) }),
  z.object({ do: z.literal('setPageSize'), rows: z.int().min(1).max(1000) }),
  z.object({ do: z.literal('expireLogin') }),
  z.object({ do: z.literal('failNextRemoval') }),
]);
export type SampleStep = z.infer<typeof sampleStepSchema>;

export const MAX_SCRIPT_STEPS = 1000;
