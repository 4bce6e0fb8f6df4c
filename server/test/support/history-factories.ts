import {
  addTestMember,
  createTestLeague,
  type TestLeague,
  type TestLeagueOptions,
  type TestMember,
} from './league-factories.js';
import { playTestSession } from './session-factories.js';
import type { TestServer } from './test-server.js';

export interface TestHistory {
  league: TestLeague;
  /** The league's commissioner. */
  player: TestMember;
  opponent: TestMember;
}

/** Creates a league of two and plays one session for each of `player`'s `nets`. */
export async function createTestHistory(
  server: TestServer,
  nets: number[],
  { hours, ...leagueOptions }: TestLeagueOptions & { hours?: number } = {},
): Promise<TestHistory> {
  const league = await createTestLeague(server, leagueOptions);
  const player = league.commissioner;
  const opponent = await addTestMember(server, league);
  for (const net of nets) {
    const outcomes = [
      { player, net },
      { player: opponent, net: -net },
    ];
    await playTestSession(server, league, outcomes, { hours });
  }
  return { league, player, opponent };
}
