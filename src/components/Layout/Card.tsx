import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';
import { applyOpacity, type ThemeColor } from '../../theme/themeColor';
import GradientFill from './GradientFill';

interface CardProps extends ViewProps {
  variant?: 'plain' | 'hero';
  /** Tints the border and the fill, as on the live session banner. */
  accentColor?: ThemeColor;
  isPadded?: boolean;
  onPress?(): void;
}

export default function Card({
  variant = 'plain',
  accentColor,
  isPadded = true,
  onPress,
  className,
  style,
  children,
  ...viewProps
}: CardProps): ReactNode {
  const isHero = variant === 'hero';
  const cardClassName = clsx(
    'overflow-hidden rounded-card border bg-card',
    isHero ? 'border-outlineStrong' : 'border-divider',
    isPadded && 'p-4',
    className,
  );
  const accentStyle = accentColor && {
    borderColor: applyOpacity(accentColor, 0.4),
    backgroundColor: applyOpacity(accentColor, 0.08),
  };
  const fill = isHero && (
    <GradientFill startColor="heroStart" endColor="heroEnd" />
  );

  if (!onPress) {
    return (
      <View
        className={cardClassName}
        style={[accentStyle, style]}
        {...viewProps}
      >
        {fill}
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={clsx(cardClassName, 'active:opacity-70')}
      style={[accentStyle, style]}
      {...viewProps}
    >
      {fill}
      {children}
    </Pressable>
  );
}
