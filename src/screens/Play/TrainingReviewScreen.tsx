import type { ReactNode } from 'react';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import HandReviewList from '../../components/Play/HandReviewList';
import type { ScreenProps } from '../../navigation/rootStack';

export default function TrainingReviewScreen({
  route,
}: ScreenProps<'TrainingReview'>): ReactNode {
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
      <HandReviewList hands={hands} opponentName={opponentName} />
    </ScreenLayout>
  );
}
