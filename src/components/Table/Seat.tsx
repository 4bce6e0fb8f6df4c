import type { Card } from '@homefelt/domain';
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors } from '../../theme/colors';
import PokerChip from '../Artwork/PokerChip';
import Anchored from './Anchored';
import HoleCards from './HoleCards';
import SeatPlate, { type SeatPlateProps } from './SeatPlate';
import SlideIn from './SlideIn';
import TableLabel from './TableLabel';
import { calculateOffset, type Point, type SeatLayout } from './tableLayout';
import { useValueAfterFlip } from './useValueAfterFlip';

const HAND_NAME_STYLES = {
  undecided: { className: 'bg-highlight/15', color: 'highlight' },
  won: { className: 'bg-highlight', color: 'background' },
  lost: { className: 'bg-background/50', color: 'foregroundMuted' },
} as const;

interface SeatProps extends SeatPlateProps {
  layout: SeatLayout;
  deckPoint: Point;
  winningCards: readonly Card[] | null;
}

export default function Seat({
  layout,
  deckPoint,
  winningCards,
  ...plateProps
}: SeatProps): ReactNode {
  const { display } = plateProps;
  const handName = useValueAfterFlip(display.handName);
  const handLabel = display.isFolded ? 'Folded' : handName;
  const outcome = display.isFolded ? 'lost' : display.outcome;
  const handNameStyle = HAND_NAME_STYLES[outcome ?? 'undecided'];

  return (
    <>
      <Anchored point={layout.cards}>
        <HoleCards
          cards={display.holeCards}
          cardWidth={layout.cardWidth}
          deckOffset={calculateOffset(layout.cards, deckPoint)}
          isFolded={display.isFolded}
          winningCards={winningCards}
        />
      </Anchored>
      <Anchored point={layout.plate}>
        <SeatPlate {...plateProps} />
      </Anchored>
      {display.actionLabel !== null && (
        <Anchored point={layout.bet}>
          <SlideIn
            key={display.actionLabel}
            origin={calculateOffset(layout.bet, layout.plate)}
          >
            <View className="flex-row items-center gap-1.5">
              {display.bet > 0 && (
                <PokerChip
                  size={22}
                  color={display.isViewer ? colors.brand : colors.loss}
                />
              )}
              <TableLabel weight="bold">{display.actionLabel}</TableLabel>
            </View>
          </SlideIn>
        </Anchored>
      )}
      {handLabel !== null && (
        <Anchored point={layout.handName}>
          <View
            className={clsx(
              'rounded-full px-2.5 py-[3px]',
              handNameStyle.className,
            )}
          >
            <TableLabel variant="pill" color={handNameStyle.color}>
              {handLabel}
            </TableLabel>
          </View>
        </Anchored>
      )}
      {display.hasButton && (
        <Anchored point={layout.dealerButton}>
          <View
            accessible
            aria-label={`Dealer: ${plateProps.player.name}`}
            className="h-6 w-6 items-center justify-center rounded-full bg-foreground"
          >
            <TableLabel variant="pill" weight="extrabold" color="background">
              D
            </TableLabel>
          </View>
        </Anchored>
      )}
    </>
  );
}
