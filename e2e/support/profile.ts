import type { Locator } from '@playwright/test';
import type { RelatedPlayer } from '../../src/store/api/generated/friends';
import { createOpenSession, endSession, logCashOuts } from './sessions';
import type { TestPlayer, TestServer } from './TestServer';

const HOUR_MS = 3_600_000;

/** Returns a player who has won $15 in one session of three hours. */
export async function createWinningPlayer(
  server: TestServer,
): Promise<TestPlayer> {
  const session = await createOpenSession(server, ['Maya', 'Theo']);
  await server.advanceClock(3 * HOUR_MS);
  await logCashOuts(session, [3500, 500]);
  await endSession(session);
  return session.players[0];
}

export async function findPlayerId(
  viewer: TestPlayer,
  displayName: string,
): Promise<string> {
  const [player] = await viewer.api.get<RelatedPlayer[]>(
    `/users?query=${encodeURIComponent(displayName)}`,
  );
  return player.id;
}

/** Drags from the right edge of `target` to its left edge. */
export async function swipeLeft(target: Locator): Promise<void> {
  await target.scrollIntoViewIfNeeded();
  const box = await target.boundingBox();
  if (box === null) {
    throw new Error(`target ${target} is not visible`);
  }
  const { mouse } = target.page();
  const y = box.y + box.height / 2;
  await mouse.move(box.x + box.width * 0.85, y);
  await mouse.down();
  await mouse.move(box.x + box.width * 0.15, y, { steps: 20 });
  await mouse.up();
}
