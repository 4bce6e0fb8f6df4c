import { act, screen } from '@testing-library/react-native';
import SentChallengeScreen from '../../../src/screens/Play/SentChallengeScreen';
import { createChallenge } from '../../fixtures/play';
import { FakeServer } from '../../support/FakeServer';
import { loseConnection } from '../../support/loseConnection';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

const CHALLENGE_ROUTE = 'GET /challenges/challenge';
const CANCEL_ROUTE = 'POST /challenges/challenge/cancel';
const params = { challengeId: 'challenge' };

async function renderPendingChallenge() {
  const server = new FakeServer()
    .reply(CHALLENGE_ROUTE, createChallenge())
    .reply(CANCEL_ROUTE, createChallenge({ status: 'cancelled' }));
  const rendered = await renderScreen(SentChallengeScreen, { params, server });
  await screen.findByText('Waiting for Maya');
  return rendered;
}

it('counts down to the expiry', async () => {
  await renderPendingChallenge();

  expect(
    screen.getByRole('timer', { name: /^Expires in \d+ seconds$/ }),
  ).toBeOnTheScreen();
});

it.each([
  ['declined', 'Maya declined'],
  ['expired', 'Challenge expired'],
] as const)(
  'shows that the challenge was %s',
  async (status, expectedTitle) => {
    const { server } = await renderPendingChallenge();

    await act(async () =>
      server.publish({
        type: 'challenge.updated',
        challenge: createChallenge({ status }),
      }),
    );

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  },
);

it('keeps the phone awake while it waits', async () => {
  const { services } = await renderPendingChallenge();

  expect(services.display.keepAwake).toHaveBeenCalledTimes(1);
});

it('cancels the challenge', async () => {
  await renderPendingChallenge();

  await pressButton('Cancel challenge');

  expect(await screen.findByText('Challenge canceled')).toBeOnTheScreen();
});

it('says that cancelling needs a connection', async () => {
  const { server } = await renderPendingChallenge();

  await loseConnection(server);

  expect(screen.getByText('Canceling needs a connection.')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Cancel challenge' }),
  ).toBeDisabled();
});

it('cancels a pending challenge when the viewer goes back', async () => {
  const { server } = await renderPendingChallenge();

  await pressButton('Back');

  expect(server.getRequests(CANCEL_ROUTE)).toHaveLength(1);
});

it.each([
  ['Challenge again', 'POST /challenges'],
  ['Play their mirror', 'POST /mirror-matches'],
])('offers "%s" after a decline', async (label, route) => {
  const server = new FakeServer()
    .reply(CHALLENGE_ROUTE, createChallenge({ status: 'declined' }))
    .hold(route);
  await renderScreen(SentChallengeScreen, { params, server });

  await pressButton(label);

  expect(server.getRequests(route)).toHaveLength(1);
});

it('says that the challenge failed to load', async () => {
  const server = new FakeServer().refuse(CHALLENGE_ROUTE, 500, 'Try again.');

  await renderScreen(SentChallengeScreen, { params, server });

  expect(
    await screen.findByText('Couldn’t load the challenge'),
  ).toBeOnTheScreen();
});
