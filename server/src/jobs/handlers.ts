import { mailResetCode } from '../auth/passwordReset';
import { checkRenewal } from '../billing/receipts';
import { deleteExpired } from './housekeeping';

export const jobHandlers = {
  mailResetCode,
  deleteExpired,
  checkRenewal,
};

export type JobKind = keyof typeof jobHandlers;
