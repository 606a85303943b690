import { z } from 'zod';

import { Refusal } from '../refusals/refusal';
import type { Book } from '../sync/book';
import { defineEdit, type EditContext } from '../sync/defineEdit';
import { isConfirmed } from './activity';
import { type Candidate, requireFree } from './clashes';
import { deleteActivity, scopeSchema } from './deleteActivity';
import { writeMark } from './markStore';
import { restoreActivity, restoreSchema } from './restoreActivity';
import {
  createActivity,
  createShape,
  occurrenceShape,
  requireEditable,
  updateActivity,
  updateOccurrence,
  updateOneShape,
  updateShape,
} from './saveActivity';
import { locateLive } from './series';
import { repeats } from './timing';
import { typeEdits } from './typeEdits';

/** Checks after writing, so that whatever the edit replaces is already out of the way. */
const overlapChecked =
  <Payload>(write: (book: Book, edit: Payload) => Promise<Candidate | null>) =>
  async (edit: Payload, book: Book, { today }: EditContext) => {
    const candidate = await write(book, edit);
    if (candidate) await requireFree(book, candidate, today);
  };

const markDone = defineEdit(
  'activity.markDone',
  { ...occurrenceShape, done: z.boolean() },
  async (edit, book) => {
    const { activity, day, mark } = await locateLive(book, edit.id, edit.day);
    const { done } = edit;
    requireEditable(activity, ['done']);
    if (done && !isConfirmed(activity)) throw new Refusal('doneNeedsAccepting');
    if (repeats(activity.timing)) writeMark(book, { activityId: activity.id, day }, mark, { done });
    else book.update('activities', activity, { done });
  },
);

export const scheduleEdits = [
  defineEdit('activity.create', createShape, overlapChecked(createActivity)),
  defineEdit('activity.update', updateShape, overlapChecked(updateActivity)),
  defineEdit('activity.updateOccurrence', updateOneShape, overlapChecked(updateOccurrence)),
  defineEdit('activity.delete', { ...occurrenceShape, scope: scopeSchema }, async (edit, book) => {
    await deleteActivity(book, edit);
  }),
  defineEdit('activity.restore', restoreSchema.shape, (edit, book, { today }) =>
    restoreActivity(book, edit, today),
  ),
  markDone,
  ...typeEdits,
] as const;
