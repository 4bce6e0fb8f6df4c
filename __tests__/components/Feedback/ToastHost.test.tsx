import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { showErrorToast, showSuccessToast } from '../../../src/utils/toasts';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

function EmptyScreen() {
  return <View />;
}

it('dismisses a toast on a press', async () => {
  await renderScreen(EmptyScreen);
  await act(async () => showErrorToast('Couldn’t save'));

  fireEvent.press(screen.getByText('Couldn’t save'));

  expect(screen.queryByText('Couldn’t save')).not.toBeOnTheScreen();
});

it('runs a toast’s action', async () => {
  const onPress = jest.fn();
  await renderScreen(EmptyScreen);
  await act(async () => showSuccessToast('Saved', { label: 'Undo', onPress }));

  await pressButton('Undo');

  expect(onPress).toHaveBeenCalledTimes(1);
});
