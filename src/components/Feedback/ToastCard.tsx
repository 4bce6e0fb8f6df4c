import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ToastConfigParams } from 'react-native-toast-message';
import { artworkShadows } from '../../theme/artwork';
import { colors } from '../../theme/colors';
import { sizes, spacing } from '../../theme/metrics';
import type { ToastContent } from '../../utils/toasts';
import LinkButton from '../Button/LinkButton';
import { useTopScreen } from '../Layout/useTopScreen';
import AppText from '../Text/AppText';

/** How far the toast extends past the header's content at its top and left. */
const OVERHANG = 4;
const BACK_BUTTON_CLEARANCE = sizes.touchTarget + spacing.gap;

const KINDS = {
  success: { Icon: CircleCheck, color: colors.profit },
  error: { Icon: CircleAlert, color: colors.loss },
  info: { Icon: Info, color: colors.info },
} as const;

/** Covers the header's title and leaves its Back button free. A press dismisses it. */
export default function ToastCard({
  props: { kind, message, action },
  isVisible,
  hide,
}: ToastConfigParams<ToastContent>): ReactNode {
  const safeArea = useSafeAreaInsets();
  const hasBackButton = useTopScreen().stackIndex > 0;
  const { Icon, color } = KINDS[kind];
  const leftMargin = spacing.screenMargin - OVERHANG;

  return (
    <Pressable
      accessible={false}
      // A hidden toast stays mounted above the top of the screen.
      aria-hidden={!isVisible}
      onPress={() => hide()}
      className="min-h-[52px] flex-row items-center gap-2 self-stretch rounded-2xl border border-outlineStrong bg-cardRaised px-3"
      style={{
        marginTop: safeArea.top + OVERHANG,
        marginLeft: leftMargin + (hasBackButton ? BACK_BUTTON_CLEARANCE : 0),
        marginRight: spacing.screenMargin,
        boxShadow: artworkShadows.card,
      }}
    >
      <Icon size={18} color={color} />
      <AppText
        variant="caption"
        weight="semibold"
        color="foreground"
        className="flex-1 py-[7px]"
      >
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
    </Pressable>
  );
}
