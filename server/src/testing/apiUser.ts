import { randomUUID } from 'node:crypto';

import { createORPCClient } from '@orpc/client';
import { OpenAPILink } from '@orpc/openapi-client/fetch';
import type { SignUp } from '@planner/core/account/credentials';
import type { Session } from '@planner/core/contract/auth';
import { API_PREFIX, type ApiClient, contract } from '@planner/core/contract/contract';
import { MAX_BUCKETS_PER_CALL } from '@planner/core/contract/sync';
import type { Edit } from '@planner/core/sync/edits';
import type { Row, TableName } from '@planner/core/sync/tables';

export const PASSWORD = 'a long sample password';

/** A failed call rejects with `{code, status, message, data}`, where `code` is the refusal's. */
export function apiClient(serverUrl: string, token?: string, language = 'en'): ApiClient {
  const headers = { authorization: token && `Bearer ${token}`, 'accept-language': language };
  return createORPCClient(new OpenAPILink(contract, { url: serverUrl + API_PREFIX, headers }));
}

export function apiUser(serverUrl: string, session: Session) {
  const api = apiClient(serverUrl, session.token);
  return {
    ...session,
    api,
    edit: (edit: Edit) => api.sync.edit({ key: randomUUID(), edit }),
    /** Every row of a table, as a new device would get it. */
    async rows<T extends TableName>(table: T) {
      const buckets = (await api.sync.manifest()).buckets.map(({ bucket }) => bucket);
      const rows: Row<T>[] = [];
      while (buckets.length > 0) {
        const page = await api.sync.buckets({ buckets: buckets.splice(0, MAX_BUCKETS_PER_CALL) });
        rows.push(...((page.rows[table] ?? []) as Row<T>[]));
      }
      return rows;
    },
  };
}

export type ApiUser = ReturnType<typeof apiUser>;

export const signUpForm = (fields: Partial<SignUp> = {}): SignUp => ({
  email: `${randomUUID()}@example.com`,
  password: PASSWORD,
  displayName: 'Sample user',
  birthDate: '1990-01-01',
  locale: 'en',
  timeZone: 'America/New_York',
  region: 'US',
  currency: 'USD',
  ...fields,
});

export const signUpAt = async (serverUrl: string, fields?: Partial<SignUp>) =>
  apiUser(serverUrl, await apiClient(serverUrl).auth.signUp(signUpForm(fields)));
