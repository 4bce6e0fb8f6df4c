import type { ReactNode } from 'react';
import { View } from 'react-native';
import CardSlot from '../Artwork/CardSlot';
import SkeletonBlock from '../Feedback/SkeletonBlock';
import Anchored from './Anchored';
import BoardCards from './BoardCards';
import ControlPanel from './ControlPanel';
import Felt from './Felt';
import type { SeatLayout } from './tableLayout';
import TableScreenLayout from './TableScreenLayout';
import { useSurfaceLayout } from './useSurfaceLayout';

const HEADER = (
  <>
    <View className="flex-1 items-center gap-2">
      <SkeletonBlock width={90} height={13} />
      <SkeletonBlock width={130} height={10} />
    </View>
    <SkeletonBlock width={48} height={48} radius={24} />
  </>
);

function SeatSkeleton({ layout }: { layout: SeatLayout }): ReactNode {
  const card = (
    <View className="rounded-lg bg-divider">
      <CardSlot width={layout.cardWidth} />
    </View>
  );
  return (
    <>
      {' '}
      <Anchored point={layout.cards}>
        <View className="flex-row gap-1">
          {card}
          {card}
        </View>
      </Anchored>
      <Anchored point={layout.plate}>
        <View className="h-12 w-[118px] flex-row items-center gap-2 rounded-full border border-outlineStrong bg-card pl-1.5">
          <SkeletonBlock width={36} height={36} />
          <SkeletonBlock width={50} height={12} />
        </View>
      </Anchored>
    </>
  );
}

export default function TableSkeleton({
  onBack,
}: {
  onBack(): void;
}): ReactNode {
  const { layout, handleLayout } = useSurfaceLayout();
  return (
    <TableScreenLayout closeLabel="Back" onClose={onBack} header={HEADER}>
      <View
        accessible
        aria-label="Loading"
        aria-busy
        className="flex-1"
        onLayout={handleLayout}
      >
        <Felt {...layout.felt} />
        <SeatSkeleton layout={layout.opponent} />
        <Anchored point={layout.board}>
          <BoardCards
            cards={[]}
            cardWidth={layout.boardCardWidth}
            winningCards={null}
          />
        </Anchored>
        <SeatSkeleton layout={layout.viewer} />
      </View>
      <ControlPanel header="Finding your seat…" />
    </TableScreenLayout>
  );
}
