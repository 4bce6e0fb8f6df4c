import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the button with the accessible `name` and presses it, without waiting for its request. */
export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}
