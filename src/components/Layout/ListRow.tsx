import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { colors } from '../../theme/colors';
import type { ThemeColor } from '../../theme/themeColor';
import AppText from '../Text/AppText';
import IconTile from './IconTile';

const CONTENT_CLASS =
  'min-h-[58px] flex-1 flex-row items-center gap-3 px-3.5 py-2';

export interface ListRowProps {
  title: ReactNode;
  titleColor?: ThemeColor;
  subtitle?: ReactNode;
  /** Drawn in an `IconTile`. */
  icon?: LucideIcon;
  iconColor?: ThemeColor;
  left?: ReactNode;
  /** A value or a pill. It is part of the row's touch target. */
  right?: ReactNode;
  /** Buttons. They are outside the row's touch target, so screen readers reach each one. */
  actions?: ReactNode;
  onPress?(): void;
  /** Defaults to true for a pressable row without `right` or `actions`. */
  hasChevron?: boolean;
  isHighlighted?: boolean;
  isDisabled?: boolean;
  role?: 'button' | 'radio' | 'checkbox' | 'switch';
  isChecked?: boolean;
  /** Defaults to the row's text. */
  accessibilityLabel?: string;
  accessibilityHint?: string;
  className?: string;
  testID?: string;
}

export default function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  iconColor,
  left,
  right,
  actions,
  onPress,
  hasChevron = Boolean(onPress) && !right && !actions,
  isHighlighted = false,
  isDisabled = false,
  role = 'button',
  isChecked,
  accessibilityLabel,
  accessibilityHint,
  className,
  testID,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {left}
      {icon && <IconTile icon={icon} color={iconColor} />}
      <View className="flex-1">
        {typeof title === 'string' ? (
          <AppText
            weight="semibold"
            color={isDisabled ? 'foregroundMuted' : titleColor}
            numberOfLines={2}
          >
            {title}
          </AppText>
        ) : (
          title
        )}
        {typeof subtitle === 'string' ? (
          <AppText variant="caption">{subtitle}</AppText>
        ) : (
          subtitle
        )}
      </View>
      {right}
      {hasChevron && <ChevronRight size={18} color={colors.foregroundSubtle} />}
    </>
  );

  return (
    <View
      testID={testID}
      className={clsx(
        'flex-row items-center',
        isHighlighted && 'bg-cardRaised',
        // The subtitle gives the reason, so it must keep a contrast of 4.5.
        isDisabled && 'opacity-75',
        className,
      )}
    >
      {onPress ? (
        <Pressable
          role={role}
          aria-label={accessibilityLabel}
          accessibilityHint={accessibilityHint}
          aria-checked={isChecked}
          disabled={isDisabled}
          onPress={() => onPress()}
          className={clsx(CONTENT_CLASS, 'active:opacity-60')}
        >
          {content}
        </Pressable>
      ) : (
        <View
          accessible
          aria-label={accessibilityLabel}
          className={CONTENT_CLASS}
        >
          {content}
        </View>
      )}
      {Boolean(actions) && (
        <View className="-ml-1.5 flex-row items-center gap-2 py-2 pr-3.5">
          {actions}
        </View>
      )}
    </View>
  );
}
