import Crown from 'lucide-react-native/icons/crown';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import ConnectionHint from '../../components/Feedback/ConnectionHint';
import EmptyView from '../../components/Feedback/EmptyView';
import Notice from '../../components/Feedback/Notice';
import SkeletonRows from '../../components/Feedback/SkeletonRows';
import PagedList from '../../components/Layout/PagedList';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import LeagueQueryView from '../../components/League/LeagueQueryView';
import { useLeague } from '../../components/League/useLeague';
import SuccessorRow from '../../components/LeagueSettings/SuccessorRow';
import { useAccount } from '../../hooks/useAccount';
import type { ScreenProps } from '../../navigation/rootStack';
import { useListMembersQuery } from '../../store/api/memberEndpoints';

const ROLE_NOTICE = (
  <Notice
    icon={Crown}
    color="highlight"
    message="The commissioner approves players, starts and ends sessions, and edits the league."
  />
);

export default function HandOverLeagueScreen({
  navigation,
  route,
}: ScreenProps<'HandOverLeague'>): ReactNode {
  const { leagueId } = route.params;
  const account = useAccount();
  const league = useLeague(leagueId).data;
  const membersQuery = useListMembersQuery({ leagueId });

  const handleHandedOver = (): void => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  return (
    <ScreenLayout
      header={<ScreenHeader title="New commissioner" subtitle={league?.name} />}
    >
      <LeagueQueryView
        query={membersQuery}
        errorTitle="Couldn’t load the members"
        skeleton={
          <>
            {ROLE_NOTICE}
            <SkeletonRows />
          </>
        }
      >
        {members => (
          <PagedList
            isGrouped
            data={members.filter(member => member.userId !== account.id)}
            keyExtractor={member => member.membershipId}
            renderItem={({ item }) => (
              <SuccessorRow
                leagueId={leagueId}
                member={item}
                onHandedOver={handleHandedOver}
              />
            )}
            onRefresh={membersQuery.refetch}
            header={
              <>
                {ROLE_NOTICE}
                <ConnectionHint action="Handing over" />
              </>
            }
            empty={
              <EmptyView
                icon={Users}
                title="Nobody to choose"
                message="Invite another player first."
              />
            }
          />
        )}
      </LeagueQueryView>
    </ScreenLayout>
  );
}
