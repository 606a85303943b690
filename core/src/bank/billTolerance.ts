import type { Day } from '../time/days';
import { daysApart } from './nearby';

export const BILL_DAYS = 5;

/** More than any sum of amount gaps, so that a nearer date always wins. */
const DAY_COST = 1e11;

interface Payment {
  date: Day;
  amountCents: number;
}

/** Within 2% of what was due. */
export const isBillAmount = (due: Payment, debit: Payment): boolean =>
  Math.abs(debit.amountCents - due.amountCents) * 50 <= due.amountCents;

/** Nearest date, then nearest amount. */
export const billDistance = (due: Payment, debit: Payment): number =>
  daysApart(due.date, debit.date) * DAY_COST + Math.abs(debit.amountCents - due.amountCents);
