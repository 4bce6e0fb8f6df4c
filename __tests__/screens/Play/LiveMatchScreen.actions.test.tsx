import { fireEventAsync, screen, within } from '@testing-library/react-native';
import { createSeatView } from '../../fixtures/play';
import { advanceTime } from '../../support/advanceTime';
import { pressButton } from '../../support/pressButton';
import { ACTION_ROUTE, publishMatch, renderMatch } from './renderLiveMatch';

it('sends an action with its hand number and action index', async () => {
  const { server } = await renderMatch({
    view: createSeatView({ actions: ['call', 60] }),
  });

  await pressButton('Call 40');

  expect(server.getRequests(ACTION_ROUTE)[0].body).toEqual({
    handNumber: 1,
    actionIndex: 2,
    action: { type: 'call' },
  });
});

it('disables the controls while an action is being sent', async () => {
  const { server } = await renderMatch();
  server.hold(ACTION_ROUTE);

  await pressButton('Call 10');

  expect(await screen.findByText('Sending your move…')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Fold' })).toBeDisabled();
});

it('shows a spinner on the pressed button while its action is slow', async () => {
  const { server } = await renderMatch();
  server.hold(ACTION_ROUTE);

  await pressButton('Call 10');

  const button = screen.getByRole('button', { name: 'Call 10' });
  expect(await within(button).findByLabelText('Working')).toBeOnTheScreen();
});

it('offers the next turn even if the previous response is late', async () => {
  const { server } = await renderMatch();
  server.hold(ACTION_ROUTE);
  await pressButton('Call 10');

  await publishMatch(server, {
    revision: 3,
    view: createSeatView({ actions: ['call', 60] }),
  });

  expect(screen.getByRole('button', { name: 'Call 40' })).toBeEnabled();
});

it('shows a refusal and keeps the turn', async () => {
  const { server } = await renderMatch();
  server.refuse(ACTION_ROUTE, 409, 'You can’t make that move now.');

  await pressButton('Call 10');

  expect(
    await screen.findByText('You can’t make that move now.'),
  ).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Call 10' })).toBeEnabled();
});

it('keeps the chosen bet size when sending it fails', async () => {
  const { server } = await renderMatch();
  server.handle(
    ACTION_ROUTE,
    () => new Promise(resolve => setTimeout(resolve, 2000, null)),
  );
  await fireEventAsync(screen.getByLabelText('Bet size'), 'valueChange', 310);

  await pressButton('Raise to 310');
  await screen.findByText('Sending your move…');
  await advanceTime(1000);

  expect(
    await screen.findByRole('button', { name: 'Raise to 310' }),
  ).toBeEnabled();
});

it('ignores an event with an older revision', async () => {
  const { server } = await renderMatch({
    revision: 3,
    view: createSeatView({ actions: ['call', 60] }),
  });

  await publishMatch(server, {
    revision: 2,
    view: createSeatView({ actions: ['call'] }),
  });

  expect(screen.getByLabelText('Pot 80')).toBeOnTheScreen();
});
