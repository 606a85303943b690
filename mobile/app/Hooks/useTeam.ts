import { takenSlots, windowsCovering } from '@planner/core/companies/availability';
import { Refusal, refusalStatus } from '@planner/core/refusals/refusal';
import type { Slot } from '@planner/core/schedule/timing';
import type { TimeWindow } from '@planner/core/time/zones';
import { api } from '@Stores/api';
import { type ActionInput, type CompanyAction, sendCompanyAction } from '@Stores/companyActions';
import { syncNow } from '@Stores/edits';
import {
  queryOptions,
  skipToken,
  useQueries,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback } from 'react';

const TEAM = 'team';
/** A member's private changes, and another admin's actions, come with no notification. */
const REFRESH_MS = 30_000;

const teamQuery = <Input, Reply>(
  name: string,
  input: Input | undefined,
  read: (input: Input) => Promise<Reply>,
) =>
  queryOptions({
    queryKey: [TEAM, name, input],
    queryFn: input ? () => read(input) : skipToken,
    refetchInterval: REFRESH_MS,
  });

export const useMembers = (companyId: string) =>
  useQuery(teamQuery('members', { companyId }, api.companies.members));

export const useTeamAssignments = (companyId: string) =>
  useQuery(teamQuery('assignments', { companyId }, api.companies.assignments));

export const useTeamAssignment = (id: string | undefined) =>
  useQuery(teamQuery('assignment', id ? { id } : undefined, api.companies.assignment));

const scheduleQuery = (input: TimeWindow & { companyId: string }) =>
  teamQuery('schedule', input, api.companies.teamSchedule);

export const useTeamSchedule = (input: TimeWindow & { companyId: string }) =>
  useQuery(scheduleQuery(input));

/** By member id, which of the slots are taken. Undefined until all of them are known. */
export function useTakenSlots(companyId: string, slots: readonly Slot[], exceptId?: string) {
  const replies = useQueries({
    queries: windowsCovering(slots).map((window) => scheduleQuery({ companyId, ...window })),
  });
  if (replies.length === 0 || replies.some(({ data }) => !data)) return undefined;
  return takenSlots(
    replies.flatMap(({ data }) => data?.members ?? []),
    slots,
    exceptId,
  );
}

export type TakenSlots = ReturnType<typeof useTakenSlots>;

/** Reads the user's own rows again, and whatever an admin's screens have open. */
export function useTeamRefresh() {
  const queryClient = useQueryClient();
  return useCallback(
    () => Promise.all([syncNow(), queryClient.invalidateQueries({ queryKey: [TEAM] })]),
    [queryClient],
  );
}

/** Sends a company action, and settles once the screens show its result. */
export function useCompanyAction() {
  const refresh = useTeamRefresh();
  return async <Name extends CompanyAction>(name: Name, input: ActionInput<Name>) => {
    const reply = await sendCompanyAction(name, input).catch(async (fault: unknown) => {
      // A refusal usually means that the screen was out of date.
      if (fault instanceof Refusal && refusalStatus(fault) < 500) await refresh();
      throw fault;
    });
    await refresh();
    return reply;
  };
}
