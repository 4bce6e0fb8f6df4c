import type { ReactNode } from 'react';
import PagedList, { CARDS_PER_SCREEN } from '../../components/Layout/PagedList';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import HandReviewCard from '../../components/Play/HandReviewCard';
import type { ScreenProps } from '../../navigation/rootStack';

export default function HandReviewScreen({
  route,
}: ScreenProps<'HandReview'>): ReactNode {
  const { hands, opponentName } = route.params;
  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title="Hand review"
          subtitle={`Against ${opponentName}`}
        />
      }
    >
      <PagedList
        data={hands}
        keyExtractor={(_hand, index) => String(index)}
        initialNumToRender={CARDS_PER_SCREEN}
        renderItem={({ item, index }) => (
          <HandReviewCard
            hand={item}
            handNumber={index + 1}
            opponentName={opponentName}
          />
        )}
      />
    </ScreenLayout>
  );
}
