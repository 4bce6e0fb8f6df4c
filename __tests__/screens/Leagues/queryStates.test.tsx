import { screen } from '@testing-library/react-native';
import ArchivedSeasonScreen from '../../../src/screens/Leagues/ArchivedSeasonScreen';
import EditLeagueScreen from '../../../src/screens/Leagues/EditLeagueScreen';
import FindTableScreen from '../../../src/screens/Leagues/FindTableScreen';
import HandOverLeagueScreen from '../../../src/screens/Leagues/HandOverLeagueScreen';
import JoinRequestScreen from '../../../src/screens/Leagues/JoinRequestScreen';
import LeagueArchiveScreen from '../../../src/screens/Leagues/LeagueArchiveScreen';
import LeagueHomeScreen from '../../../src/screens/Leagues/LeagueHomeScreen';
import LeagueMembersScreen from '../../../src/screens/Leagues/LeagueMembersScreen';
import LeagueSettingsScreen from '../../../src/screens/Leagues/LeagueSettingsScreen';
import LeaguesScreen from '../../../src/screens/Leagues/LeaguesScreen';
import { createLeague, LEAGUE_ID } from '../../fixtures/leagues';
import { FakeServer } from '../../support/FakeServer';
import { renderScreen } from '../../support/renderScreen';

const LEAGUE_ROUTE = `GET /leagues/${LEAGUE_ID}`;

const params = {
  leagueId: LEAGUE_ID,
  seasonId: 'season',
  membershipId: 'membership',
};

function createServer() {
  return new FakeServer().reply(LEAGUE_ROUTE, createLeague());
}

const SCREENS = [
  ['Leagues', LeaguesScreen, 'GET /leagues'],
  ['Find a Table', FindTableScreen, 'GET /public-leagues'],
  ['Join request', JoinRequestScreen, 'GET /join-requests/membership'],
  ['League home', LeagueHomeScreen, LEAGUE_ROUTE],
  ['Members', LeagueMembersScreen, `${LEAGUE_ROUTE}/members`],
  ['Settings', LeagueSettingsScreen, LEAGUE_ROUTE],
  ['Edit league', EditLeagueScreen, LEAGUE_ROUTE],
  ['New commissioner', HandOverLeagueScreen, `${LEAGUE_ROUTE}/members`],
  ['Archive', LeagueArchiveScreen, `${LEAGUE_ROUTE}/seasons`],
  ['a past season', ArchivedSeasonScreen, `${LEAGUE_ROUTE}/seasons/season`],
];

const SECTIONS = [
  ['the standings', LeagueHomeScreen, `${LEAGUE_ROUTE}/standings`],
  ['the requests', LeagueSettingsScreen, `${LEAGUE_ROUTE}/pending-members`],
];

it.each([...SCREENS, ...SECTIONS])(
  'shows a skeleton while loading %s',
  async (_name, Screen, route) => {
    await renderScreen(Screen, { params, server: createServer().hold(route) });

    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  },
);

it.each(SCREENS)(
  'shows a failure of %s with its message',
  async (_name, Screen, route) => {
    const server = createServer().refuse(route, 500, 'Try again later.');

    await renderScreen(Screen, { params, server });

    expect(await screen.findByText('Try again later.')).toBeOnTheScreen();
  },
);

it.each(SECTIONS)(
  'names %s when only that section fails',
  async (name, Screen, route) => {
    const server = createServer().refuse(route, 500, 'Try again later.');

    await renderScreen(Screen, { params, server });

    expect(await screen.findByText(`Couldn’t load ${name}.`)).toBeOnTheScreen();
  },
);
