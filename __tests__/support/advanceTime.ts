import { act } from '@testing-library/react-native';

const STEP_MS = 50;

/** Advances Jest's fake timers in steps, so that a timer that a render starts also fires on time. */
export async function advanceTime(durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(STEP_MS));
  }
}
