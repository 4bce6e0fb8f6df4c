import type { ReactNode } from 'react';
import QueryView from '../../components/Feedback/QueryView';
import SkeletonBlock from '../../components/Feedback/SkeletonBlock';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import HandReviewList from '../../components/Play/HandReviewList';
import type { ScreenProps } from '../../navigation/rootStack';
import { useListMatchHandsQuery } from '../../store/api/matchEndpoints';

const SKELETON = Array.from({ length: 3 }, (_, index) => (
  <SkeletonBlock key={index} height={156} />
));

export default function LiveMatchReviewScreen({
  route,
}: ScreenProps<'LiveMatchReview'>): ReactNode {
  const { matchId, opponentName } = route.params;
  const handsQuery = useListMatchHandsQuery({ matchId });

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title="Hand review"
          subtitle={`Against ${opponentName}`}
        />
      }
    >
      <QueryView
        query={handsQuery}
        errorTitle="Couldn’t load the hands"
        skeleton={SKELETON}
      >
        {hands => <HandReviewList hands={hands} opponentName={opponentName} />}
      </QueryView>
    </ScreenLayout>
  );
}
