import { randomUUID } from 'node:crypto';
import {
  createHand,
  parseCard,
  type PlayerAction,
  TURN_TIMEOUT_MS,
} from '@homefelt/domain';
import type { ChallengeResponse } from '../../src/challenges/challenge.schemas.js';
import { selectHostedMatch } from '../../src/matches/hosted-match.js';
import { MatchDeadlinesService } from '../../src/matches/match-deadlines.service.js';
import { Match } from '../../src/matches/match.entity.js';
import type {
  LiveMatch,
  MatchActionRequest,
} from '../../src/matches/match.schemas.js';
import { createTestFriends } from './friend-factories.js';
import type { TestServer } from './test-server.js';
import { connectTestSocket, type TestSocket } from './test-socket.js';
import { type TestUser } from './user-factories.js';

export interface TestPlayer extends TestUser {
  matchId: string;
  socket: TestSocket;
}

type SeatedClient = Pick<TestPlayer, 'api' | 'matchId'>;

interface TestDeal {
  holeCards: string[];
  boardCards: string;
}

export const FIRST_SEAT_WINS: TestDeal = {
  holeCards: ['As Ah', '7c 2d'],
  boardCards: 'Kd 9s 5h Jc 3s',
};
export const SPLIT_POT: TestDeal = {
  holeCards: ['2c 3d', '2d 3c'],
  boardCards: 'As Ks Qs Js Ts',
};

export function parseCards(text: string): number[] {
  return text.split(' ').map(parseCard);
}

export function sendChallenge(
  challenger: TestUser,
  opponent: TestUser,
  id: string = randomUUID(),
) {
  return challenger.api
    .post('/challenges')
    .send({ id, opponentId: opponent.id });
}

export async function createTestChallenge(
  challenger: TestUser,
  opponent: TestUser,
): Promise<ChallengeResponse> {
  const response = await sendChallenge(challenger, opponent).expect(200);
  return response.body;
}

/** Replaces the current hand with one of known cards, in which seat 0 has the button and acts first. */
export async function dealTestHand(
  server: TestServer,
  matchId: string,
  deal: TestDeal,
): Promise<void> {
  const { tableState } = await selectHostedMatch(
    server.manager,
    matchId,
  ).getOneOrFail();
  const { smallBlind, bigBlind, startingStacks } = tableState.engineState.hand;
  const hand = createHand({
    buttonSeatIndex: 0,
    smallBlind,
    bigBlind,
    stacks: startingStacks,
    holeCards: deal.holeCards.map(parseCards),
    boardCards: parseCards(deal.boardCards),
  });
  await server.manager.update(Match, matchId, {
    tableState: {
      ...tableState,
      engineState: { ...tableState.engineState, hand },
      stepEndsAtMs: server.clock.now().getTime() + TURN_TIMEOUT_MS,
    },
  });
}

/** Starts a challenge between two connected friends with the cards `FIRST_SEAT_WINS`. Returns them by seat. */
export async function startTestMatch(
  server: TestServer,
  friends?: [TestUser, TestUser],
): Promise<[TestPlayer, TestPlayer]> {
  const [challenger, opponent] = friends ?? (await createTestFriends(server));
  const challenge = await createTestChallenge(challenger, opponent);
  const response = await opponent.api
    .post(`/challenges/${challenge.id}/accept`)
    .expect(200);
  const { matchId } = response.body;
  await dealTestHand(server, matchId, FIRST_SEAT_WINS);
  return [
    {
      ...challenger,
      matchId,
      socket: await connectTestSocket(server, challenger),
    },
    { ...opponent, matchId, socket: await connectTestSocket(server, opponent) },
  ];
}

/** Returns the match's id. */
export async function createTestMirrorMatch(
  user: TestUser,
  owner: TestUser,
): Promise<string> {
  const matchId = randomUUID();
  await user.api
    .post('/mirror-matches')
    .send({ id: matchId, ownerId: owner.id })
    .expect(200);
  return matchId;
}

/** Seats a connected `user` against the mirror of `owner`, with the cards `FIRST_SEAT_WINS`. */
export async function startTestMirrorMatch(
  server: TestServer,
  user: TestUser,
  owner: TestUser,
): Promise<TestPlayer> {
  const matchId = await createTestMirrorMatch(user, owner);
  await dealTestHand(server, matchId, FIRST_SEAT_WINS);
  return { ...user, matchId, socket: await connectTestSocket(server, user) };
}

export async function getLiveMatch({
  api,
  matchId,
}: SeatedClient): Promise<LiveMatch> {
  const response = await api.get(`/matches/${matchId}`).expect(200);
  return response.body;
}

export function sendMatchAction(
  { api, matchId }: SeatedClient,
  request: MatchActionRequest,
) {
  return api.post(`/matches/${matchId}/actions`).send(request);
}

/** Plays `action` on the current turn. */
export async function playAction(
  player: SeatedClient,
  action: PlayerAction,
): Promise<LiveMatch> {
  const { view } = await getLiveMatch(player);
  const response = await sendMatchAction(player, {
    handNumber: view.handNumber,
    actionIndex: view.hand.actions.length,
    action,
  }).expect(200);
  return response.body;
}

/** Both players go all-in from equal starting stacks. Returns the caller's view. */
export async function playAllIn(
  raiser: SeatedClient,
  caller: SeatedClient,
): Promise<LiveMatch> {
  await playAction(raiser, { type: 'raise', raiseTo: 1000 });
  return playAction(caller, { type: 'call' });
}

export async function leaveTestMatch({
  api,
  matchId,
}: SeatedClient): Promise<LiveMatch> {
  const response = await api.post(`/matches/${matchId}/leave`).expect(200);
  return response.body;
}

/** Lets `durationMs` pass, with heartbeats from `connectedPlayers` only, and applies the deadlines that are due. */
export async function advanceMatchTime(
  server: TestServer,
  durationMs: number,
  connectedPlayers: TestPlayer[],
): Promise<void> {
  server.clock.advanceBy(durationMs);
  await Promise.all(
    connectedPlayers.map(player => player.socket.sendHeartbeat()),
  );
  await server.app.get(MatchDeadlinesService).processDueMatches();
}
