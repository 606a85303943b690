import { expect, test } from 'vitest';

import { assignmentStatusSchema } from './assignment';
import { allowsStep, statusAfter } from './assignmentStatus';

const REFUSED = null;

// From pending, accepted, declined, proposed and cancelled.
test.each([
  ['accept', ['accepted', REFUSED, REFUSED, REFUSED, REFUSED]],
  ['decline', ['declined', REFUSED, REFUSED, REFUSED, REFUSED]],
  ['propose', ['proposed', REFUSED, REFUSED, REFUSED, REFUSED]],
  ['acceptProposal', [REFUSED, REFUSED, REFUSED, 'accepted', REFUSED]],
  ['rejectProposal', [REFUSED, REFUSED, REFUSED, 'pending', REFUSED]],
  ['amend', ['pending', 'accepted', 'declined', 'proposed', REFUSED]],
  ['reschedule', ['pending', 'pending', 'pending', 'pending', REFUSED]],
  ['cancel', ['cancelled', 'cancelled', 'cancelled', 'cancelled', REFUSED]],
] as const)('%s leads only where the rules say', (step, outcomes) => {
  assignmentStatusSchema.options.forEach((status, index) => {
    const outcome = outcomes[index];
    expect(allowsStep(status, step)).toBe(outcome !== REFUSED);
    if (outcome) expect(statusAfter(status, step)).toBe(outcome);
    else expect(() => statusAfter(status, step)).toThrow(/stepNotAllowed|assignmentCancelled/);
  });
});
