import { addMilliseconds, DAY_MS, HOUR_MS } from '../../src/clock/durations.js';
import { FriendshipsService } from '../../src/friends/friendships.service.js';
import { UsersService } from '../../src/users/users.service.js';
import type { DemoContext, DemoPlayerName } from './demo-context.js';

type FriendRequest = [requester: DemoPlayerName, recipient: DemoPlayerName];

const ACCEPTED_REQUESTS: FriendRequest[] = [
  ['RiverRat', 'Maya'],
  ['RiverRat', 'NitQueen'],
  ['RiverRat', 'Theo'],
  ['RiverRat', 'BigSlick'],
  ['RiverRat', 'Priya'],
  ['RiverRat', 'Dutch'],
  ['Maya', 'NitQueen'],
  ['Maya', 'Theo'],
  ['Maya', 'Marcus'],
  ['Theo', 'BigSlick'],
  ['NitQueen', 'Priya'],
  ['Priya', 'LuckyLena'],
  ['Dutch', 'Marcus'],
  ['Sam', 'Jonah'],
  ['Admin', 'Maya'],
];

const PENDING_REQUESTS: FriendRequest[] = [
  ['LuckyLena', 'RiverRat'],
  ['RiverRat', 'Jonah'],
  ['BigSlick', 'Maya'],
];

export async function seedFriends({
  app,
  clock,
  now,
  userIds,
}: DemoContext): Promise<void> {
  const usersService = app.get(UsersService);
  await usersService.saveProfile(userIds.Marcus, {
    statVisibility: 'everyone',
  });
  await usersService.saveProfile(userIds.NitQueen, { statVisibility: 'me' });

  const friendshipsService = app.get(FriendshipsService);
  clock.setTime(addMilliseconds(now, -300 * DAY_MS));
  for (const [requester, recipient] of ACCEPTED_REQUESTS) {
    await friendshipsService.sendRequest(
      userIds[requester],
      userIds[recipient],
    );
    await friendshipsService.acceptRequest(
      userIds[recipient],
      userIds[requester],
    );
  }

  clock.setTime(addMilliseconds(now, -2 * HOUR_MS));
  for (const [requester, recipient] of PENDING_REQUESTS) {
    await friendshipsService.sendRequest(
      userIds[requester],
      userIds[recipient],
    );
  }
}
