import { formatNet, type Currency } from '@homefelt/domain';
import type { ReactNode } from 'react';
import { getNetColor } from '../../theme/themeColor';
import AppText, { type AppTextProps, type TextVariant } from './AppText';

/** How many characters of each size fit across a card on a 320 pt screen. */
const MAX_HERO_LENGTH = 11;
const MAX_TITLE_LENGTH = 14;

function getFittingHeroVariant(text: string): TextVariant {
  if (text.length <= MAX_HERO_LENGTH) {
    return 'hero';
  }
  return text.length <= MAX_TITLE_LENGTH ? 'title' : 'cardTitle';
}

interface NetTextProps extends Omit<AppTextProps, 'color' | 'children'> {
  /** In minor units. Null when the viewer may not see it. */
  net: number | null;
  currency: Currency | null;
}

export default function NetText({
  net,
  currency,
  variant,
  ...textProps
}: NetTextProps): ReactNode {
  const isHidden = net === null || currency === null;
  const text = isHidden ? 'Hidden' : formatNet(net, currency);
  return (
    <AppText
      variant={variant === 'hero' ? getFittingHeroVariant(text) : variant}
      color={isHidden ? 'foregroundMuted' : getNetColor(net)}
      weight="bold"
      isTabular
      numberOfLines={1}
      adjustsFontSizeToFit
      {...textProps}
    >
      {text}
    </AppText>
  );
}
