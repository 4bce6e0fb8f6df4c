import {
  act,
  fireEvent,
  fireEventAsync,
  screen,
} from '@testing-library/react-native';
import Crown from 'lucide-react-native/icons/crown';
import QRCode from 'react-native-qrcode-svg';
import LeagueHomeScreen from '../../../src/screens/Leagues/LeagueHomeScreen';
import {
  createLeague,
  createLeaguePlayer,
  createStanding,
  LEAGUE_ID,
} from '../../fixtures/leagues';
import { FakeServer } from '../../support/FakeServer';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

const LEAGUE_ROUTE = `GET /leagues/${LEAGUE_ID}`;
const STANDINGS_ROUTE = `${LEAGUE_ROUTE}/standings`;

async function renderHome({ league = createLeague(), standings = [] } = {}) {
  const server = new FakeServer()
    .reply(LEAGUE_ROUTE, league)
    .reply(STANDINGS_ROUTE, standings)
    .reply(`${LEAGUE_ROUTE}/messages/unread`, { count: 3 });
  const view = await renderScreen(LeagueHomeScreen, {
    server,
    params: { leagueId: LEAGUE_ID },
  });
  await screen.findByText('Day 37/100');
  return view;
}

it.each([
  ['Chat, 3 unread', 'Chat'],
  ['Sessions', 'Sessions'],
  ['Archive', 'LeagueArchive'],
  ['Members', 'LeagueMembers'],
  ['Settings', 'LeagueSettings'],
])('has a "%s" button that opens %s', async (label, name) => {
  const { navigations } = await renderHome();

  await pressButton(label);

  expect(navigations).toEqual([{ name, params: { leagueId: LEAGUE_ID } }]);
});

describe('a member who is removed', () => {
  const membershipEvent = { type: 'membership.updated', leagueId: LEAGUE_ID };

  async function removeViewer(server) {
    server.refuse(LEAGUE_ROUTE, 404, 'No league found');
    await act(async () => server.publish(membershipEvent));
    await screen.findByText('You’re not in this league');
  }

  it('no longer sees the league', async () => {
    const { server } = await renderHome();

    await removeViewer(server);

    expect(screen.queryByText('Thursday Game')).not.toBeOnTheScreen();
  });

  it('subscribes again after rejoining', async () => {
    const { server } = await renderHome();
    await removeViewer(server);
    server.reply(LEAGUE_ROUTE, createLeague());

    await act(async () => server.publish(membershipEvent));
    await screen.findByText('Day 37/100');

    const { receivedFrames } = server.sockets[0];
    expect(
      receivedFrames.filter(frame => frame.type === 'subscribe'),
    ).toHaveLength(2);
  });
});

describe('the standings', () => {
  it('say when there are no results', async () => {
    await renderHome({ standings: [] });

    expect(await screen.findByText('No results yet')).toBeOnTheScreen();
  });

  it('lead with the figure of the chosen sort', async () => {
    await renderHome({
      standings: [
        createStanding('Maya', { rank: 1, hours: 2 }),
        createStanding('Theo', { rank: 2, hours: 9.5 }),
      ],
    });

    fireEvent.press(await screen.findByRole('tab', { name: 'Hours' }));

    expect(screen.getAllByTestId('standing')[0]).toHaveTextContent(
      /Theo.*9\.5 h$/,
    );
  });

  it('reveal the players after the 25th on request', async () => {
    const standings = Array.from({ length: 26 }, (_, index) =>
      createStanding(`Player ${index + 1}`, { rank: index + 1 }),
    );
    await renderHome({ standings });
    expect(await screen.findAllByTestId('standing')).toHaveLength(25);

    fireEvent.press(screen.getByText('Show more players'));

    expect(screen.getByText('Player 26')).toBeOnTheScreen();
  });

  it('crown each player tied for the most money', async () => {
    await renderHome({
      standings: [
        createStanding('Maya', { rank: 1, net: 500 }),
        createStanding('Theo', { rank: 2, net: 500 }),
        createStanding('Ray', { rank: 3, net: -1000 }),
      ],
    });
    await screen.findByText('Ray');

    expect(screen.UNSAFE_getAllByType(Crown)).toHaveLength(2);
  });

  it('mark a guest', async () => {
    await renderHome({
      standings: [createStanding('Ray', { kind: 'guest', userId: null })],
    });

    expect(await screen.findByText('Guest')).toBeOnTheScreen();
  });

  it('open a player’s profile', async () => {
    const { navigations } = await renderHome({
      standings: [createStanding('Maya')],
    });

    await pressButton(/Maya/);

    expect(navigations).toEqual([
      { name: 'PlayerProfile', params: { userId: 'maya' } },
    ]);
  });

  it('update when the league does', async () => {
    const { server } = await renderHome();
    server.reply(STANDINGS_ROUTE, [createStanding('Maya', { net: 4500 })]);

    await act(async () =>
      server.publish({ type: 'league.updated', leagueId: LEAGUE_ID }),
    );

    expect(await screen.findByText('+$45')).toBeOnTheScreen();
  });
});

describe('the Fish of the Month', () => {
  const month = '2027-03';
  const players = [createLeaguePlayer('Dutch'), createLeaguePlayer('Theo')];

  it.each([
    [
      'each tied player',
      { month, players, net: -11_500 },
      /MarchDutch.*MarchTheo/,
    ],
    [
      'that nobody qualified',
      { month, players: [], net: null },
      /MarchNobody qualified/,
    ],
    ['when the first is named', null, /named on the 1st/],
  ])('shows %s', async (_description, fishOfTheMonth, expectedText) => {
    await renderHome({ league: createLeague({ fishOfTheMonth }) });

    expect(screen.getByTestId('fish-of-the-month')).toHaveTextContent(
      expectedText,
    );
  });
});

describe('the invite', () => {
  it('is copied with one tap', async () => {
    const { services } = await renderHome();

    await pressButton('Copy invite code K7QM4X');

    expect(services.clipboard.setText).toHaveBeenCalledWith('K7QM4X');
  });

  it('is shared as a link', async () => {
    const { services } = await renderHome();
    await fireEventAsync.press(await screen.findByText('Invite players'));

    await pressButton('Share link');

    expect(services.shareSheet.shareText).toHaveBeenCalledWith(
      expect.stringContaining(createLeague().inviteUrl),
    );
  });

  it('is shown as a QR code of the link', async () => {
    await renderHome();

    await fireEventAsync.press(await screen.findByText('Invite players'));

    const frame = await screen.findByLabelText('Invite QR code');
    expect(frame.findByType(QRCode).props.value).toBe(createLeague().inviteUrl);
  });
});
