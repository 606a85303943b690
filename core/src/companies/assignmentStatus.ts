import { Refusal } from '../refusals/refusal';
import type { AssignmentStatus } from './assignment';

type Transitions = Partial<Record<AssignmentStatus, AssignmentStatus>>;

/** For each step, the statuses that it can start from and where each leads. */
const STEPS = {
  accept: { pending: 'accepted' },
  decline: { pending: 'declined' },
  propose: { pending: 'proposed' },
  acceptProposal: { proposed: 'accepted' },
  rejectProposal: { proposed: 'pending' },
  amend: { pending: 'pending', accepted: 'accepted', declined: 'declined', proposed: 'proposed' },
  reschedule: { pending: 'pending', accepted: 'pending', declined: 'pending', proposed: 'pending' },
  cancel: {
    pending: 'cancelled',
    accepted: 'cancelled',
    declined: 'cancelled',
    proposed: 'cancelled',
  },
} satisfies Record<string, Transitions>;

export type AssignmentStep = keyof typeof STEPS;

export const allowsStep = (status: AssignmentStatus, step: AssignmentStep): boolean =>
  status in STEPS[step];

export function statusAfter(status: AssignmentStatus, step: AssignmentStep): AssignmentStatus {
  const next = (STEPS[step] as Transitions)[status];
  if (next) return next;
  throw new Refusal(status === 'cancelled' ? 'assignmentCancelled' : 'stepNotAllowed', { status });
}

/** The order of an admin's list: what waits for someone comes first. */
export const STATUSES_BY_URGENCY: readonly AssignmentStatus[] = [
  'proposed',
  'pending',
  'declined',
  'accepted',
  'cancelled',
];
