import { createAsyncStorage } from '@react-native-async-storage/async-storage/jest';
import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { createTokenStore } from '../../../src/services/native/tokenStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const CREDENTIALS = { userId: 'user-1', authToken: 'token-1' };
const storage = createAsyncStorage('test');
const tokenStore = createTokenStore(storage);

beforeEach(async () => {
  jest.clearAllMocks();
  await storage.clear();
  jest.mocked(getGenericPassword).mockResolvedValue({
    service: 'test',
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    username: CREDENTIALS.userId,
    password: CREDENTIALS.authToken,
  });
});

describe('native token store', () => {
  it('loads the credentials that this installation saved', async () => {
    await tokenStore.save(CREDENTIALS);

    expect(await tokenStore.load()).toEqual(CREDENTIALS);
  });

  it('saves the token for this device only', async () => {
    await tokenStore.save(CREDENTIALS);

    expect(setGenericPassword).toHaveBeenCalledWith(
      'user-1',
      'token-1',
      expect.objectContaining({
        accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      }),
    );
  });

  it('loads null from an empty keychain', async () => {
    await tokenStore.save(CREDENTIALS);
    jest.mocked(getGenericPassword).mockResolvedValue(false);

    expect(await tokenStore.load()).toBeNull();
  });

  it('discards the token of an earlier installation', async () => {
    const credentials = await tokenStore.load();

    expect(credentials).toBeNull();
    expect(resetGenericPassword).toHaveBeenCalled();
  });
});
