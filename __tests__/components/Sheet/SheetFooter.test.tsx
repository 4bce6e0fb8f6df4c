import { fireEvent, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import TextField from '../../../src/components/Input/TextField';
import Sheet from '../../../src/components/Sheet/Sheet';
import SheetFooter from '../../../src/components/Sheet/SheetFooter';
import AppText from '../../../src/components/Text/AppText';
import { renderScreen } from '../../support/renderScreen';

function AmountForm() {
  const [text, setText] = useState('20');
  return (
    <>
      <TextField label="Amount" value={text} onChangeText={setText} />
      <SheetFooter>
        <AppText>Save {text}</AppText>
      </SheetFooter>
    </>
  );
}

function SheetScreen() {
  return (
    <Sheet isOpen onClose={jest.fn()}>
      <AmountForm />
    </Sheet>
  );
}

it('renders outside the scrolling content', async () => {
  await renderScreen(SheetScreen);

  const scrollView = screen.UNSAFE_getByType(ScrollView);

  expect(screen.getByText('Save 20')).toBeOnTheScreen();
  expect(within(scrollView).queryByText('Save 20')).toBeNull();
});

it('follows the state of its form', async () => {
  await renderScreen(SheetScreen);

  fireEvent.changeText(screen.getByLabelText('Amount'), '40');

  expect(screen.getByText('Save 40')).toBeOnTheScreen();
});
