import { DataSource, LessThan } from 'typeorm';
import { addMilliseconds, DAY_MS } from '../../src/clock/durations.js';
import type { AppConfig } from '../../src/config/app-config.js';
import { createApp } from '../../src/create-app.js';
import { JobRunner } from '../../src/jobs/job-runner.js';
import { Notification } from '../../src/notifications/notification.entity.js';
import { User } from '../../src/users/user.entity.js';
import { OffsetClock } from '../offset-clock.js';
import { DEMO_USER_IDS, type DemoContext } from './demo-context.js';
import { seedBots } from './seed-bots.js';
import { seedChat } from './seed-chat.js';
import { seedFeed } from './seed-feed.js';
import { seedFriends } from './seed-friends.js';
import { seedLeagues } from './seed-leagues.js';
import { seedMatches } from './seed-matches.js';
import { seedModeration } from './seed-moderation.js';
import { seedSessions } from './seed-sessions.js';
import { seedUsers } from './seed-users.js';

const FEATURE_SEEDS = [
  seedUsers,
  seedFriends,
  seedLeagues,
  seedSessions,
  seedChat,
  seedFeed,
  seedBots,
  seedMatches,
  seedModeration,
];

async function runSeeds(
  app: DemoContext['app'],
  clock: OffsetClock,
): Promise<void> {
  const now = clock.now();
  for (const seedFeature of FEATURE_SEEDS) {
    clock.setTime(now);
    await seedFeature({ app, clock, now, userIds: DEMO_USER_IDS });
  }
  clock.setTime(now);
  await app.get(JobRunner).runJobs();

  // The seeds and jobs notified the demo players for a year. Only the last day stays unread.
  const { manager } = app.get(DataSource);
  await manager.update(
    Notification,
    { createdAt: LessThan(addMilliseconds(now, -DAY_MS)) },
    { isRead: true },
  );
}

/** Seeds a database that has no users. Its application runs no scheduler, because the seeds move the clock. */
export async function seedDemoData(config: AppConfig): Promise<void> {
  const clock = new OffsetClock();
  const app = await createApp({
    config: { ...config, isSchedulerEnabled: false },
    clock,
  });
  try {
    await app.init();
    if (!(await app.get(DataSource).manager.exists(User))) {
      console.log('Seeding demo data...');
      await runSeeds(app, clock);
    }
  } finally {
    await app.close();
  }
}
