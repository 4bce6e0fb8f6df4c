import { screen } from '@testing-library/react-native';
import HandReviewScreen from '../../../src/screens/Play/HandReviewScreen';
import { createHandView, type HandOptions } from '../../fixtures/play';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

function renderReview(options: HandOptions) {
  return renderScreen(HandReviewScreen, {
    params: { hands: [createHandView(options)], opponentName: 'The Rock' },
  });
}

it.each([
  {
    actions: ['fold'],
    expectedNet: '−10',
    expectedText: 'You folded. The Rock wins a pot of 20.',
  },
  {
    actions: [1000, 'call'],
    expectedNet: '+1,000',
    expectedText: 'Two pair, aces and jacks. You win a pot of 2,000.',
  },
] as const)(
  'summarizes a hand as "$expectedText"',
  async ({ actions, expectedNet, expectedText }) => {
    await renderReview({ actions });

    expect(screen.getByText(expectedNet)).toBeOnTheScreen();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('expands a hand into the actions of each dealt street', async () => {
  await renderReview({ actions: [60, 'call', 80, 'fold'] });

  await pressButton(/Hand 1/);

  const logTexts = screen
    .getAllByText(/^(Preflop|Flop|Turn|Raise|Call|Bet|Fold)/)
    .map(text => text.props.children);
  expect(logTexts).toEqual([
    'Preflop',
    'Raise to 60',
    'Call 40',
    'Flop',
    'Bet 80',
    'Fold',
  ]);
});
