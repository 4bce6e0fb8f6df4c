import type { HandView } from '@homefelt/domain';
import type { ReactNode } from 'react';
import PagedList from '../Layout/PagedList';
import HandReviewCard from './HandReviewCard';

interface HandReviewListProps {
  hands: readonly HandView[];
  opponentName: string;
}

export default function HandReviewList({
  hands,
  opponentName,
}: HandReviewListProps): ReactNode {
  return (
    <PagedList
      data={hands}
      keyExtractor={(_hand, index) => String(index)}
      initialNumToRender={5}
      renderItem={({ item, index }) => (
        <HandReviewCard
          hand={item}
          handNumber={index + 1}
          opponentName={opponentName}
        />
      )}
    />
  );
}
