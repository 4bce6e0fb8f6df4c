import { act, fireEvent, screen } from '@testing-library/react-native';
import PostToFeedRow from '../../../src/components/Feed/PostToFeedRow';
import { FakeServer } from '../../support/FakeServer';
import { renderScreen } from '../../support/renderScreen';

const STATE_ROUTE = 'GET /feed/recaps/session';
const SAVE_ROUTE = 'PUT /feed/recaps/session';

function RowScreen() {
  return <PostToFeedRow sessionId="session" />;
}

async function pressSwitch() {
  const toggle = await screen.findByRole('switch', { disabled: false });
  await act(async () => void fireEvent.press(toggle));
}

it.each([true, false])(
  'moves to isPosted %s before the server answers',
  async isPosted => {
    const server = new FakeServer()
      .reply(STATE_ROUTE, { isPosted: !isPosted })
      .hold(SAVE_ROUTE);
    await renderScreen(RowScreen, { server });

    await pressSwitch();

    expect(
      await screen.findByRole('switch', { checked: isPosted }),
    ).toBeOnTheScreen();
    expect(server.getRequests(SAVE_ROUTE)).toMatchObject([
      { body: { isPosted } },
    ]);
  },
);

it('moves back and says why when the server refuses', async () => {
  const server = new FakeServer()
    .reply(STATE_ROUTE, { isPosted: false })
    .refuse(SAVE_ROUTE, 500, 'Try again later.');
  await renderScreen(RowScreen, { server });

  await pressSwitch();

  expect(await screen.findByText('Try again later.')).toBeOnTheScreen();
  expect(
    await screen.findByRole('switch', { disabled: false }),
  ).not.toBeChecked();
});

it('offers a retry when its state fails to load', async () => {
  await renderScreen(RowScreen, {
    server: new FakeServer().refuse(STATE_ROUTE, 500, 'Failed.'),
  });

  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
});

it('is disabled offline, and says so', async () => {
  await renderScreen(RowScreen, {
    server: new FakeServer().setReachable(false),
  });

  expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
  expect(screen.getByRole('switch')).toBeDisabled();
});
