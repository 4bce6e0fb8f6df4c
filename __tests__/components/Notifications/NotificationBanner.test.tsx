import { act, screen } from '@testing-library/react-native';
import NotificationBanner from '../../../src/components/Notifications/NotificationBanner';
import type { PermissionStatus } from '../../../src/services/deviceServices';
import { createFakeServices } from '../../support/createFakeServices';
import { FakeServer } from '../../support/FakeServer';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

const TITLE = 'Notifications are off';

function renderBanner(permission: PermissionStatus) {
  const services = createFakeServices(new FakeServer());
  services.notifications.getPermission.mockResolvedValue(permission);
  return renderScreen(NotificationBanner, { services });
}

it('is absent while notifications are allowed', async () => {
  await renderBanner('granted');

  expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
});

it('disappears when the system prompt is accepted', async () => {
  await renderBanner('undetermined');

  await pressButton('Turn on notifications');

  expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
});

it('opens the system settings after a denial', async () => {
  const { services } = await renderBanner('denied');

  await pressButton('Turn on notifications');

  expect(services.notifications.openSettings).toHaveBeenCalled();
});

it('disappears when the user returns having allowed notifications', async () => {
  const { services } = await renderBanner('denied');
  await screen.findByText(TITLE);
  services.notifications.getPermission.mockResolvedValue('granted');

  await act(async () => services.lifecycle.emit(true));

  expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
});
