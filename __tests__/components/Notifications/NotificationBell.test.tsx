import { screen } from '@testing-library/react-native';
import NotificationBell from '../../../src/components/Notifications/NotificationBell';
import { FakeServer } from '../../support/FakeServer';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

it('shows the number of unread notifications', async () => {
  const server = new FakeServer().reply('GET /notifications/summary', {
    unreadCount: 3,
  });

  await renderScreen(NotificationBell, { server });

  expect(
    await screen.findByRole('button', { name: 'Notifications, 3 new' }),
  ).toBeOnTheScreen();
});

it('opens the list', async () => {
  const { navigations } = await renderScreen(NotificationBell);

  await pressButton('Notifications');

  expect(navigations).toMatchObject([{ name: 'Notifications' }]);
});
