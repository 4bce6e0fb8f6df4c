import Swords from 'lucide-react-native/icons/swords';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import ConnectionHint from '../../components/Feedback/ConnectionHint';
import Notice from '../../components/Feedback/Notice';
import QueryView from '../../components/Feedback/QueryView';
import SkeletonRows from '../../components/Feedback/SkeletonRows';
import PagedList from '../../components/Layout/PagedList';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import ChallengeFriendRow from '../../components/Play/ChallengeFriendRow';
import { sortByAvailability } from '../../components/Play/friendRecords';
import MatchRules from '../../components/Play/MatchRules';
import NoFriendsView from '../../components/Play/NoFriendsView';
import { usePolledFriendRecords } from './usePolledFriendRecords';

const SKELETON = (
  <>
    <MatchRules />
    <SkeletonRows />
  </>
);

export default function ChallengeFriendScreen(): ReactNode {
  const recordsQuery = usePolledFriendRecords();

  return (
    <ScreenLayout
      header={
        <ScreenHeader title="Challenge friend" subtitle="Heads-up hold’em" />
      }
    >
      <QueryView
        query={recordsQuery}
        errorTitle="Couldn’t load your friends"
        skeleton={SKELETON}
      >
        {records => (
          <PagedList
            isGrouped
            data={sortByAvailability(records)}
            keyExtractor={({ friend }) => friend.id}
            renderItem={({ item }) => <ChallengeFriendRow record={item} />}
            header={
              records.length > 0 && (
                <>
                  <MatchRules />
                  <ConnectionHint action="Challenging a friend" />
                </>
              )
            }
            footer={
              records.length > 0 && (
                <Notice
                  icon={Zap}
                  color="highlight"
                  title="Sudden-death overtime"
                  message="If you both still have chips when the clock runs out, the next hand that isn’t split decides the match."
                />
              )
            }
            empty={
              <NoFriendsView
                icon={Swords}
                message="Add a friend to play a five-minute match."
              />
            }
            onRefresh={recordsQuery.refetch}
          />
        )}
      </QueryView>
    </ScreenLayout>
  );
}
