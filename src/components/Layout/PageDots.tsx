import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getAdjustableProps } from '../../utils/getAdjustableProps';

interface PageDotsProps {
  pageCount: number;
  pageIndex: number;
  /** Called when a screen reader turns the page, since it cannot swipe. */
  onChange(pageIndex: number): void;
  className?: string;
}

export default function PageDots({
  pageCount,
  pageIndex,
  onChange,
  className,
}: PageDotsProps): ReactNode {
  return (
    <View
      {...getAdjustableProps(pageIndex, pageCount, onChange)}
      aria-label={`Page ${pageIndex + 1} of ${pageCount}`}
      className={clsx('flex-row justify-center gap-1.5', className)}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          className={clsx(
            'h-1.5 rounded-full',
            index === pageIndex ? 'w-6 bg-highlight' : 'w-1.5 bg-foreground/30',
          )}
        />
      ))}
    </View>
  );
}
