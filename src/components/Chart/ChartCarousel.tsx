import {
  Children,
  isValidElement,
  useDeferredValue,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import { useFontScale } from '../../hooks/useFontScale';
import PageDots from '../Layout/PageDots';

export const CHART_PAGE_HEIGHT = 196;
const SWIPE_THRESHOLD = 10;
const FLING_PROJECTION_SECONDS = 0.16;

/** Leaves vertical drags to the screen's scroll view. */
function configurePanGesture(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]);
}

/** Shows each direct child as a swipeable page that spans the screen. */
export default function ChartCarousel({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { width } = useWindowDimensions();
  const carouselRef = useRef<CarouselRef>(null);
  const [snappedIndex, setSnappedIndex] = useState(0);
  // The charts are the screen's slowest part, so they render after its first frame.
  const isFirstFrame = useDeferredValue(false, true);

  const pages = Children.toArray(children).filter(isValidElement);
  const pageIndex = Math.min(snappedIndex, pages.length - 1);
  const height = CHART_PAGE_HEIGHT * useFontScale();

  return (
    <View className="-mx-5 gap-2.5">
      {isFirstFrame ? (
        <View style={{ height }} />
      ) : (
        <Carousel
          // The carousel keeps its offset in pixels, which a new width or page count invalidates.
          key={`${width}-${pages.length}`}
          defaultIndex={pageIndex}
          ref={carouselRef}
          testID="chart-carousel"
          data={pages}
          loop={false}
          // The "page" mode springs back from a slow drag, however far it went.
          snapMode="nearest"
          snapMomentum={FLING_PROJECTION_SECONDS}
          itemSize={width}
          style={{ width, height }}
          onConfigurePanGesture={configurePanGesture}
          onSnapToItem={setSnappedIndex}
          renderItem={({ item }) => <View className="flex-1 px-5">{item}</View>}
        />
      )}
      <PageDots
        pageCount={pages.length}
        pageIndex={pageIndex}
        onChange={index => carouselRef.current?.scrollTo({ index })}
      />
    </View>
  );
}
