import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Config from 'react-native-config';
import type { DeviceServices } from '../deviceServices';
import { clipboard } from './clipboard';
import { createCodeScanner } from './codeScanner';
import { createConnectivity } from './connectivity';
import { createCrashReporter } from './crashReporter';
import { deepLinks } from './deepLinks';
import { createDisplay } from './display';
import { filePicker } from './filePicker';
import { haptics } from './haptics';
import { lifecycle } from './lifecycle';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { shareSheet } from './shareSheet';
import { createTokenStore } from './tokenStore';

export function createNativeServices(): DeviceServices {
  // Created first, so that its global error handler covers the other adapters.
  const crashReporter = createCrashReporter();
  const network = createNetwork(Config.SERVER_ORIGIN);
  const storage = createAsyncStorage('homefelt');

  return {
    network,
    tokenStore: createTokenStore(storage),
    storage,
    connectivity: createConnectivity(),
    lifecycle,
    deepLinks,
    notifications: createNotifications(storage),
    crashReporter,
    shareSheet,
    clipboard,
    haptics,
    display: createDisplay(),
    codeScanner: createCodeScanner(),
    filePicker,
  };
}
