import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import ErrorText from '../../../src/components/Text/ErrorText';

it('announces a new message to screen readers once', () => {
  render(<ErrorText />);

  screen.rerender(<ErrorText message="That name is taken." />);
  screen.rerender(<ErrorText message="That name is taken." />);

  expect(
    jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls,
  ).toEqual([['That name is taken.']]);
});
