import { act, screen } from '@testing-library/react-native';
import LeagueHomeScreen from '../../../src/screens/Leagues/LeagueHomeScreen';
import LeaguesScreen from '../../../src/screens/Leagues/LeaguesScreen';
import { MINUTE_MS } from '../../../src/utils/formatTime';
import {
  createLeague,
  createLeagueSummary,
  LEAGUE_ID,
} from '../../fixtures/leagues';
import { FakeServer } from '../../support/FakeServer';
import { renderScreen } from '../../support/renderScreen';

function serveSeasonDay(server, dayNumber) {
  const season = { ...createLeague().season, dayNumber };
  return server
    .reply('GET /leagues', [createLeagueSummary({ season })])
    .reply(`GET /leagues/${LEAGUE_ID}`, createLeague({ season }));
}

function advanceMinutes(minuteCount) {
  return act(() => jest.advanceTimersByTimeAsync(minuteCount * MINUTE_MS));
}

describe.each([
  ['Leagues', LeaguesScreen],
  ['League home', LeagueHomeScreen],
])('%s', (_name, Screen) => {
  it.each([
    ['Austin', '2027-01-14T23:57:00-06:00'],
    ['Kathmandu', '2027-01-15T23:57:00+05:45'],
  ])('shows the next day after midnight in %s', async (_city, openedAt) => {
    jest.setSystemTime(new Date(openedAt));
    const server = serveSeasonDay(new FakeServer(), 37);
    await renderScreen(Screen, { server, params: { leagueId: LEAGUE_ID } });
    await screen.findByText('Day 37/100');
    await advanceMinutes(2);
    serveSeasonDay(server, 38);

    await advanceMinutes(2);

    expect(screen.getByText('Day 38/100')).toBeOnTheScreen();
  });
});
