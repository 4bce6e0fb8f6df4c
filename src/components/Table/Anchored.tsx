import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Point } from './tableLayout';

/** Exceeds the height of any child. */
const CONTAINER_HEIGHT = 160;

interface AnchoredProps {
  point: Point;
  children: ReactNode;
}

/** Centres `children` on `point`. */
export default function Anchored({
  point,
  children,
}: AnchoredProps): ReactNode {
  const position = {
    top: point.y - CONTAINER_HEIGHT / 2,
    // Insetting one side moves the centre by half of the inset.
    left: Math.max(0, 2 * point.x),
    right: Math.max(0, -2 * point.x),
  };
  return <View style={[styles.container, position]}>{children}</View>;
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    height: CONTAINER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
