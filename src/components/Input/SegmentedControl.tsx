import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { MAX_DISPLAY_FONT_SCALE } from '../../theme/metrics';
import AppText from '../Text/AppText';

export interface Segment<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly Segment<Value>[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
  className?: string;
}

export default function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>): ReactNode {
  // Equal widths leave no padding around the longest label of large text.
  const widthClass = useHasLargeText() ? 'shrink grow' : 'flex-1';
  return (
    <View
      role="tablist"
      aria-label={label}
      className={clsx(
        'flex-row rounded-field border border-divider bg-card px-1',
        className,
      )}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className={clsx('min-h-11 py-1 active:opacity-70', widthClass)}
          >
            <View
              className={clsx(
                'grow items-center justify-center rounded-[10px] px-1',
                isSelected ? 'bg-brand' : 'bg-card',
              )}
            >
              <AppText
                variant="caption"
                weight="semibold"
                color={isSelected ? 'foreground' : 'foregroundMuted'}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
                adjustsFontSizeToFit
              >
                {option.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
