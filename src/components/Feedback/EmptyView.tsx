import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors, type ColorName } from '../../theme/colors';
import EmptyIllustration from '../Artwork/EmptyIllustration';
import ActionButton, { type ActionButtonProps } from '../Button/ActionButton';
import IconTile from '../Layout/IconTile';
import CenteredMessage from './CenteredMessage';

interface EmptyViewProps {
  icon: LucideIcon;
  /** Colors the illustration's medal. */
  medalColor?: ColorName;
  title: string;
  message?: string;
  /** The action that fills the view. */
  action?: ActionButtonProps;
  /** Draws a small icon in place of the illustration, to fit in a card. */
  isCompact?: boolean;
  /** Further buttons. */
  children?: ReactNode;
}

export default function EmptyView({
  icon,
  medalColor = 'highlight',
  title,
  message,
  action,
  isCompact = false,
  children,
}: EmptyViewProps): ReactNode {
  return (
    <CenteredMessage
      artwork={
        isCompact ? (
          <IconTile icon={icon} size={48} />
        ) : (
          <EmptyIllustration icon={icon} color={colors[medalColor]} />
        )
      }
      title={title}
      message={message}
      isCompact={isCompact}
    >
      {action && (
        <ActionButton size="compact" className="min-w-40 px-6" {...action} />
      )}
      {Boolean(children) && (
        <View className="gap-3 self-stretch">{children}</View>
      )}
    </CenteredMessage>
  );
}
