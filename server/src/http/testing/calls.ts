import { isContractProcedure } from '@orpc/contract';
import { type ApiClient, contract } from '@planner/core/contract/contract';
import { editSchema } from '@planner/core/sync/edits';
import { z } from 'zod';

export interface Call {
  name: string;
  isPublic: boolean;
  schema: z.ZodType;
  /** Whether a top-level field travels in the address, as text. */
  isInUrl: (field: PropertyKey) => boolean;
  send: (api: ApiClient, input: unknown) => Promise<Outcome>;
}

/** A status of 0 means that the client could not even send the input. */
interface Outcome {
  status: number;
  code?: string;
  body: unknown;
}

type Procedures = Record<string, Record<string, (input: unknown) => Promise<unknown>>>;

const routes = Object.entries(contract).flatMap(([feature, procedures]) =>
  Object.entries(procedures).map(([name, procedure]: [string, unknown]): Call => {
    if (!isContractProcedure(procedure)) throw new Error(`${feature}.${name} is not a route`);
    const { route, meta, inputSchema } = procedure['~orpc'];
    return {
      name: `${feature}.${name}`,
      isPublic: meta.isPublic === true,
      schema: inputSchema ?? z.undefined(),
      isInUrl: (field) => route.method === 'GET' || route.path!.includes(`{${String(field)}}`),
      send: (api, input) =>
        (api as unknown as Procedures)[feature]![name]!(input).then(
          (body) => ({ status: 200, body }),
          ({ status = 0, code, data }) => ({ status, code, body: data }),
        ),
    };
  }),
);

const edits = (route: Call) =>
  (editSchema as unknown as z.ZodDiscriminatedUnion<z.ZodObject[]>).options.map((edit) => ({
    ...route,
    name: `edit ${(edit.shape.action as z.ZodLiteral).value}`,
    schema: (route.schema as z.ZodObject).extend({ edit }),
  }));

/** Every route of the contract, with the edit route once for each action. */
export const calls = routes.flatMap((route) => (route.name === 'sync.edit' ? edits(route) : route));
