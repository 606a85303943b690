import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}[.@]/;

export async function serveWebBuild(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, { root, preCompressed: true, cacheControl: false });
  app.addHook('onSend', async (request, reply) => {
    if (reply.hasHeader('cache-control')) return;
    const isImmutable = reply.statusCode === 200 && NAMED_BY_CONTENT.test(request.url);
    reply.header('cache-control', isImmutable ? 'max-age=31536000, immutable' : 'no-cache');
  });
}
