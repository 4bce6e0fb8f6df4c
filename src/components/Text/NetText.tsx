import { formatNet, type Currency } from '@homefelt/domain';
import type { ReactNode } from 'react';
import { getNetColor } from '../../theme/themeColor';
import AppText, { type AppTextProps } from './AppText';

interface NetTextProps extends Omit<AppTextProps, 'color' | 'children'> {
  /** In minor units. Null when the viewer may not see it. */
  net: number | null;
  currency: Currency | null;
}

export default function NetText({
  net,
  currency,
  ...textProps
}: NetTextProps): ReactNode {
  const isHidden = net === null || currency === null;
  const text = isHidden ? 'Hidden' : formatNet(net, currency);
  return (
    <AppText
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
