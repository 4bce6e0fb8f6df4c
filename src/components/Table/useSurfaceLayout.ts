import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import {
  calculateTableLayout,
  type Size,
  type TableLayout,
} from './tableLayout';

/** The surface's share of the window's height, assumed until it is measured. */
const ESTIMATED_HEIGHT_RATIO = 0.62;

/** Shorter windows put each seat's cards beside its plate. */
const MIN_REGULAR_WINDOW_HEIGHT = 760;

interface SurfaceLayout {
  layout: TableLayout;
  /** For the view that contains the felt. */
  handleLayout(event: LayoutChangeEvent): void;
}

export function useSurfaceLayout(): SurfaceLayout {
  const { width, height } = useWindowDimensions();
  const [size, setSize] = useState<Size>({
    width,
    height: height * ESTIMATED_HEIGHT_RATIO,
  });
  return {
    layout: calculateTableLayout(size, height < MIN_REGULAR_WINDOW_HEIGHT),
    handleLayout: event => setSize(event.nativeEvent.layout),
  };
}
