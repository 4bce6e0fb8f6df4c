import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type { Display } from '../deviceServices';

export function createDisplay(): Display {
  // The library sets a single flag, and two screens overlap during a transition.
  let referenceCount = 0;

  return {
    keepAwake() {
      referenceCount += 1;
      activateKeepAwake();
      return () => {
        referenceCount -= 1;
        if (referenceCount === 0) {
          deactivateKeepAwake();
        }
      };
    },
  };
}
