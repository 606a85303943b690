import { createORPCClient, ORPCError } from '@orpc/client';
import { OpenAPILink } from '@orpc/openapi-client/fetch';
import { API_PREFIX, type ApiClient, contract } from '@planner/core/contract/contract';
import { isRefusalCode } from '@planner/core/refusals/catalog';
import { Refusal, type RefusalParams } from '@planner/core/refusals/refusal';

export const TIMEOUT_MS = 15_000;

/** A refusal that the server sent. `message` is the server's own wording. */
export class ServerRefusal extends Refusal {
  constructor(
    readonly status: number,
    { code, data, message }: { code: string; data: RefusalParams; message: string },
  ) {
    // A newer server may know more codes than this app.
    super(isRefusalCode(code) ? code : 'fieldInvalid', data);
    this.message = message;
  }
}

export interface ApiConnection {
  serverUrl: string;
  token?: string;
}

interface Options {
  connection: () => ApiConnection;
  language: () => string;
  /** The session that made the call is over. */
  onSessionOver: (connection: ApiConnection, refusal: Refusal) => void;
  fetch?: (request: Request) => Promise<Response>;
  /** Sees every call until it settles. */
  watch?: (call: Promise<unknown>) => void;
}

function refusalOf(fault: unknown): Refusal {
  if (!(fault instanceof ORPCError)) return new Refusal('needsConnection');
  // A proxy's or a Wi-Fi portal's reply is not the server's word, whatever its status.
  const isOurs = /^[a-z]/.test(String(fault.code));
  return isOurs
    ? new ServerRefusal(fault.status, fault as ORPCError<string, RefusalParams>)
    : new Refusal('serverUnavailable');
}

/** A typed client whose calls fail only with a `Refusal`. */
export function createApiClient(options: Options): ApiClient {
  async function call(send: (signal: AbortSignal) => Promise<unknown>): Promise<unknown> {
    const connection = options.connection();
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
    try {
      return await send(timeout.signal);
    } catch (fault) {
      const refusal = timeout.signal.aborted ? new Refusal('timedOut') : refusalOf(fault);
      if (refusal.code === 'signedOut' || refusal.code === 'deletionInProgress') {
        options.onSessionOver(connection, refusal);
      }
      throw refusal;
    } finally {
      clearTimeout(timer);
    }
  }

  const link = new OpenAPILink(contract, {
    url: () => options.connection().serverUrl + API_PREFIX,
    headers: () => {
      const { token } = options.connection();
      return { authorization: token && `Bearer ${token}`, 'accept-language': options.language() };
    },
    fetch: async (request) => {
      const response = await (options.fetch ?? fetch)(request);
      if (response.ok && !response.headers.get('content-type')?.includes('application/json')) {
        throw new Error('The reply is a page, as from a Wi-Fi portal');
      }
      return response;
    },
    interceptors: [
      ({ next, ...request }) => {
        const reply = call((signal) => next({ ...request, signal }));
        options.watch?.(reply);
        return reply;
      },
    ],
  });
  return createORPCClient(link);
}
