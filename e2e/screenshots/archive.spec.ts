import type {
  ArchivedSeason,
  ArchivedSeasonPage,
} from '../../src/store/api/generated/seasons';
import { findLeague } from '../support/leagues';
import { test } from '../support/screenshotFixtures';
import { LARGE_NET, LONG_PLAYER_NAME } from './extremeValues';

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
  await captureLargeText('archive-fish');
  await page.getByRole('tab', { name: 'Seasons' }).click();
  await captureScreen('archive');
  await captureLargeText('archive');
  await page.getByRole('button', { name: 'Season 3' }).click();
  await captureScreen('archive-season');
  await captureLargeText('archive-season');
  await page.getByRole('button', { name: 'Back' }).click();
  await phone.setAirplaneMode(true);
  await captureScreen('archive-offline');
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
    season => {
      const [first, second, ...others] = season.standings;
      const champions = [first, { ...second, net: first.net }];
      return {
        ...season,
        isProvisional: true,
        champions,
        standings: [...champions, ...others],
      };
    },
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
