import type { INestApplicationContext } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { UsersService } from '../../src/users/users.service.js';
import { ADMIN_EMAIL } from '../dev-config.js';
import {
  DEMO_CITY_ID,
  DEMO_PLAYER_NAMES,
  DEMO_TIME_ZONE,
  type DemoContext,
  type DemoPlayerName,
} from './demo-context.js';

interface DemoLogin {
  email: string;
  displayName: string;
  description: string;
}

export function getDemoEmail(displayName: DemoPlayerName): string {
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
  createDemoLogin('Admin', 'Reviews verifications and reports'),
];

export async function seedUsers(
  app: INestApplicationContext,
): Promise<DemoContext['userIds']> {
  const usersService = app.get(UsersService);
  const { manager } = app.get(DataSource);
  const userIds: Record<string, string> = {};
  for (const displayName of DEMO_PLAYER_NAMES) {
    const user = await usersService.findOrCreateUser(
      manager,
      getDemoEmail(displayName),
    );
    await usersService.saveProfile(user.id, {
      displayName,
      cityId: DEMO_CITY_ID,
      timeZone: DEMO_TIME_ZONE,
    });
    userIds[displayName] = user.id;
  }
  return userIds;
}
