import { mailResetCode } from '../auth/passwordReset';
import { checkRenewal } from '../billing/receipts';
import { sendPush } from '../push/notify';
import { deleteExpired } from './housekeeping';

export const jobHandlers = {
  mailResetCode,
  sendPush,
  deleteExpired,
  checkRenewal,
};

export type JobKind = keyof typeof jobHandlers;
