import { fireEvent, screen } from '@testing-library/react-native';
import LeagueArchiveScreen from '../../../src/screens/Leagues/LeagueArchiveScreen';
import {
  createArchivedSeason,
  createLeague,
  createLeaguePlayer,
  createStanding,
  LEAGUE_ID,
} from '../../fixtures/leagues';
import { FakeServer } from '../../support/FakeServer';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

const LEAGUE_ROUTE = `GET /leagues/${LEAGUE_ID}`;

function renderArchive({
  section = undefined,
  seasons = [],
  standings = [],
  fishMonths = [],
} = {}) {
  const server = new FakeServer()
    .reply(LEAGUE_ROUTE, createLeague())
    .reply(`${LEAGUE_ROUTE}/seasons`, { items: seasons, nextCursor: null })
    .reply(`${LEAGUE_ROUTE}/all-time-standings`, standings)
    .reply(`${LEAGUE_ROUTE}/fish`, { items: fishMonths, nextCursor: null });
  return renderScreen(LeagueArchiveScreen, {
    server,
    params: { leagueId: LEAGUE_ID, section },
  });
}

it.each([
  ['its champion', {}, /Champion.*Maya/],
  [
    'only a leader while it is provisional',
    { isProvisional: true },
    /Provisional.*In the lead.*Maya/,
  ],
  ['no champion when nobody played', { champions: [] }, /Nobody played/],
])('lists a season with %s', async (_description, overrides, expectedText) => {
  await renderArchive({ seasons: [createArchivedSeason(overrides)] });

  const card = await screen.findByRole('button', { name: 'Season 3' });

  expect(card).toHaveTextContent(expectedText);
});

it('opens a season', async () => {
  const season = createArchivedSeason();
  const { navigations } = await renderArchive({ seasons: [season] });

  await pressButton('Season 3');

  expect(navigations).toEqual([
    {
      name: 'ArchivedSeason',
      params: { leagueId: LEAGUE_ID, seasonId: season.id },
    },
  ]);
});

it('opens on the all-time table when asked to', async () => {
  await renderArchive({
    section: 'allTime',
    standings: [createStanding('Maya', { net: 69_500 })],
  });

  expect(await screen.findByText('+$695')).toBeOnTheScreen();
});

it('lists past Fish by month', async () => {
  await renderArchive({
    fishMonths: [
      { month: '2027-03', players: [createLeaguePlayer('Theo')], net: -500 },
    ],
  });

  fireEvent.press(await screen.findByRole('tab', { name: 'Fish' }));

  expect(await screen.findByRole('button', { name: 'Theo' })).toHaveTextContent(
    /March 2027/,
  );
});

it.each([
  ['seasons', 'No finished seasons yet'],
  ['allTime', 'No results yet'],
  ['fish', 'No Fish yet'],
])('explains an empty %s section', async (section, expectedTitle) => {
  await renderArchive({ section });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it('offers the commissioner an import while the all-time table is empty', async () => {
  const { navigations } = await renderArchive({ section: 'allTime' });

  await pressButton('Import history');

  expect(navigations).toMatchObject([{ name: 'ImportHistory' }]);
});
