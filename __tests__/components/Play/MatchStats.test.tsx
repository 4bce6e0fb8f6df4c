import { screen } from '@testing-library/react-native';
import MatchStats from '../../../src/components/Play/MatchStats';
import { createHandView } from '../../fixtures/play';
import { renderScreen } from '../../support/renderScreen';

it.each([
  { handCount: 1, expectedChartCount: 0 },
  { handCount: 2, expectedChartCount: 1 },
])(
  'shows $expectedChartCount stack charts after $handCount hands',
  async ({ handCount, expectedChartCount }) => {
    const hands = Array.from({ length: handCount }, () =>
      createHandView({ actions: ['fold'] }),
    );

    await renderScreen(function ResultScreen() {
      return <MatchStats hands={hands} opponentName="Maya" />;
    });

    expect(screen.queryAllByText('Your stack')).toHaveLength(
      expectedChartCount,
    );
  },
);
