import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import AppText from './AppText';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
  className?: string;
}

export default function CountBadge({
  count,
  className,
}: CountBadgeProps): ReactNode {
  if (count === 0) {
    return null;
  }
  return (
    <View
      className={clsx(
        'h-[18px] min-w-[18px] items-center justify-center rounded-full bg-highlight px-1',
        className,
      )}
    >
      <AppText
        variant="pill"
        weight="bold"
        color="background"
        allowFontScaling={false}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}
