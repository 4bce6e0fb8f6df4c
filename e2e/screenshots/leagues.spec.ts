import type { Page } from '@playwright/test';
import type {
  League,
  LeaguePlayer,
  LeagueSummary,
} from '../../src/store/api/generated/leagues';
import type {
  ArchivedSeason,
  ArchivedSeasonPage,
} from '../../src/store/api/generated/seasons';
import type { Standing } from '../../src/store/api/generated/standings';
import { createLeague, findLeague } from '../support/leagues';
import type { Endpoint } from '../support/PhoneNetwork';
import { test } from '../support/screenshotFixtures';

const LONG_LEAGUE_NAME = 'Wednesday Night Championship of the West';
const LONG_PLAYER_NAME = 'Maximilian Wolfeboro';
const LARGE_NET = 123_456_700;

function scrollToFish(page: Page): Promise<void> {
  return page
    .getByTestId('fish-of-the-month')
    .evaluate(card => card.scrollIntoView());
}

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
  await submitButton.click();
  await captureScreen('create-invalid');

  await page.getByLabel('League name').fill('Kitchen Table');
  await page.getByLabel('Buy-in').fill('20');
  await page.getByRole('button', { name: 'Currency' }).click();
  await captureScreen('create-currency');

  await page.getByRole('radio', { name: 'Euro' }).click();
  await phone.network.failResponse('POST /leagues');
  await submitButton.click();
  await captureScreen('create-refused');

  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen('create-discard');
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await phone.setAirplaneMode(true);
  await captureScreen('create-offline');
  await phone.setAirplaneMode(false);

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
  await scrollToFish(page);
  await captureScreen('home-dinners');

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
        displayName: LONG_PLAYER_NAME,
        rank: index + 1,
        net: index < standings.length ? LARGE_NET : -LARGE_NET,
      })),
  );
  await phone.launchApp({ player, link: `leagues/${id}` });
  await page.getByRole('tab', { name: 'Money' }).waitFor();
  await captureScreen('home-extreme');

  await phone.setAirplaneMode(true);
  await scrollToFish(page);
  await captureScreen('home-offline-no-fish');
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

test('archive', async ({
  phone,
  page,
  player,
  captureScreen,
  captureLargeText,
}) => {
  const league = await findLeague(player);
  await phone.launchApp({ player, link: `leagues/${league.id}/archive` });
  await page.getByRole('tab', { name: 'All-time' }).click();
  await captureScreen('archive-all-time');
  await page.getByRole('tab', { name: 'Fish' }).click();
  await captureScreen('archive-fish');
  await page.getByRole('tab', { name: 'Seasons' }).click();
  await captureScreen('archive');
  await captureLargeText('archive');
  await page.getByRole('button', { name: 'Season 3' }).click();
  await captureScreen('archive-season');
  await captureLargeText('archive-season');
});

test('a provisional season with tied leaders', async ({
  phone,
  page,
  player,
  captureScreen,
}) => {
  const league = await findLeague(player);
  await phone.network.editResponse<ArchivedSeason>(
    'GET /leagues/:id/seasons/:seasonId',
    season => ({
      ...season,
      isProvisional: true,
      champions: season.standings.slice(0, 2),
    }),
  );
  await phone.launchApp({ player, link: `leagues/${league.id}/archive` });
  await page.getByRole('button', { name: 'Season 3' }).click();
  await captureScreen('archive-season-provisional');
});

test('archive with extreme values', async ({
  phone,
  page,
  player,
  captureScreen,
}) => {
  const league = await findLeague(player);
  await phone.network.editResponse<ArchivedSeasonPage>(
    'GET /leagues/:id/seasons',
    ({ items: [latest, previous] }) => {
      const champion = {
        ...latest.champions[0],
        displayName: LONG_PLAYER_NAME,
        net: LARGE_NET,
      };
      return {
        items: [
          { ...latest, isProvisional: true, champions: [champion] },
          { ...previous, champions: [] },
        ],
        nextCursor: null,
      };
    },
  );
  await phone.network.editResponse<ArchivedSeason>(
    'GET /leagues/:id/seasons/:seasonId',
    season => ({ ...season, champions: [], standings: [] }),
  );
  await phone.launchApp({ player, link: `leagues/${league.id}/archive` });
  await page.getByText('Provisional').waitFor();
  await captureScreen('archive-extreme');

  await page.getByRole('button', { name: 'Season 2' }).click();
  await captureScreen('archive-season-empty');
});

