import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import SignInScreen from '../../../src/screens/Auth/SignInScreen';
import { FakeServer } from '../../support/FakeServer';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

async function submitEmail(email = 'maya@example.com') {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  await pressButton('Email me a code');
}

it('moves on to the code with the trimmed email', async () => {
  const server = new FakeServer().reply('POST /auth/request');
  const { navigations } = await renderScreen(SignInScreen, { server });

  await submitEmail(' maya@example.com ');

  await waitFor(() =>
    expect(navigations).toEqual([
      { name: 'EnterCode', params: { email: 'maya@example.com' } },
    ]),
  );
});

it('refuses a malformed email without a request', async () => {
  const { server } = await renderScreen(SignInScreen);

  await submitEmail('maya@');

  expect(
    await screen.findByText('Enter a valid email address.'),
  ).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/request')).toEqual([]);
});

it('disables the button while the request is pending', async () => {
  await renderScreen(SignInScreen, {
    server: new FakeServer().hold('POST /auth/request'),
  });

  await submitEmail();

  expect(
    screen.getByRole('button', { name: 'Email me a code' }),
  ).toBeDisabled();
});

it('keeps the email and offers a retry when the server is unreachable', async () => {
  await renderScreen(SignInScreen, {
    server: new FakeServer().setReachable(false),
  });

  await submitEmail('maya@example.com');

  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('maya@example.com');
});

it('shows the server’s refusal beside the field', async () => {
  const server = new FakeServer().refuse(
    'POST /auth/request',
    429,
    'Too many codes.',
  );
  await renderScreen(SignInScreen, { server });

  await submitEmail();

  expect(await screen.findByText('Too many codes.')).toBeOnTheScreen();
});

it('moves on to the code when one was sent moments ago', async () => {
  const server = new FakeServer().refuse(
    'POST /auth/request',
    429,
    'Wait a moment.',
    'RESEND_TOO_SOON',
  );
  const { navigations } = await renderScreen(SignInScreen, { server });

  await submitEmail();

  await waitFor(() =>
    expect(navigations).toMatchObject([{ name: 'EnterCode' }]),
  );
});
