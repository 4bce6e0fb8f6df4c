import {
  Children,
  isValidElement,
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
import PageDots from '../Layout/PageDots';
import { MAX_FONT_SCALE } from '../Text/AppText';

export const CHART_PAGE_HEIGHT = 196;
const SWIPE_THRESHOLD = 10;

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
  const { width, fontScale } = useWindowDimensions();
  const carouselRef = useRef<CarouselRef>(null);
  const [pageIndex, setPageIndex] = useState(0);

  const pages = Children.toArray(children).filter(isValidElement);
  const height =
    CHART_PAGE_HEIGHT * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);

  return (
    <View className="-mx-5 gap-2.5">
      <Carousel
        ref={carouselRef}
        testID="chart-carousel"
        data={pages}
        loop={false}
        itemSize={width}
        style={{ width, height }}
        onConfigurePanGesture={configurePanGesture}
        onSnapToItem={setPageIndex}
        renderItem={({ item }) => <View className="flex-1 px-5">{item}</View>}
      />
      <PageDots
        pageCount={pages.length}
        pageIndex={pageIndex}
        onChange={index => carouselRef.current?.scrollTo({ index })}
      />
    </View>
  );
}
