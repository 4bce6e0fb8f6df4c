import { Dimensions } from 'react-native';
import type { PhoneStore } from './phoneStore';

/** Gives the app the phone's `fontScale`. react-native-web resets it to 1 on each resize. */
export function reportFontScale(phoneStore: PhoneStore): void {
  // This listener is the first, so the app's listeners see the new value.
  Dimensions.addEventListener('change', ({ window: dimensions }) => {
    dimensions.fontScale = phoneStore.getState().fontScale;
  });
  phoneStore.subscribeToField('fontScale', () =>
    window.visualViewport?.dispatchEvent(new Event('resize')),
  );
}
