import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import AppText, { type AppTextProps } from './AppText';

const SEPARATOR_WIDTH = 10;

interface DetailLineProps extends Pick<
  AppTextProps,
  'maxFontSizeMultiplier' | 'numberOfLines'
> {
  /** Those that are not strings are omitted. */
  details: readonly (string | false | null | undefined)[];
  /** Clear it where `details` fit on one line. That mounts one text instead of three views per detail. */
  canWrap?: boolean;
}

/** A caption such as "9 players · 3h 05m". It wraps between `details`, and shows no separator at a wrap. */
export default function DetailLine({
  details,
  canWrap = true,
  ...textProps
}: DetailLineProps): ReactNode {
  const separatorWidth = SEPARATOR_WIDTH * useFontScale();
  const texts = details.filter(detail => typeof detail === 'string');
  if (!canWrap) {
    return (
      <AppText variant="caption" {...textProps}>
        {texts.join(' · ')}
      </AppText>
    );
  }

  // Every detail starts with a separator. The first one of each line falls outside the clipped frame.
  return (
    <View className="overflow-hidden">
      <View
        className="flex-row flex-wrap"
        style={{ marginLeft: -separatorWidth }}
      >
        {texts.map((text, index) => (
          <View key={index} className="max-w-full flex-row">
            <AppText
              aria-hidden
              variant="caption"
              className="text-center"
              style={{ minWidth: separatorWidth }}
              {...textProps}
            >
              {index > 0 && '·'}
            </AppText>
            <AppText variant="caption" className="shrink" {...textProps}>
              {text}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}
