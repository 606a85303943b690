import { mailResetCode } from '../auth/passwordReset';
import { deleteExpired } from './housekeeping';

export const jobHandlers = {
  mailResetCode,
  deleteExpired,
};

export type JobKind = keyof typeof jobHandlers;
