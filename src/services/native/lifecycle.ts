import { AppState } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { AppLifecycle } from '../deviceServices';

export const lifecycle: AppLifecycle = {
  subscribe(listener) {
    let wasForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', state => {
      // iOS reports `inactive` under a system prompt, while the app is visible and running.
      const isForeground = state !== 'background';
      if (isForeground !== wasForeground) {
        wasForeground = isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },

  hideSplashScreen() {
    void BootSplash.hide({ fade: true });
  },
};
