import type { DeviceServices } from '../../src/services/deviceServices';
import { createFakeCodeScanner } from './createFakeCodeScanner';
import { createFakeNetwork } from './createFakeNetwork';
import { createFakeNotifications } from './createFakeNotifications';
import type { PhoneStore } from './phoneStore';
import { pickBrowserFile } from './pickBrowserFile';

export function createBrowserServices(phoneStore: PhoneStore): DeviceServices {
  // A link launches the app once; a restart must not open it again.
  const { launchUrl } = phoneStore.getState();
  phoneStore.updateState({ launchUrl: null });

  return {
    network: createFakeNetwork(phoneStore),
    notifications: createFakeNotifications(phoneStore),
    codeScanner: createFakeCodeScanner(phoneStore),
    tokenStore: {
      load: async () => phoneStore.getState().credentials,
      save: async credentials => phoneStore.updateState({ credentials }),
      clear: async () => phoneStore.updateState({ credentials: null }),
    },
    storage: {
      getItem: async key => sessionStorage.getItem(key),
      setItem: async (key, value) => sessionStorage.setItem(key, value),
      removeItem: async key => sessionStorage.removeItem(key),
    },
    connectivity: {
      subscribe: listener => {
        listener(!phoneStore.getState().isAirplaneMode);
        return phoneStore.subscribeToField('isAirplaneMode', isAirplaneMode =>
          listener(!isAirplaneMode),
        );
      },
    },
    lifecycle: {
      subscribe: listener =>
        phoneStore.subscribeToField('isForeground', listener),
      hideSplashScreen: () => {},
    },
    deepLinks: {
      getInitialUrl: async () => launchUrl,
      subscribe: listener => phoneStore.subscribeToInput('link', listener),
    },
    crashReporter: {
      setUserId: () => {},
      recordError: error => {
        console.error(error);
        const stack = error instanceof Error ? error.stack : undefined;
        phoneStore.recordOutput({
          kind: 'crashReport',
          text: stack ?? JSON.stringify(error),
        });
      },
    },
    shareSheet: {
      shareText: async text =>
        phoneStore.recordOutput({ kind: 'sharedText', text }),
      shareFile: async file =>
        phoneStore.recordOutput({ kind: 'sharedFile', file }),
    },
    clipboard: {
      getText: () => navigator.clipboard.readText(),
      setText: text => phoneStore.recordOutput({ kind: 'copiedText', text }),
    },
    haptics: { trigger: () => {} },
    display: { keepAwake: () => () => {} },
    filePicker: { pickFile: pickBrowserFile },
  };
}
