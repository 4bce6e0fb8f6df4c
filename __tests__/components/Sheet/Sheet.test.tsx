import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler } from 'react-native';
import ActionButton from '../../../src/components/Button/ActionButton';
import TextField from '../../../src/components/Input/TextField';
import Sheet from '../../../src/components/Sheet/Sheet';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/renderScreen';

function AmountField() {
  const [text, setText] = useState('');
  return <TextField label="Amount" value={text} onChangeText={setText} />;
}

function SheetScreen() {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <>
      <ActionButton label="Open" onPress={() => setIsOpen(true)} />
      <Sheet
        isOpen={isOpen}
        title={isOpen ? 'Cash out' : 'Cleared'}
        onClose={() => setIsOpen(false)}
      >
        <AmountField />
      </Sheet>
    </>
  );
}

it('closes on a press outside it', async () => {
  await renderScreen(SheetScreen);

  await pressButton('Close sheet');

  expect(screen.queryByText('Cash out')).not.toBeOnTheScreen();
});

it('closes on a press of its close button', async () => {
  await renderScreen(SheetScreen);

  await pressButton('Close');

  expect(screen.queryByText('Cash out')).not.toBeOnTheScreen();
});

it('consumes Android’s back button and closes', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderScreen(SheetScreen);
  const handleBackPress = addListener.mock.lastCall?.[1];

  const isConsumed = await act(async () =>
    handleBackPress?.({ type: 'hardwareBackPress', timeStamp: 0 }),
  );

  expect(isConsumed).toBe(true);
  expect(screen.queryByText('Cash out')).not.toBeOnTheScreen();
});

it('keeps its last content during the closing animation', async () => {
  await renderScreen(SheetScreen);

  fireEvent.press(screen.getByRole('button', { name: 'Close sheet' }));

  expect(
    screen.getByText('Cash out', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

it('resets its content when it reopens', async () => {
  await renderScreen(SheetScreen);
  fireEvent.changeText(screen.getByLabelText('Amount'), '40');
  await pressButton('Close sheet');

  await pressButton('Open');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
});

it('closes when another screen opens above its own', async () => {
  const handleClose = jest.fn();
  function LinkingScreen({ navigation }) {
    return (
      <Sheet isOpen onClose={handleClose}>
        <ActionButton
          label="Push"
          onPress={() => navigation.push('Previous')}
        />
      </Sheet>
    );
  }
  await renderScreen(LinkingScreen);

  await pressButton('Push');

  expect(handleClose).toHaveBeenCalledTimes(1);
});

describe('the screen behind it', () => {
  function isHiddenFromTalkBack(text: string): boolean {
    return screen
      .UNSAFE_queryAllByProps({
        importantForAccessibility: 'no-hide-descendants',
      })
      .some(view =>
        within(view).queryByText(text, { includeHiddenElements: true }),
      );
  }

  it('is hidden from TalkBack while it is open', async () => {
    await renderScreen(SheetScreen);

    expect(isHiddenFromTalkBack('Open')).toBe(true);
  });

  it('returns to TalkBack when it closes', async () => {
    await renderScreen(SheetScreen);

    await pressButton('Close sheet');

    expect(isHiddenFromTalkBack('Open')).toBe(false);
  });
});
