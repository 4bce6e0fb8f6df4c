import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStorage, TokenStore } from '../deviceServices';

const KEYCHAIN_ITEM = { service: 'com.homefelt.app.authToken' };
const INSTALLATION_MARKER_KEY = 'installationMarker';

export function createTokenStore(storage: KeyValueStorage): TokenStore {
  return {
    async load() {
      // An iOS keychain item survives a reinstall, and `storage` does not.
      if ((await storage.getItem(INSTALLATION_MARKER_KEY)) === null) {
        await resetGenericPassword(KEYCHAIN_ITEM);
        return null;
      }
      const item = await getGenericPassword(KEYCHAIN_ITEM);
      return item ? { userId: item.username, authToken: item.password } : null;
    },

    async save({ userId, authToken }) {
      await setGenericPassword(userId, authToken, {
        ...KEYCHAIN_ITEM,
        // Neither value can be restored from a backup onto another phone.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      await storage.setItem(INSTALLATION_MARKER_KEY, 'true');
    },

    async clear() {
      await resetGenericPassword(KEYCHAIN_ITEM);
    },
  };
}
