import { View } from 'react-native';
import type {
  CodeCameraProps,
  Credentials,
  KeyValueStorage,
  Network,
  TokenStore,
} from '../../src/services/deviceServices';

class InMemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();

  async getItem(key: string) {
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    this.values.set(key, value);
  }

  async removeItem(key: string) {
    this.values.delete(key);
  }
}

class InMemoryTokenStore implements TokenStore {
  private credentials: Credentials | null = null;

  async load() {
    return this.credentials;
  }

  async save(credentials: Credentials) {
    this.credentials = credentials;
  }

  async clear() {
    this.credentials = null;
  }
}

/** `subscribe` is the app's side; a test calls `emit`. */
function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe: (listener: (value: Value) => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value: Value) => listeners.forEach(listener => listener(value)),
  };
}

/** Scan with `fireEvent(screen.getByTestId('camera'), 'scan', text)`. */
function FakeCamera(props: CodeCameraProps) {
  return <View testID="camera" {...props} />;
}

export function createFakeServices(network: Network) {
  const notificationPresses = createEmitter<string>();
  return {
    network,
    tokenStore: new InMemoryTokenStore(),
    storage: new InMemoryStorage(),
    connectivity: createEmitter<boolean>(),
    lifecycle: { ...createEmitter<boolean>(), hideSplashScreen: jest.fn() },
    deepLinks: {
      ...createEmitter<string>(),
      getInitialUrl: jest.fn().mockResolvedValue(null),
    },
    notifications: {
      getPermission: jest.fn().mockResolvedValue('granted'),
      requestPermission: jest.fn().mockResolvedValue('granted'),
      openSettings: jest.fn().mockResolvedValue(undefined),
      display: jest.fn().mockResolvedValue(undefined),
      schedule: jest.fn().mockResolvedValue(undefined),
      cancelAll: jest.fn().mockResolvedValue(undefined),
      getInitialUrl: jest.fn().mockResolvedValue(null),
      subscribeToPress: notificationPresses.subscribe,
      emitPress: notificationPresses.emit,
    },
    crashReporter: { setUserId: jest.fn(), recordError: jest.fn() },
    shareSheet: {
      shareText: jest.fn().mockResolvedValue(undefined),
      shareFile: jest.fn().mockResolvedValue(undefined),
    },
    clipboard: { getText: jest.fn(async () => ''), setText: jest.fn() },
    haptics: { trigger: jest.fn() },
    display: { keepAwake: jest.fn(() => jest.fn()) },
    codeScanner: {
      hasCamera: jest.fn().mockReturnValue(true),
      getPermission: jest.fn().mockReturnValue('granted'),
      requestPermission: jest.fn().mockResolvedValue('granted'),
      openSettings: jest.fn().mockResolvedValue(undefined),
      Camera: FakeCamera,
    },
    filePicker: { pickFile: jest.fn().mockResolvedValue(null) },
  };
}
