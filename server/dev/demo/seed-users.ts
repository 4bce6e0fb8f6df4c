import { DataSource } from 'typeorm';
import { addMilliseconds, DAY_MS } from '../../src/clock/durations.js';
import { User } from '../../src/users/user.entity.js';
import { UsersService } from '../../src/users/users.service.js';
import { ADMIN_EMAIL } from '../dev-config.js';
import {
  DEMO_CITY_ID,
  DEMO_TIME_ZONE,
  type DemoContext,
  type DemoPlayerName,
} from './demo-context.js';

const ACCOUNT_AGE_MS = 450 * DAY_MS;

interface DemoLogin {
  email: string;
  displayName: string;
  description: string;
}

function getDemoEmail(displayName: string): string {
  return displayName === 'Admin'
    ? ADMIN_EMAIL
    : `${displayName.toLowerCase()}@homefelt.test`;
}

function createDemoLogin(
  displayName: DemoPlayerName,
  description: string,
): DemoLogin {
  return { email: getDemoEmail(displayName), displayName, description };
}

/** The logins that the preview lists. Every other demo player can sign in too. */
export const DEMO_LOGINS = [
  createDemoLogin('RiverRat', 'Commissioner'),
  createDemoLogin('Maya', 'Player'),
  createDemoLogin('NitQueen', 'Player'),
  createDemoLogin('Theo', 'Player'),
  createDemoLogin('BigSlick', 'Player'),
  createDemoLogin('Priya', 'Player'),
  createDemoLogin('Admin', 'Admin'),
];

export async function seedUsers({
  app,
  now,
  userIds,
}: DemoContext): Promise<void> {
  const createdAt = addMilliseconds(now, -ACCOUNT_AGE_MS);
  for (const [displayName, id] of Object.entries(userIds)) {
    await app.get(DataSource).manager.insert(User, {
      id,
      email: getDemoEmail(displayName),
      createdAt,
    });
    await app.get(UsersService).saveProfile(id, {
      displayName,
      cityId: DEMO_CITY_ID,
      timeZone: DEMO_TIME_ZONE,
    });
  }
}
