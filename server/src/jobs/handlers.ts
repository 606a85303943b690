import { finishDeletion } from '../account/deletion';
import { mailResetCode } from '../auth/passwordReset';
import { removeBankLink } from '../bank/removeLinks';
import { syncBankLink } from '../bank/syncLink';
import { checkRenewal } from '../billing/receipts';
import { sendPush } from '../push/notify';
import { deleteExpired } from './housekeeping';

export const jobHandlers = {
  finishDeletion,
  mailResetCode,
  sendPush,
  deleteExpired,
  syncBankLink,
  removeBankLink,
  checkRenewal,
};

export type JobKind = keyof typeof jobHandlers;
