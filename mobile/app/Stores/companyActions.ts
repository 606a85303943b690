import type { ApiClient } from '@planner/core/contract/contract';
import { newId } from '@Services/ids';

import { api } from './api';

type Routes = ApiClient['companies'];
type InputOf<Name extends keyof Routes> = Parameters<Routes[Name]>[0];

export type CompanyAction = {
  [Name in keyof Routes]: InputOf<Name> extends { key: string } ? Name : never;
}[keyof Routes];
export type ActionInput<Name extends CompanyAction> = Omit<InputOf<Name>, 'key'>;
type ActionReply<Name extends CompanyAction> = Awaited<ReturnType<Routes[Name]>>;

let unconfirmed: { request: string; key: string } | null = null;

/** Sends a company action. Repeating one that failed reuses its key, in case the server did act. */
export async function sendCompanyAction<Name extends CompanyAction>(
  name: Name,
  input: ActionInput<Name>,
): Promise<ActionReply<Name>> {
  const request = JSON.stringify([name, input]);
  if (unconfirmed?.request !== request) unconfirmed = { request, key: newId() };
  const send = api.companies[name] as (input: object) => Promise<ActionReply<Name>>;
  const reply = await send({ ...input, key: unconfirmed.key });
  unconfirmed = null;
  return reply;
}
