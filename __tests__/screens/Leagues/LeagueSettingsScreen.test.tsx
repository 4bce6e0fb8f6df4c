import { screen, waitFor } from '@testing-library/react-native';
import LeagueSettingsScreen from '../../../src/screens/Leagues/LeagueSettingsScreen';
import {
  createLeague,
  createLeaguePlayer,
  LEAGUE_ID,
  VIEWER_PLAYER,
} from '../../fixtures/leagues';
import { FakeServer } from '../../support/FakeServer';
import { loseConnection } from '../../support/loseConnection';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

const LEAGUE_PATH = `/leagues/${LEAGUE_ID}`;
const PENDING_ROUTE = `GET ${LEAGUE_PATH}/pending-members`;

async function renderSettings(overrides = {}) {
  const server = new FakeServer()
    .reply(`GET ${LEAGUE_PATH}`, createLeague(overrides))
    .reply(PENDING_ROUTE, [
      { ...createLeaguePlayer('Jonah'), requestedAt: '2027-01-01T12:00:00Z' },
    ]);
  const view = await renderScreen(LeagueSettingsScreen, {
    server,
    params: { leagueId: LEAGUE_ID },
  });
  await screen.findByText('Thursday Game');
  return view;
}

describe('for the commissioner', () => {
  it.each([
    ['Approve Jonah', 'approve'],
    ['Decline Jonah', 'decline'],
  ])('clears a request with "%s"', async (label, answer) => {
    const { server } = await renderSettings();
    server.reply(`POST /memberships/jonah-membership/${answer}`, () => {
      server.reply(PENDING_ROUTE, []);
      return null;
    });

    await pressButton(label);

    expect(await screen.findByText('Nobody is waiting')).toBeOnTheScreen();
  });

  it('shows why an approval is refused', async () => {
    const { server } = await renderSettings();
    server.refuse(
      'POST /memberships/jonah-membership/approve',
      409,
      'No longer waiting.',
    );

    await pressButton('Approve Jonah');

    expect(await screen.findByText('No longer waiting.')).toBeOnTheScreen();
  });

  it('disables approving offline', async () => {
    const { server } = await renderSettings();
    await screen.findByText('Jonah');

    await loseConnection(server);

    expect(
      screen.getByRole('button', { name: 'Approve Jonah' }),
    ).toBeDisabled();
  });

  it('shows the new code after replacing it', async () => {
    const { server } = await renderSettings();
    server.reply(
      `POST ${LEAGUE_PATH}/invite-code`,
      createLeague({ inviteCode: 'NEW234' }),
    );
    await pressButton('Replace invite code');

    await pressButton('Replace code');

    expect(await screen.findByText('NEW234')).toBeOnTheScreen();
  });

  it.each([
    ['Edit league', 'EditLeague'],
    ['Hand over the league', 'HandOverLeague'],
    ['Import history', 'ImportHistory'],
  ])('has a "%s" button that opens %s', async (label, name) => {
    const { navigations } = await renderSettings();

    await pressButton(label);

    expect(navigations).toEqual([{ name, params: { leagueId: LEAGUE_ID } }]);
  });

  it('disables leaving until the role is handed over', async () => {
    await renderSettings();

    expect(screen.getByRole('button', { name: 'Leave league' })).toBeDisabled();
  });

  it('closes a league that has no other member', async () => {
    const { server } = await renderSettings({ memberCount: 1 });
    server.reply(`DELETE ${LEAGUE_PATH}`);
    await pressButton('Close league');

    await pressButton('Close for good');

    expect(server.getRequests(`DELETE ${LEAGUE_PATH}`)).toHaveLength(1);
  });
});

describe('for another member', () => {
  it('has none of the commissioner’s controls', async () => {
    await renderSettings({ isCommissioner: false });

    expect(
      screen.queryAllByRole('button', {
        name: /Edit|Approve|Replace|Hand over|Import/,
      }),
    ).toHaveLength(0);
  });

  it('returns to the Leagues tab after leaving', async () => {
    const { server, navigations } = await renderSettings({
      isCommissioner: false,
    });
    server.reply(`DELETE /memberships/${VIEWER_PLAYER.membershipId}`);
    await pressButton('Leave league');

    await pressButton('Leave');

    await waitFor(() =>
      expect(navigations).toEqual([
        { name: 'Home', params: { screen: 'Leagues' } },
      ]),
    );
  });
});
