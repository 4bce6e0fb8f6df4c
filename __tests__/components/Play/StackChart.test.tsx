import { render, screen } from '@testing-library/react-native';
import StackChart from '../../../src/components/Play/StackChart';

it('shows the first and the last stack', () => {
  render(<StackChart stackHistory={[1000, 960, 1420]} />);

  expect(screen.getByText('Start 1,000')).toBeOnTheScreen();
  expect(screen.getByText('End 1,420')).toBeOnTheScreen();
});

it('draws one bar for each hand', () => {
  render(<StackChart stackHistory={[1000, 960, 1420]} />);

  expect(screen.getByRole('img').children).toHaveLength(2);
});
