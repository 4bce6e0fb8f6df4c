import Swords from 'lucide-react-native/icons/swords';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement, ReactNode } from 'react';
import ConnectionHint from '../../components/Feedback/ConnectionHint';
import Notice from '../../components/Feedback/Notice';
import QueryView from '../../components/Feedback/QueryView';
import SkeletonBlock from '../../components/Feedback/SkeletonBlock';
import SkeletonRows from '../../components/Feedback/SkeletonRows';
import PagedList from '../../components/Layout/PagedList';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import ChallengeButton from '../../components/Play/ChallengeButton';
import FriendRecordRow from '../../components/Play/FriendRecordRow';
import {
  getAvailability,
  sortByAvailability,
} from '../../components/Play/friendRecords';
import MatchRules from '../../components/Play/MatchRules';
import NoFriendsView from '../../components/Play/NoFriendsView';
import type { FriendRecord } from '../../store/api/generated/head2head';
import { usePolledFriendRecords } from './usePolledFriendRecords';

const SKELETON = (
  <>
    <SkeletonBlock height={66} />
    <SkeletonRows />
  </>
);

// A busy or offline friend can be challenged too: their status may have changed, and the server decides.
function renderFriend({ item: record }: { item: FriendRecord }): ReactElement {
  return (
    <FriendRecordRow
      record={record}
      actions={
        <ChallengeButton
          opponentId={record.friend.id}
          label="Challenge"
          accessibilityLabel={`Challenge ${record.friend.displayName}`}
          size="compact"
          variant={
            getAvailability(record) === 'online' ? 'primary' : 'secondary'
          }
        />
      }
    />
  );
}

export default function ChallengeFriendScreen(): ReactNode {
  const recordsQuery = usePolledFriendRecords();

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title="Challenge friend"
          subtitle="They have a minute to accept"
        />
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
            renderItem={renderFriend}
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
                  title="Sudden death"
                  message="If you both still have chips when the clock runs out, the next hand that isn’t split wins the match."
                />
              )
            }
            empty={
              <NoFriendsView
                icon={Swords}
                message="Add a friend, then challenge them to a quick match."
              />
            }
            onRefresh={recordsQuery.refetch}
          />
        )}
      </QueryView>
    </ScreenLayout>
  );
}
