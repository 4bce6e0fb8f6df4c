import { SIGN_IN_CODE_RESEND_INTERVAL_MS } from '@homefelt/domain';
import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import EnterCodeScreen from '../../../src/screens/Auth/EnterCodeScreen';
import { FakeServer } from '../../support/FakeServer';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

const params = { email: 'maya@example.com' };

function enterCode(text) {
  return fireEventAsync.changeText(screen.getByLabelText('Sign-in code'), text);
}

it('signs in as soon as the code is complete', async () => {
  const server = new FakeServer().reply('POST /auth/verify', {
    token: 'token',
    userId: 'maya',
  });
  const { auth } = await renderScreen(EnterCodeScreen, { params, server });

  await enterCode('123456');

  await waitFor(() =>
    expect(auth.signIn).toHaveBeenCalledWith({
      userId: 'maya',
      authToken: 'token',
    }),
  );
});

it('shows "Code not valid" and clears a wrong code', async () => {
  const server = new FakeServer().refuse(
    'POST /auth/verify',
    401,
    'Code not valid',
  );
  await renderScreen(EnterCodeScreen, { params, server });

  await enterCode('123456');

  expect(await screen.findByText('Code not valid')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
});

it('keeps the code and offers a retry when the server is unreachable', async () => {
  const server = new FakeServer().setReachable(false);
  await renderScreen(EnterCodeScreen, { params, server });

  await enterCode('123456');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeEnabled();
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('123456');
});

it('disables the resend at first', async () => {
  await renderScreen(EnterCodeScreen, { params });

  expect(screen.getByRole('button', { name: /Resend code in/ })).toBeDisabled();
});

it('resends the code after the interval', async () => {
  const server = new FakeServer().reply('POST /auth/request');
  await renderScreen(EnterCodeScreen, { params, server });
  await act(() =>
    jest.advanceTimersByTimeAsync(SIGN_IN_CODE_RESEND_INTERVAL_MS),
  );

  await pressButton('Resend code');

  expect(server.getRequests('POST /auth/request')).toMatchObject([
    { body: params },
  ]);
});
