import { act, screen, waitFor } from '@testing-library/react-native';
import NotificationsScreen from '../../../src/screens/Notifications/NotificationsScreen';
import type { InboxNotification } from '../../../src/store/api/generated/notifications';
import {
  createInboxNotification,
  createSinglePage,
} from '../../fixtures/community';
import { FakeServer } from '../../support/FakeServer';
import { loseConnection } from '../../support/loseConnection';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

function replyWithInbox(
  server: FakeServer,
  ...notifications: InboxNotification[]
) {
  return server
    .reply('GET /notifications', createSinglePage(...notifications))
    .reply('GET /notifications/summary', {
      unreadCount: notifications.filter(({ isRead }) => !isRead).length,
    });
}

function renderInbox(...notifications: InboxNotification[]) {
  return renderScreen(NotificationsScreen, {
    server: replyWithInbox(new FakeServer(), ...notifications),
  });
}

it('shows a skeleton while loading', async () => {
  await renderScreen(NotificationsScreen, {
    server: new FakeServer().hold('GET /notifications'),
  });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('says what failed to load', async () => {
  await renderScreen(NotificationsScreen, {
    server: new FakeServer().refuse('GET /notifications', 500, 'Try again.'),
  });

  expect(
    await screen.findByText('Couldn’t load notifications'),
  ).toBeOnTheScreen();
});

it('shows the offline banner without a connection', async () => {
  await renderScreen(NotificationsScreen, {
    server: new FakeServer().setReachable(false),
  });

  expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
});

it('suggests finding friends when empty', async () => {
  const { navigations } = await renderInbox();

  await pressButton('Add friends');

  expect(navigations).toMatchObject([{ name: 'Friends' }]);
});

it('opens the link of a pressed notification', async () => {
  const { openLink } = await renderInbox(
    createInboxNotification({ link: 'homefelt://friends' }),
  );

  await pressButton(/Friend request/);

  expect(openLink).toHaveBeenCalledWith('homefelt://friends');
});

it.each([
  [false, 1],
  [true, 0],
])(
  'with isRead %s, a press sends %i read requests',
  async (isRead, expectedCount) => {
    const { server } = await renderInbox(
      createInboxNotification({ id: 'first', isRead }),
    );

    await pressButton(/Friend request/);

    expect(server.getRequests('POST /notifications/first/read')).toHaveLength(
      expectedCount,
    );
  },
);

it('marks everything as read', async () => {
  const { server } = await renderInbox(
    createInboxNotification({ isRead: false }),
  );
  await screen.findByText('1 unread');
  replyWithInbox(server, createInboxNotification({ isRead: true })).reply(
    'POST /notifications/read',
  );

  await pressButton('Mark all as read');

  await waitFor(() =>
    expect(screen.queryByLabelText(/^Unread/)).not.toBeOnTheScreen(),
  );
});

it('disables marking everything as read while offline', async () => {
  const { server } = await renderInbox(
    createInboxNotification({ isRead: false }),
  );
  await screen.findByText('1 unread');

  await loseConnection(server);

  expect(
    screen.getByRole('button', { name: 'Mark all as read' }),
  ).toBeDisabled();
});

it('lists a notification that arrives while it is open', async () => {
  const { server } = await renderInbox();
  await screen.findByText('Nothing yet');
  const notification = createInboxNotification({ title: 'Game on' });
  replyWithInbox(server, notification);

  await act(async () =>
    server.publish({ type: 'notification.created', notification }),
  );

  expect(await screen.findByText('Game on')).toBeOnTheScreen();
});
