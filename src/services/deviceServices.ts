import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface Credentials {
  userId: string;
  authToken: string;
}

export interface TokenStore {
  load(): Promise<Credentials | null>;
  save(credentials: Credentials): Promise<void>;
  clear(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface SocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  /** Called when the connection fails or ends. */
  onClose(): void;
}

export interface SocketConnection {
  send(text: string): void;
  close(): void;
}

export interface Network {
  /** Scheme, host and port of the server, without a trailing slash. */
  serverOrigin: string;
  httpAdapter: AxiosAdapter;
  openSocket(url: string, handlers: SocketHandlers): SocketConnection;
}

export interface Connectivity {
  /** Calls `listener` with the current state and after each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  /** Calls `listener` when the app enters or leaves the foreground. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
  hideSplashScreen(): void;
}

export interface DeepLinks {
  /** The URL that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface LocalNotification {
  /** A notification replaces a displayed or scheduled one with the same `id`. */
  id: string;
  title: string;
  body: string;
  /** The `homefelt://` URL that a press opens. */
  url: string;
}

export interface Notifications {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
  /** Requires the `granted` permission. */
  display(notification: LocalNotification): Promise<void>;
  /** Requires the `granted` permission and a `timestampMs` in the future. */
  schedule(notification: LocalNotification, timestampMs: number): Promise<void>;
  cancelAll(): Promise<void>;
  /** The `url` of the notification whose press launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  subscribeToPress(listener: (url: string) => void): Unsubscribe;
}

export interface CrashReporter {
  setUserId(userId: string | null): void;
  recordError(error: unknown): void;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  text: string;
}

/** Both methods resolve when the user cancels the sheet. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}

export interface Clipboard {
  /** Empty when the clipboard has no text, or the user refuses the paste. */
  getText(): Promise<string>;
  setText(text: string): void;
}

type HapticEffect = 'selection' | 'impact' | 'success' | 'warning';

export interface Haptics {
  trigger(effect: HapticEffect): void;
}

export interface Display {
  /** Stops the phone from locking until the returned function is called. */
  keepAwake(): Unsubscribe;
}

export interface CodeCameraProps {
  onScan(text: string): void;
}

export interface CodeScanner {
  hasCamera(): boolean;
  getPermission(): PermissionStatus;
  requestPermission(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
  /** Fills its parent. Requires a camera and the `granted` permission. */
  Camera: ComponentType<CodeCameraProps>;
}

export interface PickedFile {
  fileName: string;
  byteCount: number | null;
  readText(): Promise<string>;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

/** Everything that needs a phone. Each entry point passes its own set to `App`. */
export interface DeviceServices {
  network: Network;
  tokenStore: TokenStore;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  lifecycle: AppLifecycle;
  deepLinks: DeepLinks;
  notifications: Notifications;
  crashReporter: CrashReporter;
  shareSheet: ShareSheet;
  clipboard: Clipboard;
  haptics: Haptics;
  display: Display;
  codeScanner: CodeScanner;
  filePicker: FilePicker;
}
