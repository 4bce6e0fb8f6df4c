import { act, fireEvent, screen } from '@testing-library/react-native';

// The store notifies components of a response on the next frame.
const FRAME_MS = 16;

/** Waits for the button with the accessible `name`, presses it and lets one frame pass. */
export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
  await act(() => jest.advanceTimersByTimeAsync(FRAME_MS));
}
