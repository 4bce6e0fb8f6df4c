import { screen } from '@testing-library/react-native';
import ActionButton from '../../../src/components/Button/ActionButton';
import StepLayout from '../../../src/components/Import/StepLayout';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

function StepScreen({ navigation }) {
  return (
    <StepLayout title="Preview" onBack={jest.fn()}>
      <ActionButton
        label="Open a link"
        onPress={() => navigation.popTo('Previous')}
      />
    </StepLayout>
  );
}

it('asks before a link closes the import', async () => {
  const { hasGoneBack } = await renderScreen(StepScreen);

  await pressButton('Open a link');

  expect(screen.getByText('Nothing has been imported yet.')).toBeOnTheScreen();
  expect(hasGoneBack()).toBe(false);
});
