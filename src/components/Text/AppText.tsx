import clsx from 'clsx';
import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { MAX_DISPLAY_FONT_SCALE, MAX_FONT_SCALE } from '../../theme/metrics';
import { resolveColor, type ThemeColor } from '../../theme/themeColor';

const WEIGHT_CLASSES = {
  regular: 'font-normal',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
  extrabold: 'font-extrabold',
} as const;

const VARIANTS = {
  hero: { className: 'text-hero', weight: 'extrabold' },
  title: { className: 'text-title', weight: 'extrabold' },
  cardTitle: { className: 'text-cardTitle', weight: 'bold' },
  heading: { className: 'text-heading', weight: 'bold' },
  body: { className: 'text-body', weight: 'regular' },
  caption: { className: 'text-caption', weight: 'regular' },
  pill: { className: 'text-pill', weight: 'semibold' },
} as const;

export type TextVariant = keyof typeof VARIANTS;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to `foregroundMuted` for a caption and `foreground` otherwise. */
  color?: ThemeColor;
  weight?: keyof typeof WEIGHT_CLASSES;
  /** Gives every digit the same width, so that figures align and do not jitter. */
  isTabular?: boolean;
}

export default function AppText({
  variant = 'body',
  color = variant === 'caption' ? 'foregroundMuted' : 'foreground',
  weight = VARIANTS[variant].weight,
  isTabular = false,
  className,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const isDisplay = variant === 'hero' || variant === 'title';
  return (
    <Text
      maxFontSizeMultiplier={
        isDisplay ? MAX_DISPLAY_FONT_SCALE : MAX_FONT_SCALE
      }
      className={clsx(
        VARIANTS[variant].className,
        WEIGHT_CLASSES[weight],
        className,
      )}
      style={[
        { color: resolveColor(color) },
        isDisplay && styles.display,
        isTabular && styles.tabular,
        textProps.adjustsFontSizeToFit && styles.fitted,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  display: { letterSpacing: -0.5 },
  tabular: { fontVariant: ['tabular-nums'] },
  // A fixed `lineHeight` does not shrink with the font. When pixel rounding
  // leaves the frame below it, no size fits and iOS draws the text at 4 pt.
  fitted: { lineHeight: undefined },
});
