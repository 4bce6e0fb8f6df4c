import { act, fireEvent, render, screen } from '@testing-library/react-native';
import ActionButton from '../../../src/components/Button/ActionButton';

it('ignores presses as soon as it is submitting', () => {
  const handlePress = jest.fn();
  render(<ActionButton label="Save" isSubmitting onPress={handlePress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(handlePress).not.toHaveBeenCalled();
});

it.each([
  [0, 999],
  [1, 1000],
])(
  'shows %d spinners after submitting for %d ms',
  (expectedCount, elapsedMs) => {
    render(<ActionButton label="Save" isSubmitting onPress={jest.fn()} />);

    act(() => jest.advanceTimersByTime(elapsedMs));

    expect(screen.queryAllByLabelText('Working')).toHaveLength(expectedCount);
  },
);

it('restarts the spinner delay for a second submission', () => {
  render(<ActionButton label="Save" isSubmitting onPress={jest.fn()} />);
  act(() => jest.advanceTimersByTime(1000));
  screen.rerender(<ActionButton label="Save" onPress={jest.fn()} />);

  screen.rerender(
    <ActionButton label="Save" isSubmitting onPress={jest.fn()} />,
  );

  expect(screen.queryByLabelText('Working')).not.toBeOnTheScreen();
});
