import { screen, waitFor } from '@testing-library/react-native';
import ArchivedSeasonScreen from '../../../src/screens/Leagues/ArchivedSeasonScreen';
import {
  createArchivedSeason,
  createStanding,
  LEAGUE_ID,
} from '../../fixtures/leagues';
import { FakeServer } from '../../support/FakeServer';
import { renderScreen } from '../../support/renderScreen';

const SESSIONS_ROUTE = `GET /leagues/${LEAGUE_ID}/sessions`;

function renderSeason(season = createArchivedSeason()) {
  const server = new FakeServer()
    .reply(`GET /leagues/${LEAGUE_ID}/seasons/${season.id}`, season)
    .reply(SESSIONS_ROUTE, { items: [], nextCursor: null });
  return renderScreen(ArchivedSeasonScreen, {
    server,
    params: { leagueId: LEAGUE_ID, seasonId: season.id },
  });
}

it('shows the final standings', async () => {
  await renderSeason();

  expect(await screen.findByText('Final standings')).toBeOnTheScreen();
  expect(screen.getAllByTestId('standing')).toHaveLength(2);
});

it('names tied champions together', async () => {
  const champions = [createStanding('Maya'), createStanding('Theo')];

  await renderSeason(createArchivedSeason({ champions }));

  expect(await screen.findByText('Maya & Theo')).toBeOnTheScreen();
});

it('marks a season whose last session is open', async () => {
  await renderSeason(createArchivedSeason({ isProvisional: true }));

  expect(await screen.findByText('Provisional')).toBeOnTheScreen();
});

it('requests only this season’s sessions', async () => {
  const { server } = await renderSeason(createArchivedSeason({ id: 'third' }));

  await waitFor(() =>
    expect(server.getRequests(SESSIONS_ROUTE)[0]).toMatchObject({
      params: { seasonId: 'third' },
    }),
  );
});

it('says when nobody played', async () => {
  await renderSeason(createArchivedSeason({ champions: [], standings: [] }));

  expect(await screen.findByText('No results')).toBeOnTheScreen();
});
