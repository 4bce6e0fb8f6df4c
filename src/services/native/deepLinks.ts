import { Linking } from 'react-native';
import type { DeepLinks } from '../deviceServices';

export const deepLinks: DeepLinks = {
  async getInitialUrl() {
    return (await Linking.getInitialURL()) ?? null;
  },

  subscribe(listener) {
    const subscription = Linking.addEventListener('url', event =>
      listener(event.url),
    );
    return () => subscription.remove();
  },
};
