import { getRankLabel, getSuit, type Card } from '@homefelt/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { artworkShadows } from '../../theme/artwork';
import { getCardFrame } from '../Artwork/cardMetrics';
import PlayingCard from '../Artwork/PlayingCard';
import type { CardEmphasis } from './showdown';

const OUTLINE_WIDTH = 2;

interface FaceUpCardProps {
  card: Card;
  width: number;
  emphasis?: CardEmphasis;
}

export default function FaceUpCard({
  card,
  width,
  emphasis = 'normal',
}: FaceUpCardProps): ReactNode {
  const { borderRadius } = getCardFrame(width);

  return (
    <View testID={`${emphasis}-card`}>
      {emphasis === 'highlighted' && (
        <View
          className="absolute bg-highlight"
          style={[
            styles.outline,
            { borderRadius: borderRadius + OUTLINE_WIDTH },
          ]}
        />
      )}
      <PlayingCard
        rank={getRankLabel(card)}
        suit={getSuit(card)}
        width={width}
      />
      {emphasis === 'dimmed' && (
        <View
          className="absolute inset-0 bg-heroStart/35"
          style={{ borderRadius }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { inset: -OUTLINE_WIDTH, boxShadow: artworkShadows.highlight },
});
