import { answerAssignment } from '@planner/core/companies/answer';
import { type Assignment, teamAssignmentOf } from '@planner/core/companies/assignment';
import { checkAssignedCount, slotsOnDays } from '@planner/core/companies/copies';
import { requireCurrent } from '@planner/core/companies/currentAssignment';
import * as dispatch from '@planner/core/companies/dispatch';
import { isAdmin } from '@planner/core/companies/membership';
import type { NotificationEvent } from '@planner/core/push/notification';
import { Refusal } from '@planner/core/refusals/refusal';
import { slotOf } from '@planner/core/schedule/timing';
import type { Book } from '@planner/core/sync/book';
import { editContextOf } from '@planner/core/sync/edits';

import type { Tx } from '../db/database';
import { transactionAs } from '../db/rowSecurity';
import { signedIn } from '../http/procedures';
import { type Caller, changeCompany, onceFor, type Scope, tell } from './changeCompany';
import { memberActedOn } from './members';
import { findAssignment, listAssignments } from './storedAssignments';
import { readAsAdmin, readTeam, requireAdmin, requireMember } from './team';
import { readTeamSchedule } from './teamSchedule';

const ANSWER_EVENTS = { accept: 'accepted', decline: 'declined', propose: 'proposed' } as const;

const subjectOf = ({ id, timing }: Assignment) => ({ refId: id, slot: slotOf(timing) });

const assignmentScope =
  ({ user }: Caller, id: string) =>
  async (tx: Tx): Promise<Scope | undefined> => {
    const found = await findAssignment(tx, user.id, id);
    if (!found) return undefined;
    return {
      companyId: found.companyId,
      touches: ({ userId }) => userId === found.activity.userId,
    };
  };

type Rule = (workersBook: Book, now: number) => Promise<Assignment>;

/** Runs an admin's rule on the worker's book, and tells the worker. */
function changeAssignment(
  caller: Caller,
  input: { key: string; id: string },
  event: NotificationEvent,
  rule: Rule,
) {
  const change = { once: onceFor(event, input), scope: assignmentScope(caller, input.id) };
  return changeCompany(caller, change, async (changing) => {
    const worker = memberActedOn(changing);
    const activity = await rule(changing.bookOf(worker.userId), changing.now);
    await tell(changing, [worker], { event, ...subjectOf(activity) });
  });
}

const routes = signedIn.companies;

export const assignmentRoutes = {
  teamSchedule: routes.teamSchedule.handler(({ input, context: { services, user } }) =>
    readAsAdmin(services.db, user.id, input, async (tx, members) => ({
      members: await readTeamSchedule(tx, input.companyId, members, input),
    })),
  ),

  assignments: routes.assignments.handler(({ input, context: { services, user } }) =>
    readAsAdmin(services.db, user.id, input, (tx, members) =>
      listAssignments(tx, input.companyId, members, services.now()),
    ),
  ),

  assignment: routes.assignment.handler(({ input, context: { services, user } }) =>
    transactionAs(services.db, user.id, async (tx) => {
      const found = await findAssignment(tx, user.id, input.id);
      if (!found) throw new Refusal('notFound');
      const { companyId, activity } = found;
      const team = await readTeam(tx, companyId);
      requireAdmin(team, user.id);
      const { id, name } = requireMember(team, ({ userId }) => userId === activity.userId);
      return { companyId, memberName: name, assignment: teamAssignmentOf(activity, id) };
    }),
  ),

  assign: routes.assign.handler(({ input, context }) => {
    const memberIds = new Set([input.memberId, ...input.otherMemberIds]);
    const slots = slotsOnDays(input.fields.slot, input.otherDays);
    checkAssignedCount(memberIds.size, slots.length);
    const scope: Scope = { companyId: input.companyId, touches: ({ id }) => memberIds.has(id) };
    return changeCompany(context, { once: onceFor('assign', input), scope }, async (changing) => {
      const { team, company, actorId, bookOf, now } = changing;
      requireAdmin(team, actorId);
      const link = { companyId: company.id, companyName: company.name };
      const ids: string[] = [];
      for (const memberId of memberIds) {
        const worker = requireMember(team, ({ id }) => id === memberId);
        for (const slot of slots) {
          const fields = { ...input.fields, slot, id: context.services.newId() };
          const activity = await dispatch.deliverAssignment(
            bookOf(worker.userId),
            link,
            fields,
            now,
          );
          await tell(changing, [worker], { event: 'assigned', ...subjectOf(activity) });
          ids.push(activity.id);
        }
      }
      return { id: ids[0] as string };
    });
  }),

  editAssignment: routes.editAssignment.handler(({ input, context }) =>
    changeAssignment(context, input, 'changed', (book, now) =>
      dispatch.editAssignment(book, input, input.fields, now),
    ),
  ),

  cancelAssignment: routes.cancelAssignment.handler(({ input, context }) =>
    changeAssignment(context, input, 'cancelled', async (book) =>
      dispatch.cancelAssignment(book, await requireCurrent(book, input)),
    ),
  ),

  decideProposal: routes.decideProposal.handler(({ input, context }) => {
    const event = input.decision === 'accept' ? 'proposalAccepted' : 'proposalRejected';
    return changeAssignment(context, input, event, (book, now) =>
      dispatch.decideProposal(book, input, `${input.decision}Proposal`, now),
    );
  }),

  answer: routes.answer.handler(({ input, context }) => {
    const change = { once: onceFor('answer', input), scope: assignmentScope(context, input.id) };
    return changeCompany(context, change, async (changing) => {
      const { book, now, team, touched, actorId } = changing;
      const about = requireMember(touched, ({ userId }) => userId === actorId);
      const { today } = await editContextOf(book, now);
      const activity = await answerAssignment(book, input, input.answer, today);
      const event = ANSWER_EVENTS[input.answer.type];
      await tell(changing, team.filter(isAdmin), { event, about, ...subjectOf(activity) });
    });
  }),
};
