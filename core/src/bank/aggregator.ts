import { z } from 'zod';

import { currencySchema } from '../account/profile';
import { daySchema } from '../time/days';
import { accountTypeSchema } from './link';

const providerIdSchema = z
  .string()
  .min(1)
  .max(200)
  .refine((id) => !id.includes('\0'));

/** A bank's text is cut and cleaned, not refused: one odd name must not stop a sync. */
const bankText = (max: number) =>
  z.string().transform((text) =>
    text
      .slice(0, max)
      .replace(/[\p{Cc}\p{Cs}]/gu, ' ')
      .trim(),
  );

export const providerAccountSchema = z.object({
  id: providerIdSchema,
  name: bankText(80),
  mask: bankText(8),
  type: accountTypeSchema,
  /** A debt is negative. */
  balanceCents: z.int(),
  currency: currencySchema,
  isClosed: z.boolean(),
});
export type ProviderAccount = z.infer<typeof providerAccountSchema>;

/** A row's id is unique only within its account. */
const providerRefSchema = z.object({ accountId: providerIdSchema, id: providerIdSchema });
export type ProviderRef = z.infer<typeof providerRefSchema>;

export const providerKey = (accountId: string | null, id: string) => `${accountId}\0${id}`;

const providerRowSchema = providerRefSchema.extend({
  date: daySchema,
  /** Money out is negative. */
  amountCents: z.int(),
  currency: currencySchema,
  description: bankText(200),
  isPending: z.boolean(),
  /** The pending row that this one replaces, when the bank says. */
  pendingId: providerIdSchema.nullable(),
  /** `transfer`, `refund`, or a default category's id. */
  hint: z.string().nullable(),
});
export type ProviderRow = z.infer<typeof providerRowSchema>;

export const providerPageSchema = z.object({
  /** Added or changed. */
  rows: z.array(providerRowSchema),
  /** Applied before `rows`. */
  removed: z.array(providerRefSchema),
  cursor: z.string(),
  hasMore: z.boolean(),
});
export type ProviderPage = z.infer<typeof providerPageSchema>;

export interface Institution {
  id: string;
  name: string;
}

export interface CreatedLink {
  linkId: string;
  institution: Institution;
  /** The app labels such a link as sample data. */
  isSample: boolean;
}

export interface LinkRequest {
  /** Names the user to the aggregator. It says nothing about them. */
  userRef: string;
  /** What the aggregator's own sign-in gave the app. For a sample bank, its id. */
  grant: string;
  /** The user's home currency. */
  currency: string;
  /** Repair this link instead of making a new one. */
  repairLinkId?: string;
}

/** `restart` means that the data changed while paging: begin again from the saved cursor. */
export type AggregatorFailure =
  'login_required' | 'rate_limited' | 'not_ready' | 'restart' | 'unavailable';

export class AggregatorError extends Error {
  constructor(readonly failure: AggregatorFailure) {
    super(failure);
  }
}

/**
 * Read-only access to a user's banks. A `linkId` is the aggregator's secret token reference, which
 * never leaves the server. Each call fails with an `AggregatorError`.
 */
export interface AggregatorService {
  createLink(request: LinkRequest): Promise<CreatedLink>;
  /** Closed accounts too, for as long as their rows are served. */
  listAccounts(linkId: string): Promise<ProviderAccount[]>;
  /** One page of changes after the cursor `since`. With null, the history from its start. */
  listTransactions(linkId: string, since: string | null): Promise<ProviderPage>;
  /** Safe to repeat. */
  removeLink(linkId: string): Promise<void>;
}
