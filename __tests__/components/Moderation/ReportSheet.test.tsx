import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { useState } from 'react';
import ActionButton from '../../../src/components/Button/ActionButton';
import ReportSheet from '../../../src/components/Moderation/ReportSheet';
import type { ReportTarget } from '../../../src/store/api/generated/reports';
import { FakeServer } from '../../support/FakeServer';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

function ReportingScreen() {
  const [target, setTarget] = useState<ReportTarget | null>(null);
  return (
    <>
      {['first', 'second'].map(id => (
        <ActionButton
          key={id}
          label={id}
          onPress={() => setTarget({ kind: 'message', id })}
        />
      ))}
      <ReportSheet target={target} onClose={() => setTarget(null)} />
    </>
  );
}

async function fillReport(server = new FakeServer()) {
  await renderScreen(ReportingScreen, { server });
  await pressButton('first');
  await pressButton('Harassment');
  await fireEventAsync.changeText(
    screen.getByLabelText('Details (optional)'),
    'Every week.',
  );
}

it('sends the target, reason and note', async () => {
  const server = new FakeServer().reply('POST /reports');
  await fillReport(server);

  await pressButton('Send report');

  expect(await screen.findByText(/^Report sent/)).toBeOnTheScreen();
  expect(server.getRequests('POST /reports')).toMatchObject([
    {
      body: {
        target: { kind: 'message', id: 'first' },
        reason: 'harassment',
        note: 'Every week.',
      },
    },
  ]);
});

it('sends a changed reason with the earlier note', async () => {
  const server = new FakeServer().reply('POST /reports');
  await fillReport(server);
  await pressButton('Reason: Harassment');
  await pressButton('Impersonation');

  await pressButton('Send report');

  expect(server.getRequests('POST /reports')).toMatchObject([
    { body: { reason: 'impersonation', note: 'Every week.' } },
  ]);
});

it('requires details for "Something else"', async () => {
  await renderScreen(ReportingScreen);
  await pressButton('first');
  await pressButton('Something else');

  await pressButton('Send report');

  expect(await screen.findByText('Say what happened.')).toBeOnTheScreen();
});

it('disables sending while offline', async () => {
  const server = new FakeServer();
  await fillReport(server);

  await act(async () => void server.setReachable(false));

  expect(
    await screen.findByRole('button', { name: 'Send report', disabled: true }),
  ).toBeOnTheScreen();
});

it('shows a failure that arrives after the sheet has closed', async () => {
  let loseResponse;
  const responsePromise = new Promise(resolve => {
    loseResponse = () => resolve(null);
  });
  await fillReport(
    new FakeServer().handle('POST /reports', () => responsePromise),
  );
  await pressButton('Send report');
  await pressButton('Close sheet');

  await act(async () => loseResponse());

  expect(await screen.findByText(/^Can’t reach Homefelt/)).toBeOnTheScreen();
});

it('shows the server’s refusal', async () => {
  await fillReport(
    new FakeServer().refuse(
      'POST /reports',
      404,
      'That message is no longer here.',
    ),
  );

  await pressButton('Send report');

  expect(
    await screen.findByText('That message is no longer here.'),
  ).toBeOnTheScreen();
});

it('keeps the draft when the same message is reported again', async () => {
  await fillReport();
  await pressButton('Close sheet');

  await pressButton('first');

  expect(await screen.findByLabelText('Details (optional)')).toHaveDisplayValue(
    'Every week.',
  );
});

it('starts with an empty note for another message', async () => {
  await fillReport();
  await pressButton('Close sheet');

  await pressButton('second');
  await pressButton('Impersonation');

  expect(screen.getByLabelText('Details (optional)')).toHaveDisplayValue('');
});
