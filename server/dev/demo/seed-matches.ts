import { randomUUID } from 'node:crypto';
import {
  chooseBotAction,
  getBotStyle,
  getBotView,
  getHandNumber,
} from '@homefelt/domain';
import { DataSource } from 'typeorm';
import { ChallengesService } from '../../src/challenges/challenges.service.js';
import { addMilliseconds, HOUR_MS } from '../../src/clock/durations.js';
import {
  getSeatedUserIds,
  type HostedMatch,
  selectHostedMatch,
} from '../../src/matches/hosted-match.js';
import { MatchDeadlinesService } from '../../src/matches/match-deadlines.service.js';
import { MatchesService } from '../../src/matches/matches.service.js';
import { isMirrorTurn } from '../../src/matches/table-state.js';
import { PresenceService } from '../../src/presence/presence.service.js';
import type { DemoContext, DemoPlayerName } from './demo-context.js';

/** Slow play reaches overtime in few actions, which keeps seeding short. */
const STEP_DURATION_MS = 25_000;

type DemoMatch = [
  hoursAgo: number,
  kind: HostedMatch['kind'],
  player: DemoPlayerName,
  opponent: DemoPlayerName,
];

// The matches against RiverRat's mirror span two days, so a rundown exists at any hour.
const DEMO_MATCHES: DemoMatch[] = [
  [900, 'challenge', 'RiverRat', 'Maya'],
  [810, 'challenge', 'Theo', 'RiverRat'],
  [740, 'challenge', 'Maya', 'RiverRat'],
  [650, 'mirror', 'RiverRat', 'NitQueen'],
  [570, 'challenge', 'RiverRat', 'BigSlick'],
  [500, 'challenge', 'Maya', 'Theo'],
  [430, 'mirror', 'RiverRat', 'Maya'],
  [360, 'challenge', 'NitQueen', 'RiverRat'],
  [310, 'challenge', 'RiverRat', 'Maya'],
  [260, 'challenge', 'RiverRat', 'Theo'],
  [190, 'mirror', 'RiverRat', 'Theo'],
  [150, 'challenge', 'Priya', 'RiverRat'],
  [120, 'mirror', 'RiverRat', 'Maya'],
  [75, 'challenge', 'Maya', 'RiverRat'],
  [42, 'mirror', 'Priya', 'RiverRat'],
  [34, 'mirror', 'BigSlick', 'RiverRat'],
  [26, 'mirror', 'Theo', 'RiverRat'],
  [18, 'mirror', 'Maya', 'RiverRat'],
  [10, 'mirror', 'NitQueen', 'RiverRat'],
  [2, 'mirror', 'Theo', 'RiverRat'],
];

async function startMatch(
  { app }: DemoContext,
  kind: HostedMatch['kind'],
  userId: string,
  opponentId: string,
): Promise<string> {
  const id = randomUUID();
  if (kind === 'mirror') {
    await app
      .get(MatchesService)
      .startMirrorMatch(userId, { id, ownerId: opponentId });
    return id;
  }

  await app.get(ChallengesService).createChallenge(userId, { id, opponentId });
  const { matchId } = await app
    .get(ChallengesService)
    .acceptChallenge(opponentId, id);
  if (matchId === null) {
    throw new Error(`accepted challenge ${id} has no matchId`);
  }
  return matchId;
}

/** A bot chooses for the player on turn. The server makes every other move. */
async function playStep(
  { app }: DemoContext,
  match: HostedMatch,
): Promise<void> {
  const { engineState } = match.tableState;
  const { actingSeatIndex, actions } = engineState.hand;
  if (actingSeatIndex === null || isMirrorTurn(match.tableState)) {
    await app.get(MatchDeadlinesService).processDueMatches();
    return;
  }
  await app
    .get(MatchesService)
    .submitAction(getSeatedUserIds(match)[actingSeatIndex], match.id, {
      handNumber: getHandNumber(engineState),
      actionIndex: actions.length,
      action: chooseBotAction(
        getBotStyle('shark').dials,
        getBotView(engineState, actingSeatIndex),
        Math.random,
      ),
    });
}

async function playMatch(context: DemoContext, matchId: string): Promise<void> {
  const { app, clock } = context;
  const presenceService = app.get(PresenceService);
  const matchQuery = selectHostedMatch(app.get(DataSource).manager, matchId);
  let match = await matchQuery.getOneOrFail();
  const sockets = getSeatedUserIds(match).map(userId => ({
    userId,
    id: randomUUID(),
  }));

  await Promise.all(
    sockets.map(socket => presenceService.addSocket(socket.userId, socket.id)),
  );
  while (match.endedAt === null) {
    clock.setTime(addMilliseconds(clock.now(), STEP_DURATION_MS));
    await presenceService.recordHeartbeats(sockets.map(socket => socket.id));
    await playStep(context, match);
    const previousRevision = match.revision;
    match = await matchQuery.getOneOrFail();
    if (match.revision === previousRevision) {
      throw new Error(
        `match ${matchId} is stuck at revision ${previousRevision}`,
      );
    }
  }
  await Promise.all(
    sockets.map(socket =>
      presenceService.removeSocket(socket.userId, socket.id, clock.now()),
    ),
  );
}

export async function seedMatches(context: DemoContext): Promise<void> {
  const { clock, now, userIds } = context;
  for (const [hoursAgo, kind, player, opponent] of DEMO_MATCHES) {
    clock.setTime(addMilliseconds(now, -hoursAgo * HOUR_MS));
    const matchId = await startMatch(
      context,
      kind,
      userIds[player],
      userIds[opponent],
    );
    await playMatch(context, matchId);
  }
}
