import { useNavigation } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import BadgeCelebration from '../../../src/components/Badge/BadgeCelebration';
import { CELEBRATION_DURATION_MS } from '../../../src/components/Badge/celebrationDuration';
import ActionButton from '../../../src/components/Button/ActionButton';
import { RootStack } from '../../../src/navigation/rootStack';
import { createPlayerBadge } from '../../fixtures/players';
import { FakeServer } from '../../support/FakeServer';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

const FELT_MILEAGE = createPlayerBadge();
const HEATER = createPlayerBadge({ code: 'heater', name: 'Heater' });

function LeaveButton() {
  const navigation = useNavigation();
  return (
    <ActionButton label="Leave" onPress={() => navigation.navigate('Home')} />
  );
}

function MatchWithCelebration() {
  return (
    <>
      <RootStack.Navigator>
        <RootStack.Screen name="LiveMatch" component={LeaveButton} />
        <RootStack.Screen name="Home">{() => null}</RootStack.Screen>
      </RootStack.Navigator>
      <BadgeCelebration />
    </>
  );
}

async function earnBadges(badges = [FELT_MILEAGE], Screen = BadgeCelebration) {
  const server = new FakeServer();
  const { services } = await renderScreen(Screen, { server });
  for (const badge of badges) {
    await act(async () => server.publish({ type: 'badge.earned', badge }));
  }
  return services;
}

it('marks a new badge with its name and a haptic', async () => {
  const { haptics } = await earnBadges();

  expect(screen.getByText('Felt Mileage')).toBeOnTheScreen();
  expect(haptics.trigger).toHaveBeenCalledWith('success');
});

it('closes after CELEBRATION_DURATION_MS', async () => {
  await earnBadges();

  await act(() => jest.advanceTimersByTimeAsync(CELEBRATION_DURATION_MS));

  expect(screen.queryByText('Felt Mileage')).not.toBeOnTheScreen();
});

it('shows the next badge after a press', async () => {
  await earnBadges([FELT_MILEAGE, HEATER]);

  await pressButton('Felt Mileage');

  expect(screen.getByText('Heater')).toBeOnTheScreen();
});

it('closes on a press outside the badge', async () => {
  await earnBadges([FELT_MILEAGE]);

  await pressButton('Close celebration');

  expect(screen.queryByText('Felt Mileage')).not.toBeOnTheScreen();
});

it('stays hidden at a heads-up table', async () => {
  await earnBadges([FELT_MILEAGE], MatchWithCelebration);

  expect(screen.queryByText('Felt Mileage')).not.toBeOnTheScreen();
});

it('appears once the user has left a heads-up table', async () => {
  await earnBadges([FELT_MILEAGE], MatchWithCelebration);

  await pressButton('Leave');

  expect(screen.getByText('Felt Mileage')).toBeOnTheScreen();
});
