import type { Suit } from '@homefelt/domain';
import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { artworkColors, artworkShadows } from '../../theme/artwork';
import { getCardFrame } from './cardMetrics';
import { SUIT_PATHS } from './suitPaths';

export interface CardFace {
  /** As printed: `2` to `10`, `J`, `Q`, `K` or `A`. */
  rank: string;
  suit: Suit;
}

interface PlayingCardProps extends CardFace {
  width: number;
  hasPip?: boolean;
}

const SPOKEN_RANKS: Record<string, string> = {
  J: 'Jack',
  Q: 'Queen',
  K: 'King',
  A: 'Ace',
};

function PlayingCard({
  rank,
  suit,
  width,
  hasPip = true,
}: PlayingCardProps): ReactNode {
  const isRed = suit === 'hearts' || suit === 'diamonds';
  const color = isRed ? artworkColors.redSuit : artworkColors.blackSuit;
  const rankStyle = {
    color,
    top: width * 0.06,
    left: width * 0.12,
    fontSize: width * 0.48,
    lineHeight: width * 0.56,
    letterSpacing: width * -0.02,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={`${SPOKEN_RANKS[rank] ?? rank} of ${suit}`}
      style={[styles.card, getCardFrame(width)]}
    >
      {hasPip && (
        <Svg width="100%" height="100%" viewBox="0 0 100 140">
          <Path
            d={SUIT_PATHS[suit]}
            fill={color}
            transform="translate(35 74) scale(0.54)"
          />
        </Svg>
      )}
      <Text allowFontScaling={false} style={[styles.rank, rankStyle]}>
        {rank}
      </Text>
    </View>
  );
}

export default memo(PlayingCard);

const styles = StyleSheet.create({
  card: {
    backgroundColor: artworkColors.cardFace,
    boxShadow: artworkShadows.card,
  },
  rank: { position: 'absolute', fontWeight: '800' },
});
