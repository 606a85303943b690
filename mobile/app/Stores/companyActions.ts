import type { ApiClient } from '@planner/core/contract/contract';
import { Refusal, refusalStatus } from '@planner/core/refusals/refusal';
import { newId } from '@Services/ids';

import { api } from './api';

type Routes = ApiClient['companies'];
type InputOf<Name extends keyof Routes> = Parameters<Routes[Name]>[0];

export type CompanyAction = {
  [Name in keyof Routes]: InputOf<Name> extends { key: string } ? Name : never;
}[keyof Routes];
export type ActionInput<Name extends CompanyAction> = Omit<InputOf<Name>, 'key'>;
export type ActionReply<Name extends CompanyAction> = Awaited<ReturnType<Routes[Name]>>;

/** After these the server may or may not have acted. */
export const isUnanswered = (fault: unknown): boolean =>
  !(fault instanceof Refusal) || refusalStatus(fault) >= 500;

let unanswered: { request: string; key: string } | null = null;

/** Sends a company action. Repeating one that got no answer reuses its key, so it happens once. */
export async function sendCompanyAction<Name extends CompanyAction>(
  name: Name,
  input: ActionInput<Name>,
): Promise<ActionReply<Name>> {
  const request = JSON.stringify([name, input]);
  const key = unanswered?.request === request ? unanswered.key : newId();
  unanswered = null;
  const send = api.companies[name] as (input: object) => Promise<ActionReply<Name>>;
  return send({ ...input, key }).catch((fault: unknown) => {
    if (isUnanswered(fault)) unanswered = { request, key };
    throw fault;
  });
}
