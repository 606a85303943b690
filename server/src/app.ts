import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { OpenAPIHandler } from '@orpc/openapi/fastify';
import { languageOf } from '@planner/core/account/language';
import { API_PREFIX } from '@planner/core/contract/contract';
import { Refusal } from '@planner/core/refusals/refusal';
import { sql } from 'drizzle-orm';
import Fastify, { type FastifyError, type FastifyReply, type FastifyRequest } from 'fastify';

import { errorReply, refusalFor } from './http/faults';
import { openApiDocument } from './http/openApi';
import { router } from './http/router';
import { serveWebBuild } from './http/webBuild';
import { WEB_BUILD_DIR } from './paths';
import type { Services } from './services';

export const MAX_BODY_BYTES = 1024 * 1024;

const languageOfRequest = ({ headers }: FastifyRequest) => languageOf(headers['accept-language']);

export async function createApp(services: Services) {
  const { settings, log, db } = services;

  function sendError(fault: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply) {
    const status = ('statusCode' in fault && fault.statusCode) || 500;
    const refusal =
      status < 500
        ? new Refusal(status === 413 ? 'requestTooLarge' : 'requestUnreadable')
        : refusalFor(fault, log);
    const error = errorReply(refusal, languageOfRequest(request));
    void reply.status(error.status).send(error.toJSON());
  }

  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: settings.trustedProxies ?? false,
    requestTimeout: 30_000,
    frameworkErrors: sendError,
  });
  app.setErrorHandler(sendError);
  if (log.isLevelEnabled('info')) {
    app.addHook('onResponse', async ({ method, url }, { statusCode, elapsedTime }) => {
      const [path] = url.split('?');
      log.info({ method, path, status: statusCode, ms: Math.round(elapsedTime) }, 'request');
    });
  }

  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        // It would break a server that is reached over plain HTTP.
        upgradeInsecureRequests: null,
        connectSrc: ["'self'", 'data:', 'blob:'],
        imgSrc: ["'self'", 'data:', 'blob:'],
        workerSrc: ["'self'", 'blob:'],
        frameSrc: ["'self'", 'blob:'],
      },
    },
  });
  await app.register(rateLimit, {
    max: settings.requestsPerMinute,
    timeWindow: '1 minute',
    errorResponseBuilder: () => new Refusal('tooManyRequests'),
  });
  await app.register(compress, { globalDecompression: false });
  await serveWebBuild(app, WEB_BUILD_DIR);

  app.get('/health', async () => {
    await db.statement((tx) => tx.execute(sql`select 1`));
    return { status: 'ok' };
  });
  let openApi: ReturnType<typeof openApiDocument> | undefined;
  app.get('/openapi.json', () => (openApi ??= openApiDocument()));

  const api = new OpenAPIHandler(router, {
    interceptors: [
      ({ next, context }) =>
        next().catch((fault: unknown) => {
          throw errorReply(refusalFor(fault, log), context.language);
        }),
    ],
  });
  app.all(`${API_PREFIX}/*`, async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const { matched } = await api.handle(request, reply, {
      prefix: API_PREFIX,
      context: {
        services,
        authorization: request.headers.authorization,
        language: languageOfRequest(request),
        address: request.ip,
      },
    });
    if (!matched) throw new Refusal('notFound');
    return reply;
  });

  // A link to a screen has no file of its own: the app reads the path.
  app.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (!wantsPage) throw new Refusal('notFound');
    return reply.sendFile('index.html');
  });

  return app;
}
