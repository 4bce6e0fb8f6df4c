import type {
  League,
  LeaguePlayer,
} from '../../src/store/api/generated/leagues';
import { findLeague } from '../support/leagues';
import { test } from '../support/screenshotFixtures';
import { LONG_LEAGUE_NAME, LONG_PLAYER_NAME } from './extremeValues';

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
  await phone.setAirplaneMode(true);
  await captureScreen('settings-commissioner-offline');
  await phone.setAirplaneMode(false);
  await captureScreen(
    'settings-bottom',
    page.getByRole('button', { name: 'Leave league' }),
  );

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
  await captureLargeText('members-remove');
  await phone.network.failResponse('DELETE /memberships/:id');
  await pressButton('Remove from league');
  await captureScreen('members-remove-refused');
  await pressButton('Cancel');
  await pressButton('Back');

  await pressButton('Hand over the league');
  await captureScreen('hand-over');
  await captureLargeText('hand-over');
  await phone.setAirplaneMode(true);
  await captureScreen('hand-over-offline');
  await phone.setAirplaneMode(false);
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
