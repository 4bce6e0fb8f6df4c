import { act, fireEventAsync, screen } from '@testing-library/react-native';
import VerificationScreen from '../../../src/screens/Verification/VerificationScreen';
import type { VerificationState } from '../../../src/store/api/generated/verification';
import { createInboxNotification } from '../../fixtures/community';
import { FakeServer } from '../../support/FakeServer';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

const STATE_ROUTE = 'GET /me/verification';
const REQUEST_ROUTE = 'POST /me/verification';
const NOTE = 'I host on Thursdays.';
const PENDING_STATE: VerificationState = {
  status: 'pending',
  note: NOTE,
  requestedAt: '2025-04-10T12:00:00.000Z',
};

const REJECTED_STATE: VerificationState = {
  status: 'rejected',
  note: NOTE,
  rejectionReason: 'Name a league.',
};

function renderVerification(state: VerificationState = { status: 'none' }) {
  return renderScreen(VerificationScreen, {
    server: new FakeServer().reply(STATE_ROUTE, state),
  });
}

async function submitNote(note: string) {
  await fireEventAsync.changeText(
    await screen.findByLabelText('Note for the reviewer'),
    note,
  );
  await pressButton('Send request');
}

async function renderSentRequest() {
  const view = await renderVerification();
  await screen.findByText('Get the gold check');
  view.server
    .reply(REQUEST_ROUTE, PENDING_STATE)
    .reply(STATE_ROUTE, PENDING_STATE);
  await submitNote(NOTE);
  return view;
}

it('shows a skeleton while loading', async () => {
  await renderScreen(VerificationScreen, {
    server: new FakeServer().hold(STATE_ROUTE),
  });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('says what failed to load', async () => {
  await renderScreen(VerificationScreen, {
    server: new FakeServer().refuse(STATE_ROUTE, 500, 'Try again.'),
  });

  expect(
    await screen.findByText('Couldn’t load your verification'),
  ).toBeOnTheScreen();
});

it('sends the note', async () => {
  const { server } = await renderVerification();

  await submitNote(NOTE);

  expect(server.getRequests(REQUEST_ROUTE)).toMatchObject([
    { body: { note: NOTE } },
  ]);
});

it('shows a sent request as pending', async () => {
  await renderSentRequest();

  expect(await screen.findByText('Waiting for review')).toBeOnTheScreen();
});

it('shows a sent request as pending before the refetch answers', async () => {
  const { server } = await renderVerification();
  await screen.findByText('Get the gold check');
  server.reply(REQUEST_ROUTE, PENDING_STATE).hold(STATE_ROUTE);

  await submitNote(NOTE);

  expect(await screen.findByText('Waiting for review')).toBeOnTheScreen();
});

it('offers the sent note for editing after a rejection', async () => {
  const { server } = await renderSentRequest();
  await screen.findByText('Waiting for review');
  server.reply(STATE_ROUTE, REJECTED_STATE);

  await act(async () =>
    server.publish({
      type: 'notification.created',
      notification: createInboxNotification(),
    }),
  );

  expect(
    await screen.findByLabelText('Note for the reviewer'),
  ).toHaveDisplayValue(NOTE);
});

it('refuses a note that is too short', async () => {
  await renderVerification();

  await submitNote('Me');

  expect(
    await screen.findByText('Use at least 10 characters.'),
  ).toBeOnTheScreen();
});

it('keeps the note when the request fails', async () => {
  const { server } = await renderVerification();
  server.refuse(REQUEST_ROUTE, 500, 'Try again later.');

  await submitNote(NOTE);

  expect(await screen.findByText('Try again later.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note for the reviewer')).toHaveDisplayValue(
    NOTE,
  );
});

it('says that a request needs a connection', async () => {
  const { services } = await renderVerification();
  await screen.findByText('Get the gold check');

  await act(async () => services.connectivity.emit(false));

  expect(
    await screen.findByText('Sending a request needs a connection.'),
  ).toBeOnTheScreen();
});

it('offers no request to a verified user', async () => {
  await renderVerification({ status: 'approved' });

  expect(await screen.findByText('You’re verified')).toBeOnTheScreen();
  expect(screen.queryByText('Send request')).not.toBeOnTheScreen();
});

it('shows the reason for a rejection', async () => {
  await renderVerification(REJECTED_STATE);

  expect(await screen.findByText('Name a league.')).toBeOnTheScreen();
});
