import { colors, type ColorName } from './colors';

/** A token's name, or a six-digit hex value from another theme file. */
export type ThemeColor = ColorName | `#${string}`;

const TINT_OPACITY = 0.14;

function isColorName(color: ThemeColor): color is ColorName {
  return color in colors;
}

export function resolveColor(color: ThemeColor): string {
  return isColorName(color) ? colors[color] : color;
}

/** Returns `color` as an eight-digit hex value. `opacity` is from 0 to 1. */
export function applyOpacity(color: ThemeColor, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return resolveColor(color) + alpha.toString(16).padStart(2, '0');
}

/** The translucent fill behind text or an icon of the same `color`. */
export function getTint(color: ThemeColor): string {
  return applyOpacity(color, TINT_OPACITY);
}

export function getNetColor(net: number): ColorName {
  if (net === 0) {
    return 'foregroundMuted';
  }
  return net > 0 ? 'profit' : 'loss';
}
