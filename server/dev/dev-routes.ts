import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { DataSource, In } from 'typeorm';
import { z } from 'zod';
import { InvalidRequestException } from '../src/common/invalid-request.exception.js';
import { JobRunner } from '../src/jobs/job-runner.js';
import { OpenSocket } from '../src/presence/open-socket.entity.js';
import { ConnectionRegistry } from '../src/realtime/connection-registry.js';
import { DEMO_LOGINS } from './demo/seed-users.js';
import type { MailInbox } from './mail-inbox.js';
import type { OffsetClock } from './offset-clock.js';

const clockRequestSchema = z.object({ now: z.iso.datetime({ offset: true }) });

/** Moves the clock as if every connected player had kept sending heartbeats. */
async function moveClock(
  app: NestFastifyApplication,
  clock: OffsetClock,
  now: Date,
): Promise<void> {
  const connections = app
    .get(ConnectionRegistry)
    .listConnections()
    .filter(connection => connection.user);
  const socketIds = connections.map(connection => connection.id);
  // Heartbeats move first. Otherwise a match deadline could find both players silent.
  await app
    .get(DataSource)
    .manager.update(
      OpenSocket,
      { id: In(socketIds) },
      { lastHeartbeatAt: now },
    );
  clock.setTime(now);
  for (const connection of connections) {
    connection.sendFrame({ type: 'heartbeat', serverTime: now.toISOString() });
  }
  await app.get(JobRunner).runJobs();
}

export function registerDevRoutes(
  app: NestFastifyApplication,
  clock: OffsetClock,
  mailInbox: MailInbox,
): void {
  const fastify = app.getHttpAdapter().getInstance();

  fastify.get('/dev/logins', () => DEMO_LOGINS);

  fastify.get<{ Querystring: { to?: string } }>('/dev/mail', request =>
    mailInbox.listMail(request.query.to),
  );

  fastify.get('/dev/clock', () => ({ now: clock.now() }));

  fastify.put('/dev/clock', async request => {
    const result = clockRequestSchema.safeParse(request.body);
    if (!result.success) {
      throw InvalidRequestException.fromIssues(result.error.issues);
    }
    await moveClock(app, clock, new Date(result.data.now));
    return { now: clock.now() };
  });
}
