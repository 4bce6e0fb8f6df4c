import { startTransition } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastKind = 'success' | 'error' | 'info';

export interface ToastAction {
  label: string;
  onPress(): void;
}

export interface ToastContent {
  kind: ToastKind;
  message: string;
  action?: ToastAction;
}

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

function presentToast(content: ToastContent): void {
  const needsAttention = content.kind === 'error' || content.action;
  // The change that the toast reports is drawn first.
  startTransition(() =>
    Toast.show({
      type: 'message',
      props: content,
      visibilityTime: needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS,
    }),
  );
  AccessibilityInfo.announceForAccessibility(content.message);
}

export function showSuccessToast(message: string, action?: ToastAction): void {
  presentToast({ kind: 'success', message, action });
}

export function showErrorToast(message: string, action?: ToastAction): void {
  presentToast({ kind: 'error', message, action });
}

export function showInfoToast(message: string, action?: ToastAction): void {
  presentToast({ kind: 'info', message, action });
}