test('settings with extreme values', async ({
  phone,
  page,
  player,
  captureScreen,
}) => {
  const { id } = await findLeague(player);
  await phone.network.editResponse<League>('GET /leagues/:id', league => ({
    ...league,
    name: LONG_LEAGUE_NAME,
    buyIn: 1_000_000,
  }));
  for (const listName of ['members', 'pending-members']) {
    await phone.network.editResponse<LeaguePlayer[]>(
      `GET /leagues/:id/${listName}`,
      members =>
        members.map(member => ({ ...member, displayName: LONG_PLAYER_NAME })),
    );
  }
  await phone.launchApp({ player, link: `leagues/${id}/settings` });
  await page.getByRole('button', { name: 'Approve' }).waitFor();
  await captureScreen('settings-extreme');

  await page.getByRole('button', { name: 'Members' }).click();
  await page.getByText('Commissioner').waitFor();
  await phone.setAirplaneMode(true);
  await captureScreen('members-extreme-offline');
});

test('settings of a commissioner', async ({
  phone,
  page,
  player,
  captureScreen,
  captureLargeText,
}) => {
  const league = await findLeague(player);
  const pressButton = (name: string) =>
    page.getByRole('button', { name }).click();
  await phone.launchApp({ player, link: `leagues/${league.id}/settings` });
  await page.getByRole('button', { name: 'Approve Jonah' }).waitFor();
  await captureScreen('settings');
  await captureLargeText('settings');

  await pressButton('Replace invite code');
  await captureScreen('settings-replace-code');
  await pressButton('Cancel');

  await pressButton('Edit league');
  await captureScreen('edit');
  await pressButton('Back');

  await pressButton('Members');
  await captureScreen('members');
  await captureLargeText('members');
  await pressButton('Remove BigSlick');
  await captureScreen('members-remove');
  await pressButton('Cancel');
  await pressButton('Back');

  await pressButton('Hand over the league');
  await captureScreen('hand-over');
  await captureLargeText('hand-over');
  await pressButton('Choose Maya');
  await captureScreen('hand-over-confirm');
});

test('settings of a member', async ({ phone, page, player, captureScreen }) => {
  const league = await findLeague(player, 'Sunday Sharks');
  await phone.launchApp({ player, link: `leagues/${league.id}/settings` });
  const leaveButton = page.getByRole('button', { name: 'Leave league' });
  await leaveButton.waitFor();
  await captureScreen('settings-member');

  await leaveButton.click();
  await captureScreen('settings-leave');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await phone.setAirplaneMode(true);
  await captureScreen('settings-offline');
});

interface QueryScreen {
  name: string;
  endpoint: Endpoint;
  link: string;
  /** Opens a screen that has no link of its own. */
  buttonName?: string;
}

const QUERY_SCREENS: QueryScreen[] = [
  { name: 'list', endpoint: 'GET /leagues', link: 'leagues' },
  { name: 'home', endpoint: 'GET /leagues/:id', link: 'leagues/:id' },
  {
    name: 'settings',
    endpoint: 'GET /leagues/:id',
    link: 'leagues/:id/settings',
  },
  {
    name: 'archive',
    endpoint: 'GET /leagues/:id/seasons',
    link: 'leagues/:id/archive',
  },
  { name: 'find', endpoint: 'GET /public-leagues', link: 'find-a-table' },
  {
    name: 'members',
    endpoint: 'GET /leagues/:id/members',
    link: 'leagues/:id/settings',
    buttonName: 'Members',
  },
  {
    name: 'hand-over',
    endpoint: 'GET /leagues/:id/members',
    link: 'leagues/:id/settings',
    buttonName: 'Hand over the league',
  },
  {
    name: 'archive-season',
    endpoint: 'GET /leagues/:id/seasons/:seasonId',
    link: 'leagues/:id/archive',
    buttonName: 'Season 3',
  },
];

for (const { name, endpoint, link, buttonName } of QUERY_SCREENS) {
  test(`${name} loading and error`, async ({
    phone,
    page,
    player,
    captureScreen,
  }) => {
    const screenLink = link.replace(':id', (await findLeague(player)).id);
    const openScreen = async (): Promise<void> => {
      if (buttonName) {
        await page.getByRole('button', { name: buttonName }).click();
      }
    };
    await phone.network.holdResponse(endpoint);
    await phone.launchApp({ player, link: screenLink });
    await openScreen();
    await page.getByLabel('Loading').filter({ visible: true }).waitFor();
    await captureScreen(`${name}-loading`);

    await phone.network.failResponse(endpoint);
    await phone.restartApp(screenLink);
    await openScreen();
    await page.getByRole('button', { name: 'Retry' }).waitFor();
    await captureScreen(`${name}-error`);
  });
}
