import type { Habit, Situation } from '@homefelt/domain';
import { render, screen } from '@testing-library/react-native';
import AttackedHabitList from '../../../src/components/Mirror/AttackedHabitList';

const BLUFF_HABIT: Habit = {
  kind: 'overBluff',
  rate: 0.41,
  observationCount: 100,
};

function createFoldHabit(situation: Partial<Situation> = {}): Habit {
  return {
    kind: 'overFold',
    situation: {
      street: 'river',
      position: 'button',
      potOddsBucket: 'medium',
      ...situation,
    },
    rate: 0.72,
    observationCount: 25,
  };
}

it.each([
  ['You fold to 72% of river bets', createFoldHabit()],
  ['You fold to 72% of preflop raises', createFoldHabit({ street: 'preflop' })],
  [
    'You fold 72% of hands on the button',
    createFoldHabit({ street: 'preflop', potOddsBucket: 'small' }),
  ],
  ['41% of your bets are bluffs', BLUFF_HABIT],
])('says "%s"', (expectedText, habit) => {
  render(<AttackedHabitList habits={[habit]} />);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('lists each habit once, most attacked first', () => {
  render(
    <AttackedHabitList
      habits={[BLUFF_HABIT, createFoldHabit(), createFoldHabit()]}
    />,
  );

  const attackCounts = screen
    .getAllByText(/attacks?$/)
    .map(pill => pill.props.children);
  expect(attackCounts).toEqual(['2 attacks', '1 attack']);
});

it('says when no habit was attacked', () => {
  render(<AttackedHabitList habits={[]} />);

  expect(screen.getByText('No habits attacked')).toBeOnTheScreen();
});
