import {
  act,
  fireEvent,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import JoinLeagueScreen from '../../../src/screens/Leagues/JoinLeagueScreen';
import { createJoinRequest } from '../../fixtures/leagues';
import { createFakeServices } from '../../support/createFakeServices';
import { FakeServer } from '../../support/FakeServer';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

const JOIN_ROUTE = 'POST /join-requests';
const INVITE_URL = 'https://server.invalid/join/K7QM4X';

function renderJoin({
  params = undefined,
  joinRequest = createJoinRequest(),
  hasCamera = true,
  permission = 'granted',
} = {}) {
  const services = createFakeServices(
    new FakeServer().reply(JOIN_ROUTE, joinRequest),
  );
  services.codeScanner.hasCamera.mockReturnValue(hasCamera);
  services.codeScanner.getPermission.mockReturnValue(permission);
  return renderScreen(JoinLeagueScreen, { params, services });
}

async function submitCode(text) {
  fireEvent.changeText(screen.getByLabelText('Invite code'), text);
  await pressButton('Request seat');
}

function scanCode(text) {
  return fireEventAsync(screen.getByTestId('camera'), 'scan', text);
}

describe('entering a code', () => {
  it.each(['k7q m4x', INVITE_URL])('sends %j as K7QM4X', async text => {
    const { server } = await renderJoin();

    await submitCode(text);

    expect(server.getRequests(JOIN_ROUTE)).toMatchObject([
      { body: { inviteCode: 'K7QM4X' } },
    ]);
  });

  it.each([
    ['pending', 'JoinRequest'],
    ['active', 'LeagueHome'],
  ] as const)('follows a %s reply to %s', async (status, name) => {
    const { navigations } = await renderJoin({
      joinRequest: createJoinRequest({ status }),
    });

    await submitCode('K7QM4X');

    await waitFor(() => expect(navigations).toMatchObject([{ name }]));
  });

  it('spends no look-up on a code of the wrong length', async () => {
    const { server } = await renderJoin();

    await submitCode('K7Q');

    expect(
      screen.getByText('An invite code has 6 letters and digits.'),
    ).toBeOnTheScreen();
    expect(server.getRequests(JOIN_ROUTE)).toEqual([]);
  });

  it('shows the refusal of an unknown code', async () => {
    const { server } = await renderJoin();
    server.refuse(JOIN_ROUTE, 404, 'No league found');

    await submitCode('ZZZZZZ');

    expect(await screen.findByText('No league found')).toBeOnTheScreen();
  });
});

it('requests a seat with the code of a link', async () => {
  const { server } = await renderJoin({ params: { inviteCode: 'k7qm4x' } });

  await waitFor(() =>
    expect(server.getRequests(JOIN_ROUTE)).toMatchObject([
      { body: { inviteCode: 'K7QM4X' } },
    ]),
  );
});

describe('scanning', () => {
  it('sends one request for an invite that stays in view', async () => {
    const { server } = await renderJoin();

    await scanCode(INVITE_URL);
    await scanCode(INVITE_URL);

    expect(server.getRequests(JOIN_ROUTE)).toMatchObject([
      { body: { inviteCode: 'K7QM4X' } },
    ]);
  });

  it('says when a code is not an invite', async () => {
    await renderJoin();

    await scanCode('COFFEE');

    expect(screen.getByText('That’s not a Homefelt invite')).toBeOnTheScreen();
  });

  it('does not ask for the camera on opening', async () => {
    const { services } = await renderJoin({ permission: 'undetermined' });

    expect(services.codeScanner.requestPermission).not.toHaveBeenCalled();
  });

  it('says why it asks while the system prompt is open', async () => {
    const { services } = await renderJoin({ permission: 'undetermined' });
    services.codeScanner.requestPermission.mockReturnValue(
      new Promise(() => {}),
    );

    fireEvent.press(screen.getByRole('button', { name: 'Use camera' }));

    expect(screen.getByText('Asking for the camera')).toBeOnTheScreen();
  });

  it('starts the camera once access is granted', async () => {
    await renderJoin({ permission: 'undetermined' });

    await pressButton('Use camera');

    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
  });

  it('offers the phone’s settings when access is denied', async () => {
    const { services } = await renderJoin({ permission: 'denied' });

    await pressButton('Open settings');

    expect(services.codeScanner.openSettings).toHaveBeenCalled();
  });

  it('starts the camera on a return from the settings with access', async () => {
    const { services } = await renderJoin({ permission: 'denied' });
    services.codeScanner.getPermission.mockReturnValue('granted');

    await act(async () => services.lifecycle.emit(true));

    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });

  it('says when the phone has no camera', async () => {
    await renderJoin({ hasCamera: false });

    expect(screen.getByText('This phone has no camera')).toBeOnTheScreen();
  });
});
