import { fireEventAsync, screen } from '@testing-library/react-native';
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
  await fireEventAsync.press(
    await screen.findByRole('radio', { name: 'Harassment' }),
  );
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

it('requires a reason', async () => {
  await renderScreen(ReportingScreen);
  await pressButton('first');

  await pressButton('Send report');

  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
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

it.each([
  ['first', 'Every week.'],
  ['second', ''],
])(
  'after a draft about the first message is closed, opens the %s with the note "%s"',
  async (id, expectedNote) => {
    await fillReport();
    await pressButton('Close sheet');

    await pressButton(id);

    expect(
      await screen.findByLabelText('Details (optional)'),
    ).toHaveDisplayValue(expectedNote);
  },
);
