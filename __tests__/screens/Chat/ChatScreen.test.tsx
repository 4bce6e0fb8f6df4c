import {
  act,
  fireEvent,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { FlatList } from 'react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import ChatScreen from '../../../src/screens/Chat/ChatScreen';
import { VIEWER_ID } from '../../fixtures/account';
import { createMessage } from '../../fixtures/chat';
import { FakeServer } from '../../support/FakeServer';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

const PATH = '/leagues/league/messages';
const viewer = { id: VIEWER_ID, displayName: 'RiverRat', verified: false };

function createChatServer(items = [createMessage()]) {
  return new FakeServer().reply(`GET ${PATH}`, { items, nextCursor: null });
}

function renderChat(server = createChatServer()) {
  return renderScreen(ChatScreen, { params: { leagueId: 'league' }, server });
}

async function renderLoadedChat(server = createChatServer()) {
  const result = await renderChat(server);
  await screen.findByText('Bringing tacos');
  return result;
}

async function sendText(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await pressButton('Send');
}

function performAction(actionName) {
  return fireEventAsync(
    screen.getByLabelText(/Bringing tacos/),
    'accessibilityAction',
    { nativeEvent: { actionName } },
  );
}

it('shows a skeleton while loading', async () => {
  await renderChat(new FakeServer().hold(`GET ${PATH}`));

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('invites the first message', async () => {
  await renderChat(createChatServer([]));

  expect(await screen.findByText('No table talk yet')).toBeOnTheScreen();
});

it('offers a retry when loading fails', async () => {
  await renderChat(new FakeServer().refuse(`GET ${PATH}`, 500, 'Try again.'));

  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
});

it('loads older messages at the top', async () => {
  const server = new FakeServer().reply(`GET ${PATH}`, ({ params }) =>
    params.cursor
      ? {
          items: [createMessage({ id: 'older', text: 'Last week' })],
          nextCursor: null,
        }
      : { items: [createMessage()], nextCursor: 'older' },
  );
  await renderLoadedChat(server);

  await fireEventAsync(screen.UNSAFE_getByType(FlatList), 'endReached');

  expect(await screen.findByText('Last week')).toBeOnTheScreen();
});

it('reports the newest message as read', async () => {
  const { server } = await renderLoadedChat();

  await waitFor(() =>
    expect(server.getRequests(`PUT ${PATH}/message/read`)).toHaveLength(1),
  );
});

it('leaves a message unread while the app is in the background', async () => {
  const { server, services } = await renderLoadedChat();
  await act(async () => services.lifecycle.emit(false));
  const message = createMessage({ id: 'live', sequence: 2, text: 'Parking' });

  await act(async () => server.publish({ type: 'message.created', message }));

  await screen.findByText('Parking');
  expect(server.getRequests(`PUT ${PATH}/live/read`)).toEqual([]);
});

it('closes the chat when the user loses access', async () => {
  const { server } = await renderLoadedChat();
  server.refuse(`GET ${PATH}`, 404, 'No league found');

  await act(async () =>
    server.sockets[0].deliverFrame({
      type: 'refused',
      channel: 'league:league',
    }),
  );

  expect(
    await screen.findByText('You’re not in this league'),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
});

it('reloads a chat that failed to load once a message is saved', async () => {
  const message = createMessage({ author: viewer, text: 'Deal me in' });
  const server = new FakeServer()
    .refuse(`GET ${PATH}`, 500, 'Try again.')
    .reply(`POST ${PATH}`, message);
  await renderChat(server);
  await screen.findByText('Couldn’t load the chat');
  server.reply(`GET ${PATH}`, { items: [message], nextCursor: null });

  await sendText('Deal me in');

  expect(await screen.findByLabelText(/You: Deal me in, \d/)).toBeOnTheScreen();
});

it('shows a message that arrives live', async () => {
  const { server } = await renderLoadedChat();
  const message = createMessage({
    id: 'live',
    sequence: 2,
    text: 'Parking now',
  });

  await act(async () => server.publish({ type: 'message.created', message }));

  expect(await screen.findByText('Parking now')).toBeOnTheScreen();
});

it('fetches what it missed after a reconnect', async () => {
  const { server, services } = await renderLoadedChat();
  server.reply(`GET ${PATH}`, {
    items: [createMessage({ text: 'Missed' })],
    nextCursor: null,
  });

  await act(async () => services.lifecycle.emit(true));

  expect(await screen.findByText('Missed')).toBeOnTheScreen();
});

it('shows a message sent without a connection as pending', async () => {
  const { server } = await renderLoadedChat();
  await act(async () => server.setReachable(false));

  await sendText('Deal me in');

  expect(
    await screen.findByLabelText('You: Deal me in, pending'),
  ).toBeOnTheScreen();
});

it('replaces a pending message with the saved one', async () => {
  await renderLoadedChat(
    createChatServer().reply(`POST ${PATH}`, ({ body }) =>
      createMessage({ ...body, sequence: 2, author: viewer }),
    ),
  );

  await sendText('Deal me in');

  expect(await screen.findByLabelText(/You: Deal me in, \d/)).toBeOnTheScreen();
  expect(screen.queryByText('pending')).not.toBeOnTheScreen();
});

it('keeps a refused message with the server’s reason', async () => {
  await renderLoadedChat(
    createChatServer().refuse(`POST ${PATH}`, 404, 'No league found'),
  );

  await sendText('Deal me in');

  expect(
    await screen.findByLabelText('You: Deal me in, Not saved'),
  ).toBeOnTheScreen();
  expect(screen.getByText('No league found')).toBeOnTheScreen();
});

it('removes a refused message that is dismissed', async () => {
  await renderLoadedChat(
    createChatServer().refuse(`POST ${PATH}`, 404, 'No league found'),
  );
  await sendText('Deal me in');

  await pressButton('Dismiss');

  expect(screen.queryByText(/Deal me in/)).not.toBeOnTheScreen();
});

it('keeps a refused message visible to a removed member', async () => {
  const server = createChatServer().refuse(
    `POST ${PATH}`,
    404,
    'No league found',
  );
  await renderLoadedChat(server);
  await sendText('Deal me in');
  server.refuse(`GET ${PATH}`, 404, 'No league found');

  await act(async () =>
    server.sockets[0].deliverFrame({
      type: 'refused',
      channel: 'league:league',
    }),
  );

  expect(await screen.findByText('“Deal me in”')).toBeOnTheScreen();
});

it.each([' ', 'a'.repeat(1001)])(
  'disables Send for invalid text %#',
  async text => {
    await renderLoadedChat();

    fireEvent.changeText(screen.getByLabelText('Message'), text);

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  },
);

it('likes a message on a double tap, with a haptic', async () => {
  const { services } = await renderLoadedChat(
    createChatServer().hold(`PUT ${PATH}/message/like`),
  );

  await act(async () =>
    fireGestureHandler(getByGestureTestId('double-tap-message')),
  );

  expect(await screen.findByRole('button', { name: '1 like' })).toBeSelected();
  expect(services.haptics.trigger).toHaveBeenCalledTimes(1);
});

it('sends "not liked" for a message that the user already likes', async () => {
  const { server } = await renderLoadedChat(
    createChatServer([createMessage({ likedByUserIds: [VIEWER_ID] })]),
  );

  await performAction('like');

  expect(server.getRequests(`PUT ${PATH}/message/like`)).toMatchObject([
    { body: { isLiked: false } },
  ]);
});

it('deletes the user’s own message after a confirmation', async () => {
  await renderLoadedChat(
    createChatServer([createMessage({ author: viewer })]).reply(
      `DELETE ${PATH}/message`,
    ),
  );

  await performAction('options');
  await pressButton('Delete message');
  await pressButton('Delete');

  expect(await screen.findByText('No table talk yet')).toBeOnTheScreen();
});

it('offers a report, not a deletion, for another member’s message', async () => {
  await renderLoadedChat();

  await performAction('options');

  expect(await screen.findByText('Report message')).toBeOnTheScreen();
  expect(screen.queryByText('Delete message')).not.toBeOnTheScreen();
});

it('copies a message’s text', async () => {
  const { services } = await renderLoadedChat();

  await performAction('options');
  await pressButton('Copy text');

  expect(services.clipboard.setText).toHaveBeenCalledWith('Bringing tacos');
});
