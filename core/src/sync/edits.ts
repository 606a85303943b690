import { z } from 'zod';

import { accountEdits } from '../account/edits';
import { PROFILE_ID } from '../account/profile';
import { bankEdits } from '../bank/edits';
import { companyEdits } from '../companies/edits';
import { moneyEdits } from '../money/edits';
import { issueRefusal } from '../refusals/refusal';
import { routeEdits } from '../route/edits';
import { scheduleEdits } from '../schedule/edits';
import { dayAt } from '../time/zones';
import type { Book } from './book';
import type { EditContext } from './defineEdit';

const definitions = [
  ...accountEdits,
  ...scheduleEdits,
  ...routeEdits,
  ...moneyEdits,
  ...bankEdits,
  ...companyEdits,
] as const;

type EditSchema = (typeof definitions)[number]['schema'];
type Rule = (edit: Edit, book: Book, context: EditContext) => Promise<void>;

export type Edit = z.output<EditSchema>;
export type EditOf<Action extends Edit['action']> = Extract<Edit, { action: Action }>;

export const editSchema = z.discriminatedUnion(
  'action',
  definitions.map(({ schema }) => schema) as [EditSchema, ...EditSchema[]],
) as z.ZodType<Edit, Edit>;

const rules = new Map(definitions.map(({ action, rule }) => [action, rule]));

/** The edit in its clean form, or a `Refusal` for its first bad field. */
export function parseEdit(edit: Edit): Edit {
  const parsed = editSchema.safeParse(edit);
  if (parsed.success) return parsed.data;
  throw issueRefusal(parsed.error.issues[0] ?? parsed.error);
}

export async function editContextOf(book: Book, now: number): Promise<EditContext> {
  const profile = await book.require('profiles', PROFILE_ID);
  return { now, today: dayAt(now, profile.timeZone), profile };
}

/** Runs a parsed edit's rule. Its result is in `book.changes()`. */
export async function applyEdit(edit: Edit, book: Book, now: number): Promise<void> {
  const rule = rules.get(edit.action) as Rule;
  await rule(edit, book, await editContextOf(book, now));
}
