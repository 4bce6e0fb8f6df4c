import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';
import TextField from '../../../src/components/Input/TextField';
import Sheet from '../../../src/components/Sheet/Sheet';
import { renderScreen } from '../../support/renderScreen';

function SearchSheet() {
  return (
    <Sheet isOpen onClose={jest.fn()}>
      <TextField label="City" autoFocus />
    </Sheet>
  );
}

function emitKeyboardEvent(name: 'keyboardDidShow' | 'keyboardDidHide') {
  DeviceEventEmitter.emit(name, { endCoordinates: { height: 0 } });
}

afterEach(() => {
  emitKeyboardEvent('keyboardDidHide');
  jest.mocked(TextInput.prototype.focus).mockClear();
});

it('focuses on mount when the keyboard is closed', async () => {
  await renderScreen(SearchSheet);

  expect(screen.getByLabelText('City')).toHaveProp('autoFocus', true);
});

it('does not focus on mount while the previous keyboard is open', async () => {
  emitKeyboardEvent('keyboardDidShow');

  await renderScreen(SearchSheet);

  expect(screen.getByLabelText('City')).toHaveProp('autoFocus', false);
});

it('focuses once, when the previous keyboard has closed', async () => {
  emitKeyboardEvent('keyboardDidShow');
  await renderScreen(SearchSheet);

  emitKeyboardEvent('keyboardDidHide');
  emitKeyboardEvent('keyboardDidHide');

  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
});
