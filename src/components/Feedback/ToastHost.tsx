import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { colors } from '../../theme/colors';
import type { ToastContent } from '../../utils/toasts';
import LinkButton from '../Button/LinkButton';
import AppText from '../Text/AppText';

const TOP_MARGIN = 4;
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

const KINDS = {
  success: { Icon: CircleCheck, color: colors.profit },
  error: { Icon: CircleAlert, color: colors.loss },
  info: { Icon: Info, color: colors.info },
} as const;

function ToastCard({
  props,
  isVisible,
  hide,
}: ToastConfigParams<ToastContent>): ReactNode {
  const safeArea = useSafeAreaInsets();
  const { kind, message, action } = props;
  const { Icon, color } = KINDS[kind];
  return (
    <View
      // A hidden toast stays mounted above the top of the screen.
      aria-hidden={!isVisible}
      className="mx-4 min-h-[52px] flex-row items-center gap-3 self-stretch rounded-2xl border border-outlineStrong bg-cardRaised px-4"
      style={{ marginTop: safeArea.top + TOP_MARGIN }}
    >
      <Icon size={20} color={color} />
      <AppText weight="medium" className="flex-1 py-2.5">
        {message}
      </AppText>
      {action && (
        <LinkButton
          label={action.label}
          textVariant="body"
          isDisabled={!isVisible}
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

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
