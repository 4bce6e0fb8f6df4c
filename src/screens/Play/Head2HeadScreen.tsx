import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import QueryView from '../../components/Feedback/QueryView';
import SkeletonBlock from '../../components/Feedback/SkeletonBlock';
import SkeletonRows from '../../components/Feedback/SkeletonRows';
import PagedList from '../../components/Layout/PagedList';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import Head2HeadRow from '../../components/Play/Head2HeadRow';
import LifetimeRecordCard from '../../components/Play/LifetimeRecordCard';
import NoFriendsView from '../../components/Play/NoFriendsView';
import SectionHeading from '../../components/Text/SectionHeading';
import { usePolledFriendRecords } from './usePolledFriendRecords';

const SKELETON = (
  <>
    <SkeletonBlock height={186} />
    <SectionHeading title="By friend" />
    <SkeletonRows />
  </>
);

export default function Head2HeadScreen(): ReactNode {
  const recordsQuery = usePolledFriendRecords();

  return (
    <ScreenLayout header={<ScreenHeader title="Head2Head" />}>
      <QueryView
        query={recordsQuery}
        errorTitle="Couldn’t load your record"
        skeleton={SKELETON}
      >
        {records => (
          <PagedList
            isGrouped
            data={records}
            keyExtractor={({ friend }) => friend.id}
            renderItem={({ item }) => <Head2HeadRow record={item} />}
            header={
              records.length > 0 && (
                <>
                  <LifetimeRecordCard records={records} />
                  <SectionHeading title="By friend" />
                </>
              )
            }
            empty={
              <NoFriendsView
                icon={Users}
                message="Add a friend to start a lifetime record."
              />
            }
            onRefresh={recordsQuery.refetch}
          />
        )}
      </QueryView>
    </ScreenLayout>
  );
}
