import {
  act,
  fireEventAsync,
  renderAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import App from '../App';
import { saveHasSeenWelcome } from '../src/utils/welcomeFlag';
import {
  createAccount,
  VIEWER_CREDENTIALS,
  VIEWER_ID,
} from './fixtures/account';
import storedQueueVersion1 from './fixtures/storedQueueVersion1.json';
import { createFakeServices } from './support/createFakeServices';
import { FakeServer } from './support/FakeServer';
import { pressButton } from './support/pressButton';

function createAuthServer(account = createAccount()) {
  return new FakeServer()
    .reply('POST /auth/request')
    .reply('POST /auth/verify', {
      token: VIEWER_CREDENTIALS.authToken,
      userId: VIEWER_ID,
    })
    .reply('GET /me', account)
    .hold('GET /leagues/league/messages');
}

async function renderSignedOutApp(
  services = createFakeServices(createAuthServer()),
) {
  await saveHasSeenWelcome(services.storage);
  await renderAsync(<App services={services} />);
  return services;
}

async function renderSignedInApp(
  services = createFakeServices(createAuthServer()),
) {
  await services.tokenStore.save(VIEWER_CREDENTIALS);
  await renderAsync(<App services={services} />);
  return services;
}

async function signIn() {
  await fireEventAsync.changeText(
    await screen.findByLabelText('Email'),
    'riverrat@example.com',
  );
  await pressButton('Email me a code');
  await fireEventAsync.changeText(
    await screen.findByLabelText('Sign-in code'),
    '123456',
  );
}

it('opens the welcome pages on first launch', async () => {
  await renderAsync(<App services={createFakeServices(new FakeServer())} />);

  expect(await screen.findByLabelText('Page 1 of 3')).toBeOnTheScreen();
});

it('hides the splash screen once it knows who is signed in', async () => {
  const services = await renderSignedInApp();

  await waitFor(() =>
    expect(services.lifecycle.hideSplashScreen).toHaveBeenCalled(),
  );
});

it('keeps the token in the token store after sign-in', async () => {
  const services = await renderSignedOutApp();

  await signIn();

  await screen.findByRole('heading', { name: 'Leagues' });
  expect(await services.tokenStore.load()).toEqual(VIEWER_CREDENTIALS);
});

it('tags crash reports with the user id', async () => {
  const services = await renderSignedInApp();

  await waitFor(() =>
    expect(services.crashReporter.setUserId.mock.calls).toEqual([[VIEWER_ID]]),
  );
});

it('asks a new user for a profile', async () => {
  await renderSignedInApp(
    createFakeServices(createAuthServer(createAccount({ profile: null }))),
  );

  expect(await screen.findByLabelText('Display name')).toBeOnTheScreen();
});

it('shows a skeleton while the account loads', async () => {
  await renderSignedInApp(createFakeServices(new FakeServer().hold('GET /me')));

  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
});

it('offers a retry when the account is neither cached nor reachable', async () => {
  await renderSignedInApp(
    createFakeServices(new FakeServer().setReachable(false)),
  );

  expect(
    await screen.findByText('Couldn’t load your account'),
  ).toBeOnTheScreen();
});

it('opens the link that launched the app', async () => {
  const services = createFakeServices(createAuthServer());
  services.deepLinks.getInitialUrl.mockResolvedValue(
    'homefelt://leagues/league/chat',
  );

  await renderSignedInApp(services);

  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
});

it('returns to the leagues on Retry after the launch link’s screen fails', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const services = createFakeServices(
    createAuthServer().reply('GET /leagues/league', { name: 'Without a city' }),
  );
  services.deepLinks.getInitialUrl.mockResolvedValue(
    'homefelt://leagues/league',
  );
  await renderSignedInApp(services);

  await pressButton('Retry');

  expect(
    await screen.findByRole('heading', { name: 'Leagues' }),
  ).toBeOnTheScreen();
});

it('opens a link received while signed out after sign-in', async () => {
  const services = await renderSignedOutApp();
  await act(async () =>
    services.deepLinks.emit('homefelt://leagues/league/chat'),
  );

  await signIn();

  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
});

it.each([
  'homefelt://nowhere',
  'homefelt://join/%E0%A4%A',
  'https://example.com/',
])('ignores the link %s', async url => {
  const services = await renderSignedInApp();
  await screen.findByRole('heading', { name: 'Leagues' });

  await act(async () => services.deepLinks.emit(url));

  expect(services.crashReporter.recordError).not.toHaveBeenCalled();
});

describe('a revoked token', () => {
  function createRevokedServices() {
    return createFakeServices(
      new FakeServer()
        .refuse('GET /me', 401, 'Sign in again.')
        .hold('POST /sessions/first/entries'),
    );
  }

  async function renderUntilSignedOut(services) {
    await renderSignedInApp(services);
    await screen.findByLabelText('Email');
  }

  it('is erased from the token store', async () => {
    const services = createRevokedServices();

    await renderUntilSignedOut(services);

    expect(await services.tokenStore.load()).toBeNull();
  });

  it('cancels the scheduled notifications', async () => {
    const services = createRevokedServices();

    await renderUntilSignedOut(services);

    expect(services.notifications.cancelAll).toHaveBeenCalled();
  });

  it('leaves only the unsent writes in storage', async () => {
    const services = createRevokedServices();
    const queueText = JSON.stringify(storedQueueVersion1);
    await services.storage.setItem(`queue:${VIEWER_ID}`, queueText);
    await services.storage.setItem(
      `cache:${VIEWER_ID}`,
      '{"version":1,"entries":[]}',
    );

    await renderUntilSignedOut(services);

    expect([...services.storage.values]).toEqual([
      [`queue:${VIEWER_ID}`, queueText],
    ]);
  });

  it('leads to sign-in even if the token store fails', async () => {
    const services = createRevokedServices();
    jest
      .spyOn(services.tokenStore, 'clear')
      .mockRejectedValue(new Error('Keychain is unavailable'));

    await renderSignedInApp(services);

    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  });
});
