import type { ReactNode } from 'react';
import AppText, { type AppTextProps } from '../Text/AppText';
import { TABLE_MAX_FONT_SCALE } from './tableLayout';

export default function TableLabel(props: AppTextProps): ReactNode {
  return (
    <AppText
      isTabular
      numberOfLines={1}
      maxFontSizeMultiplier={TABLE_MAX_FONT_SCALE}
      {...props}
    />
  );
}
