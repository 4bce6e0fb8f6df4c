import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../deviceServices';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export const haptics: Haptics = {
  trigger(effect) {
    trigger(FEEDBACK_TYPES[effect]);
  },
};
