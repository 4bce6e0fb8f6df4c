import type { FastifyAdapter } from '@nestjs/platform-fastify';

/** A phone's HTTP cache is on disk, where amounts and emails would outlast a sign-out. */
export function disableResponseCaching(adapter: FastifyAdapter): void {
  adapter.getInstance().addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
}
