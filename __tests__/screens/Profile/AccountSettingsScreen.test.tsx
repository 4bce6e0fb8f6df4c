import { act, screen } from '@testing-library/react-native';
import { enqueueWrite } from '../../../src/offline/enqueueWrite';
import AccountSettingsScreen from '../../../src/screens/Profile/AccountSettingsScreen';
import type { PermissionStatus } from '../../../src/services/deviceServices';
import { createAccount } from '../../fixtures/account';
import { createFakeServices } from '../../support/createFakeServices';
import { FakeServer } from '../../support/FakeServer';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

it.each([
  ['Name and city', 'ProfileEditor'],
  ['Verification', 'Verification'],
  ['Admin', 'Admin'],
  ['Who sees your money', 'StatVisibility'],
  ['Blocked players', 'BlockedPlayers'],
  ['What Homefelt keeps', 'StoredData'],
  ['Delete account', 'DeleteAccount'],
])('opens "%s" as the %s screen', async (rowTitle, expectedRouteName) => {
  const { navigations } = await renderScreen(AccountSettingsScreen, {
    account: createAccount({ isAdmin: true }),
  });

  await pressButton(rowTitle);

  expect(navigations).toEqual([{ name: expectedRouteName }]);
});

it('hides the admin row from other users', async () => {
  await renderScreen(AccountSettingsScreen);

  expect(screen.queryByText('Admin')).not.toBeOnTheScreen();
});

it('signs out after a confirmation, keeping unsent writes', async () => {
  const { auth } = await renderScreen(AccountSettingsScreen);
  await pressButton('Sign out');

  await pressButton('Sign out');

  expect(auth.signOut.mock.calls).toEqual([[]]);
});

it('warns about unsent writes before signing out', async () => {
  const server = new FakeServer().hold(
    'DELETE /sessions/session/entries/entry',
  );
  const { store } = await renderScreen(AccountSettingsScreen, { server });
  const args = { sessionId: 'session', entryId: 'entry' };
  await act(async () =>
    store.dispatch(
      enqueueWrite('session:session', { kind: 'deleteEntry', args }),
    ),
  );

  await pressButton('Sign out');

  expect(await screen.findByText('1 change not sent yet')).toBeOnTheScreen();
});

describe('the notifications row', () => {
  function renderSettings(permission: PermissionStatus) {
    const services = createFakeServices(new FakeServer());
    services.notifications.getPermission.mockResolvedValue(permission);
    return renderScreen(AccountSettingsScreen, { services });
  }

  it.each([
    ['granted', 'On'],
    ['denied', 'Off'],
    ['undetermined', 'Off'],
  ] as const)(
    'shows the %s permission as "%s"',
    async (permission, expectedText) => {
      await renderSettings(permission);

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );

  it.each([
    ['granted', 'openSettings'],
    ['denied', 'openSettings'],
    ['undetermined', 'requestPermission'],
  ] as const)(
    'with the %s permission, calls %s',
    async (permission, expectedMethod) => {
      const { services } = await renderSettings(permission);

      await pressButton('Notifications');

      expect(services.notifications[expectedMethod]).toHaveBeenCalled();
    },
  );
});
