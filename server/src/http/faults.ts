import { ORPCError, ValidationError } from '@orpc/server';
import type { Language } from '@planner/core/account/language';
import {
  issueRefusal,
  Refusal,
  refusalMessage,
  refusalStatus,
} from '@planner/core/refusals/refusal';
import type { Logger } from 'pino';

/** SQLSTATE classes for a lost, full, busy or stopping database, and Node's system errors. */
const OUTAGE_CODE = /^(08|40|53|57|58|E[A-Z]+$|EAI_)/;
/** pg reports these without a code. */
const OUTAGE_MESSAGE = /^(Connection terminated|timeout exceeded|Client has encountered)/;

const rootCause = (fault: unknown): unknown =>
  fault instanceof Error && fault.cause !== undefined ? rootCause(fault.cause) : fault;

/** What may be logged of a fault. Messages are left out, as they can quote notes and amounts. */
export function faultSummary(fault: unknown) {
  const cause = rootCause(fault);
  if (!(cause instanceof Error)) return { fault: typeof cause };
  const { name, code, message, stack = '' } = cause as NodeJS.ErrnoException;
  const frames = stack.slice(stack.indexOf(message) + message.length).match(/^\s+at .*$/gm);
  return { fault: name, code, frames: frames?.map((frame) => frame.trim()) };
}

function isOutage(fault: unknown): boolean {
  const cause = rootCause(fault);
  if (!(cause instanceof Error)) return false;
  const { code = '', message } = cause as NodeJS.ErrnoException;
  return OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message);
}

export function refusalFor(fault: unknown, log: Pick<Logger, 'error'>): Refusal {
  if (fault instanceof Refusal) return fault;
  if (fault instanceof ORPCError && fault.code === 'BAD_REQUEST') {
    const issue = fault.cause instanceof ValidationError ? fault.cause.issues[0] : undefined;
    return issue ? issueRefusal(issue) : new Refusal('requestUnreadable');
  }
  log.error(faultSummary(fault), 'request failed');
  return new Refusal(isOutage(fault) ? 'serverUnavailable' : 'serverFault');
}

/** Every error reply is `{code, status, message, data}`, with the message in the caller's language. */
export const errorReply = (refusal: Refusal, language: Language) =>
  new ORPCError(refusal.code, {
    status: refusalStatus(refusal),
    message: refusalMessage(refusal, language),
    data: refusal.params,
  });
