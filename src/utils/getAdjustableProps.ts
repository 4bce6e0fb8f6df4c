import type { ViewProps } from 'react-native';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Props that let a screen reader step `index` through `itemCount` items, in place of a gesture. */
export function getAdjustableProps(
  index: number,
  itemCount: number,
  onChange: (index: number) => void,
): ViewProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityActions: ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) => {
      const nextIndex =
        index + (nativeEvent.actionName === 'increment' ? 1 : -1);
      if (nextIndex >= 0 && nextIndex < itemCount) {
        onChange(nextIndex);
      }
    },
  };
}
