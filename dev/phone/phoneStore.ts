import type {
  Credentials,
  LocalNotification,
  PermissionStatus,
  SharedFile,
  Unsubscribe,
} from '../../src/services/deviceServices';

/** Something that the app passed to the operating system. */
export type PhoneOutput =
  | { kind: 'notification'; notification: LocalNotification }
  | {
      kind: 'scheduledNotification';
      notification: LocalNotification;
      timestampMs: number;
    }
  | { kind: 'sharedText'; text: string }
  | { kind: 'sharedFile'; file: SharedFile }
  | { kind: 'copiedText'; text: string }
  | { kind: 'crashReport'; text: string }
  | { kind: 'openedSettings' };

export interface PhoneState {
  credentials: Credentials | null;
  /** The link that the next launch opens. */
  launchUrl: string | null;
  isAirplaneMode: boolean;
  isForeground: boolean;
  /** The system text size that `useWindowDimensions` reports. */
  fontScale: number;
  hasCamera: boolean;
  cameraPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
  /** The user's response to a system permission prompt. With null, the prompt stays open. */
  permissionResponse: 'granted' | 'denied' | null;
  /** Newest first. */
  outputs: PhoneOutput[];
}

export type PhoneInputKind = 'link' | 'scan' | 'notificationPress';

declare global {
  interface Window {
    /** Set by phone.html. The panel and the browser tests control the phone through it. */
    phoneStore: PhoneStore;
  }
}

export const PHONE_STATE_KEY = 'phoneState';

const MAX_OUTPUT_COUNT = 30;

/**
 * The state of the simulated phone. It is kept in `sessionStorage`, so each
 * browser tab is a separate phone and a reload is an app restart.
 */
export class PhoneStore {
  private state: PhoneState;
  private readonly stateListeners = new Set<() => void>();
  private readonly inputListeners = {
    link: new Set<(text: string) => void>(),
    scan: new Set<(text: string) => void>(),
    notificationPress: new Set<(text: string) => void>(),
  };

  constructor() {
    const storedState: Partial<PhoneState> = JSON.parse(
      sessionStorage.getItem(PHONE_STATE_KEY) ?? '{}',
    );
    this.state = {
      credentials: null,
      launchUrl: null,
      isAirplaneMode: false,
      fontScale: 1,
      hasCamera: true,
      cameraPermission: 'undetermined',
      notificationPermission: 'undetermined',
      permissionResponse: 'granted',
      outputs: [],
      ...storedState,
      isForeground: true,
    };
  }

  getState = (): PhoneState => this.state;

  subscribe = (listener: () => void): Unsubscribe => {
    this.stateListeners.add(listener);
    return () => this.stateListeners.delete(listener);
  };

  /** Calls `listener` after each change of the field `key`. */
  subscribeToField<Key extends keyof PhoneState>(
    key: Key,
    listener: (value: PhoneState[Key]) => void,
  ): Unsubscribe {
    let value = this.state[key];
    return this.subscribe(() => {
      if (this.state[key] !== value) {
        value = this.state[key];
        listener(value);
      }
    });
  }

  updateState(changes: Partial<PhoneState>): void {
    this.state = { ...this.state, ...changes };
    sessionStorage.setItem(PHONE_STATE_KEY, JSON.stringify(this.state));
    this.stateListeners.forEach(listener => listener());
  }

  recordOutput(output: PhoneOutput): void {
    this.updateState({
      outputs: [output, ...this.state.outputs].slice(0, MAX_OUTPUT_COUNT),
    });
  }

  subscribeToInput(
    kind: PhoneInputKind,
    listener: (text: string) => void,
  ): Unsubscribe {
    this.inputListeners[kind].add(listener);
    return () => this.inputListeners[kind].delete(listener);
  }

  sendInput(kind: PhoneInputKind, text: string): void {
    this.inputListeners[kind].forEach(listener => listener(text));
  }
}
