import { fireEventAsync, screen } from '@testing-library/react-native';

/** Waits for the button with the accessible `name`, then presses it. */
export async function pressButton(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}
