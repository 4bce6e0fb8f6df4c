import type {
  League,
  LeagueSummary,
} from '../../src/store/api/generated/leagues';
import type { Standing } from '../../src/store/api/generated/standings';
import { createLeague, findLeague } from '../support/leagues';
import { test } from '../support/screenshotFixtures';
import { LARGE_NET, LONG_LEAGUE_NAME, LONG_PLAYER_NAME } from './extremeValues';

test('leagues tab', async ({
  phone,
  page,
  player,
  captureScreen,
  captureLargeText,
}) => {
  await phone.launchApp({ player });
  await page.getByText('Thursday Game').waitFor();
  await captureScreen('list');
  await captureLargeText('list');

  await phone.setAirplaneMode(true);
  await page.getByText('You’re offline').waitFor();
  await captureScreen('list-offline');
});

test('leagues tab with extreme values', async ({
  phone,
  page,
  player,
  captureScreen,
}) => {
  await phone.network.editResponse<LeagueSummary[]>('GET /leagues', leagues =>
    leagues.map((league, index) => ({
      ...league,
      name: LONG_LEAGUE_NAME,
      buyIn: 1_000_000,
      viewerStanding:
        index === 0
          ? {
              rank: 12,
              playerCount: 12,
              net: -LARGE_NET,
              netTrend: [0, -LARGE_NET],
            }
          : null,
    })),
  );
  await phone.launchApp({ player });
  await page.getByText('12th of 12').waitFor();
  await captureScreen('list-extreme');
});

test('creating a league', async ({
  server,
  phone,
  page,
  captureScreen,
  captureLargeText,
}) => {
  await phone.launchApp({ player: await server.createPlayer() });
  await page.getByText('No leagues yet').waitFor();
  await captureScreen('list-empty');
  await captureLargeText('list-empty');

  await page.getByRole('button', { name: 'Create a league' }).click();
  await captureScreen('create');
  await captureLargeText('create');

  const submitButton = page.getByRole('button', { name: 'Create league' });
  await page.getByLabel('Buy-in').fill('0');
  await submitButton.click();
  await captureScreen('create-invalid');

  await page.getByLabel('League name').fill('Kitchen Table');
  await page.getByLabel('Buy-in').fill('20');
  await page.getByRole('button', { name: 'Currency' }).click();
  await captureScreen('create-currency');
  await captureLargeText('create-currency');
  await page.getByLabel('Search currencies').fill('chips');
  await captureScreen('create-currency-empty');
  await page.getByRole('button', { name: 'Clear' }).click();

  await page.getByRole('radio', { name: 'Euro' }).click();
  await phone.setAirplaneMode(true);
  await captureScreen('create-offline');
  await phone.setAirplaneMode(false);

  await phone.network.failResponse('POST /leagues');
  await submitButton.click();
  await captureScreen('create-refused');

  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen('create-discard');
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await phone.network.holdResponse('POST /leagues');
  await submitButton.click();
  await page.getByLabel('Working').waitFor();
  await captureScreen('create-submitting');
});

test('league home', async ({
  phone,
  page,
  player,
  captureScreen,
  captureLargeText,
}) => {
  const league = await findLeague(player);
  await phone.launchApp({ player, link: `leagues/${league.id}` });
  await page.getByRole('tab', { name: 'Money' }).waitFor();
  await captureScreen('home');
  await captureLargeText('home');

  await page.getByRole('tab', { name: 'Dinners' }).click();
  await captureScreen('home-dinners');

  const fishCard = page.getByTestId('fish-of-the-month');
  await captureScreen('home-fish', fishCard);
  await captureLargeText('home-fish', fishCard);

  await page.getByRole('button', { name: 'Invite players' }).click();
  await captureScreen('home-invite');
  await captureLargeText('home-invite');
});

test('league home with extreme values', async ({
  phone,
  page,
  player,
  captureScreen,
}) => {
  const { id } = await findLeague(player, 'Office Game');
  await phone.network.editResponse<League>('GET /leagues/:id', league => ({
    ...league,
    name: LONG_LEAGUE_NAME,
    season: { ...league.season, dayNumber: 100 },
    fishOfTheMonth: { month: '2026-09', players: [], net: null },
  }));
  await phone.network.editResponse<Standing[]>(
    'GET /leagues/:id/standings',
    standings =>
      [...standings, ...standings].map((standing, index) => ({
        ...standing,
        membershipId: String(index),
        userId: index < standings.length ? standing.userId : String(index),
        displayName: LONG_PLAYER_NAME,
        rank: index + 1,
        net: index < standings.length ? LARGE_NET : -LARGE_NET,
      })),
  );
  await phone.launchApp({ player, link: `leagues/${id}` });
  await page.getByRole('tab', { name: 'Money' }).waitFor();
  await captureScreen('home-extreme');

  await phone.setAirplaneMode(true);
  await captureScreen(
    'home-offline-no-fish',
    page.getByTestId('fish-of-the-month'),
  );
});

test('a new league', async ({ server, phone, page, captureScreen }) => {
  const player = await server.createPlayer();
  const league = await createLeague(player, { name: 'Kitchen Table' });
  await phone.launchApp({ player, link: `leagues/${league.id}` });
  await page.getByText('No results yet').waitFor();
  await captureScreen('home-empty');

  await page.getByRole('button', { name: 'Archive' }).click();
  await captureScreen('archive-empty');
  await page.getByRole('tab', { name: 'All-time' }).click();
  await captureScreen('archive-all-time-empty');
  await page.getByRole('tab', { name: 'Fish' }).click();
  await captureScreen('archive-fish-empty');

  await phone.openLink(`leagues/${league.id}/settings`);
  await page.getByText('Nobody is waiting').waitFor();
  await captureScreen('settings-empty');
  await page.getByRole('button', { name: 'Close league' }).click();
  await captureScreen('settings-close');
});

test('a league of other players', async ({
  server,
  phone,
  page,
  player,
  captureScreen,
}) => {
  const league = await findLeague(player);
  await phone.launchApp({
    player: await server.createPlayer(),
    link: `leagues/${league.id}`,
  });
  await page.getByText('You’re not in this league').waitFor();
  await captureScreen('home-not-a-member');
});
