import { act, screen } from '@testing-library/react-native';
import LiveMatchScreen from '../../../src/screens/Play/LiveMatchScreen';
import type { LiveMatch } from '../../../src/store/api/generated/matches';
import { createLiveMatch } from '../../fixtures/play';
import { advanceTime } from '../../support/advanceTime';
import { FakeServer } from '../../support/FakeServer';
import { renderScreen } from '../../support/renderScreen';

export const MATCH_ROUTE = 'GET /matches/match';
export const ACTION_ROUTE = 'POST /matches/match/actions';
export const LEAVE_ROUTE = 'POST /matches/match/leave';
export const HANDS_ROUTE = 'GET /matches/match/hands';
export const OPPONENT_LEFT = { winnerSeatIndex: 0, reason: 'left' } as const;

export function renderWithServer(server: FakeServer) {
  return renderScreen(LiveMatchScreen, {
    params: { matchId: 'match' },
    server,
  });
}

export async function renderMatch(overrides?: Partial<LiveMatch>) {
  const rendered = await renderWithServer(
    new FakeServer()
      .reply(MATCH_ROUTE, createLiveMatch(overrides))
      .reply(HANDS_ROUTE, []),
  );
  await screen.findByText('Blinds 10/20');
  return rendered;
}

export async function publishMatch(
  server: FakeServer,
  overrides: Partial<LiveMatch>,
) {
  await act(async () =>
    server.publish({ type: 'match.action', match: createLiveMatch(overrides) }),
  );
  await advanceTime(2000);
}
