import { MATCH_DURATION_MS } from '@homefelt/domain';
import { fireEventAsync, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Text } from 'react-native';
import HeadsUpTable from '../../../src/components/Table/HeadsUpTable';
import {
  CHECKED_DOWN_ACTIONS,
  createSeatView,
  type HandOptions,
} from '../../fixtures/play';
import { advanceTime } from '../../support/advanceTime';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

/** The opponent's big blind is all-in, so the hand is finished when it is dealt. */
const BLIND_ALL_IN = { stacks: [1995, 5] };

async function renderTable(options?: HandOptions) {
  const view = createSeatView(options);
  const onAction = jest.fn();
  const { services } = await renderScreen(function TableScreen() {
    return (
      <HeadsUpTable
        view={view}
        viewer={{ kind: 'user', name: 'RiverRat', userId: 'viewer' }}
        opponent={{ kind: 'user', name: 'Maya', userId: 'maya' }}
        resultView={view.hand.result && <Text>Match result</Text>}
        onAction={onAction}
        onLeave={jest.fn()}
      />
    );
  });
  return { onAction, haptics: services.haptics };
}

describe('controls', () => {
  it.each([
    { button: 'Fold', expectedAction: { type: 'fold' } },
    { button: 'Call 80', expectedAction: { type: 'call' } },
    { button: 'Raise to 240', expectedAction: { type: 'raise', raiseTo: 240 } },
  ])('emits the action of "$button"', async ({ button, expectedAction }) => {
    const { onAction } = await renderTable({ actions: [80, 'call', 80] });

    await pressButton(button);

    expect(onAction).toHaveBeenCalledWith(expectedAction);
  });

  it('does not offer a fold when checking is free', async () => {
    await renderTable({ actions: ['call', 'check', 'check'] });

    expect(screen.getByRole('button', { name: 'Fold' })).toBeDisabled();
  });

  it('sizes the bet with a preset', async () => {
    const { onAction } = await renderTable();

    await fireEventAsync.press(screen.getByRole('tab', { name: 'All-in' }));
    await pressButton('All-in');

    expect(onAction).toHaveBeenCalledWith({ type: 'raise', raiseTo: 1000 });
  });

  it('sizes the bet with the slider', async () => {
    await renderTable({ actions: ['call', 'check', 'check'] });

    await fireEventAsync(screen.getByLabelText('Bet size'), 'valueChange', 312);

    expect(screen.getByRole('button', { name: 'Bet 310' })).toBeEnabled();
  });

  it('replaces the size picker with the action when the opponent is all-in', async () => {
    await renderTable({ actions: ['call', 1000] });

    expect(screen.getByText('Maya is all-in for 1,000')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Raise' })).toBeDisabled();
  });

  it('shows the amount to call when the only raise is all-in', async () => {
    await renderTable({ stacks: [35, 1965] });

    expect(screen.getByText('10 to call')).toBeOnTheScreen();
  });

  it('waits during the opponent’s turn', async () => {
    await renderTable({ actions: [60] });

    expect(screen.getByText('Waiting for Maya')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Check' })).toBeDisabled();
  });

  it('tells a screen reader the opponent’s action and the viewer’s turn', async () => {
    await renderTable({ actions: ['call', 70] });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Maya raises to 70. Your turn',
    );
  });

  it('marks the viewer’s turn with a haptic', async () => {
    const { haptics } = await renderTable();

    expect(haptics.trigger.mock.calls).toEqual([['impact']]);
  });
});

describe('felt', () => {
  it('names the viewer’s current hand', async () => {
    await renderTable({ actions: ['call', 'check'] });

    expect(await screen.findByText('Pair of aces')).toBeOnTheScreen();
  });

  it('counts the current bets in the pot', async () => {
    await renderTable({ actions: [80, 'call', 80] });

    expect(screen.getByLabelText('Pot 240')).toBeOnTheScreen();
  });

  it('highlights the five cards that play at showdown', async () => {
    await renderTable({ actions: CHECKED_DOWN_ACTIONS });

    expect(screen.getAllByTestId('highlighted-card')).toHaveLength(5);
  });

  it('names the winning hand at showdown', async () => {
    await renderTable({ actions: CHECKED_DOWN_ACTIONS });

    expect(
      screen.getByText('Two pair, aces and jacks. You win 40.'),
    ).toBeOnTheScreen();
  });

  it('marks a won hand with a haptic', async () => {
    const { haptics } = await renderTable({ actions: [60, 'fold'] });

    expect(haptics.trigger.mock.calls).toEqual([['success']]);
  });

  it('shows the chance to win, but not the winner, during a run-out', async () => {
    await renderTable(BLIND_ALL_IN);

    await advanceTime(2700);

    expect(
      within(screen.getByTestId('board')).getAllByRole('img'),
    ).toHaveLength(3);
    expect(screen.getByLabelText('Your chance to win: 91%')).toBeOnTheScreen();
    expect(screen.queryByText(/You win|Match result/)).not.toBeOnTheScreen();
  });

  it('shows the match result after the last hand has played out', async () => {
    await renderTable(BLIND_ALL_IN);

    await advanceTime(8500);

    expect(screen.getByText('Match result')).toBeOnTheScreen();
  });
});

describe('clock', () => {
  it('counts down', async () => {
    await renderTable({ elapsedMs: 95_000 });

    await advanceTime(1000);

    expect(screen.getByRole('timer', { name: '3:24 left' })).toBeOnTheScreen();
  });

  it('announces overtime as soon as it runs out', async () => {
    await renderTable({ elapsedMs: MATCH_DURATION_MS - 500 });

    await advanceTime(500);

    expect(
      screen.getByText('Overtime: the next hand decides it'),
    ).toBeOnTheScreen();
  });
});

describe('overtime hand', () => {
  it('tells a screen reader that a fold loses', async () => {
    await renderTable({ isOvertimeHand: true });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'This hand decides it. A fold loses.',
    );
  });

  it('asks before a fold', async () => {
    const { onAction } = await renderTable({ isOvertimeHand: true });

    await pressButton('Fold');

    expect(
      await screen.findByText('Fold and lose the match?'),
    ).toBeOnTheScreen();
    expect(onAction).not.toHaveBeenCalled();
  });

  it('folds after the confirmation', async () => {
    const { onAction } = await renderTable({ isOvertimeHand: true });

    await pressButton('Fold');
    await pressButton('Fold and lose');

    expect(onAction).toHaveBeenCalledWith({ type: 'fold' });
  });
});
