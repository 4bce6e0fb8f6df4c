import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import ToastCard from './ToastCard';

const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

// The library renders its own white `success` toast until the first one is shown.
const TOAST_RENDERERS: ToastConfig = {
  message: params => <ToastCard {...params} />,
  success: () => null,
};

/** Toasts appear at the top, where they cover no main button, sheet or keyboard. */
export default function ToastHost(): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      config={TOAST_RENDERERS}
      position="top"
      topOffset={0}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
    />
  );
}
