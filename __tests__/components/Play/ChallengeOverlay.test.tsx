import { act, screen, waitFor } from '@testing-library/react-native';
import ChallengeButton from '../../../src/components/Play/ChallengeButton';
import ChallengeOverlay from '../../../src/components/Play/ChallengeOverlay';
import MirrorMatchButton from '../../../src/components/Play/MirrorMatchButton';
import { createChallenge, MAYA, VIEWER } from '../../fixtures/play';
import { FakeServer } from '../../support/FakeServer';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

const INCOMING_CHALLENGE = createChallenge({
  challenger: MAYA,
  opponent: VIEWER,
});
const ACCEPTED_CHALLENGE = {
  ...INCOMING_CHALLENGE,
  status: 'accepted',
  matchId: 'match',
};
const MATCH_NAVIGATION = { name: 'LiveMatch', params: { matchId: 'match' } };

function createServer(challenges = [INCOMING_CHALLENGE]) {
  return new FakeServer()
    .reply('GET /challenges', challenges)
    .reply('GET /matches/current', { matchId: null });
}

async function publishChallenge(server: FakeServer, challenge: object) {
  await act(async () =>
    server.publish({ type: 'challenge.updated', challenge }),
  );
}

it('shows a challenge as it arrives', async () => {
  const { server } = await renderScreen(ChallengeOverlay, {
    server: createServer([]),
  });

  await publishChallenge(server, INCOMING_CHALLENGE);

  expect(await screen.findByText('Maya challenges you')).toBeOnTheScreen();
});

it('skips a challenge that the viewer sent', async () => {
  const server = createServer([
    createChallenge({ id: 'sent' }),
    INCOMING_CHALLENGE,
  ]);

  await renderScreen(ChallengeOverlay, { server });

  expect(await screen.findByText('Maya challenges you')).toBeOnTheScreen();
});

it('opens the match once when both the response and the event report it', async () => {
  const server = createServer().reply(
    'POST /challenges/challenge/accept',
    ACCEPTED_CHALLENGE,
  );
  const { navigations } = await renderScreen(ChallengeOverlay, { server });

  await pressButton('Accept');
  await publishChallenge(server, ACCEPTED_CHALLENGE);

  await waitFor(() => expect(navigations).toEqual([MATCH_NAVIGATION]));
});

it('shows why a challenge could not be accepted', async () => {
  const server = createServer().refuse(
    'POST /challenges/challenge/accept',
    409,
    'That challenge is no longer open.',
  );
  await renderScreen(ChallengeOverlay, { server });
  await screen.findByText('Maya challenges you');
  server.reply('GET /challenges', []);

  await pressButton('Accept');

  expect(
    await screen.findByText('That challenge is no longer open.'),
  ).toBeOnTheScreen();
});

it('says that accepting needs a connection', async () => {
  const { server } = await renderScreen(ChallengeOverlay, {
    server: createServer(),
  });
  await screen.findByText('Maya challenges you');

  await act(async () => server.setReachable(false));

  expect(
    await screen.findByText('Accepting needs a connection.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
});

it('sends a decline', async () => {
  const { server } = await renderScreen(ChallengeOverlay, {
    server: createServer(),
  });

  await pressButton('Decline');

  expect(server.getRequests('POST /challenges/challenge/decline')).toHaveLength(
    1,
  );
});

it.each(['cancelled', 'expired'])(
  'closes when the challenge is %s',
  async status => {
    const { server } = await renderScreen(ChallengeOverlay, {
      server: createServer(),
    });
    await screen.findByText('Maya challenges you');

    await publishChallenge(server, { ...INCOMING_CHALLENGE, status });

    await waitFor(() =>
      expect(screen.queryByText('Maya challenges you')).not.toBeOnTheScreen(),
    );
  },
);

it('resumes a live match after a restart', async () => {
  const server = createServer([]).reply('GET /matches/current', {
    matchId: 'match',
  });

  const { navigations } = await renderScreen(ChallengeOverlay, { server });

  await waitFor(() => expect(navigations).toEqual([MATCH_NAVIGATION]));
});

it.each([
  ['Challenge', 'POST /challenges'],
  ['Play mirror', 'POST /mirror-matches'],
])('opens the unfinished match that blocks "%s"', async (label, route) => {
  const { server, navigations } = await renderScreen(
    () => (
      <>
        <ChallengeButton opponentId="maya" label="Challenge" />
        <MirrorMatchButton ownerId="maya" label="Play mirror" />
        <ChallengeOverlay />
      </>
    ),
    { server: createServer([]) },
  );
  await waitFor(() =>
    expect(server.getRequests('GET /matches/current')).not.toEqual([]),
  );
  server
    .reply('GET /matches/current', { matchId: 'match' })
    .refuse(route, 409, 'Finish your current match first.');

  await pressButton(label);

  await waitFor(() => expect(navigations).toEqual([MATCH_NAVIGATION]));
});
