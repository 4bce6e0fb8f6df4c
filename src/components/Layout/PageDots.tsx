import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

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
  const handleAccessibilityAction = (event: AccessibilityActionEvent): void => {
    const nextIndex =
      pageIndex + (event.nativeEvent.actionName === 'increment' ? 1 : -1);
    if (nextIndex >= 0 && nextIndex < pageCount) {
      onChange(nextIndex);
    }
  };

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={`Page ${pageIndex + 1} of ${pageCount}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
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
