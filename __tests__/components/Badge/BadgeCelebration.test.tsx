import { act, screen } from '@testing-library/react-native';
import BadgeCelebration, {
  CELEBRATION_DURATION_MS,
} from '../../../src/components/Badge/BadgeCelebration';
import { createPlayerBadge } from '../../fixtures/players';
import { FakeServer } from '../../support/FakeServer';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

const FELT_MILEAGE = createPlayerBadge();
const HEATER = createPlayerBadge({ code: 'heater', name: 'Heater' });

async function earnBadges(badges = [FELT_MILEAGE]) {
  const server = new FakeServer();
  const { services } = await renderScreen(BadgeCelebration, { server });
  for (const badge of badges) {
    await act(async () => server.publish({ type: 'badge.earned', badge }));
  }
  return services;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('marks a new badge with its name and a haptic', async () => {
  const { haptics } = await earnBadges();

  expect(screen.getByText('Felt Mileage')).toBeOnTheScreen();
  expect(haptics.trigger).toHaveBeenCalledWith('success');
});

it('goes away by itself', async () => {
  await earnBadges();

  await act(() => jest.advanceTimersByTimeAsync(CELEBRATION_DURATION_MS));

  expect(screen.queryByText('Felt Mileage')).not.toBeOnTheScreen();
});

it('shows the next badge after a press', async () => {
  await earnBadges([FELT_MILEAGE, HEATER]);

  await pressButton('Felt Mileage');

  expect(screen.getByText('Heater')).toBeOnTheScreen();
});
