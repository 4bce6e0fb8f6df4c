import { render, screen } from '@testing-library/react-native';
import { RadialGradient } from 'react-native-svg';
import Glow from '../../../src/components/Artwork/Glow';

it('gives each instance its own gradient id', () => {
  render(
    <>
      <Glow />
      <Glow />
    </>,
  );

  const [first, second] = screen.UNSAFE_getAllByType(RadialGradient);
  expect(first.props.id).not.toBe(second.props.id);
});
