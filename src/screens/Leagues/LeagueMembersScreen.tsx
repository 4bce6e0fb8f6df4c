import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import ActionButton from '../../components/Button/ActionButton';
import LinkButton from '../../components/Button/LinkButton';
import ConnectionHint from '../../components/Feedback/ConnectionHint';
import InviteSheet from '../../components/Invite/InviteSheet';
import PagedList from '../../components/Layout/PagedList';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import LeaguePlayerRow from '../../components/League/LeaguePlayerRow';
import LeagueQueryView from '../../components/League/LeagueQueryView';
import { useLeague } from '../../components/League/useLeague';
import RemoveMemberButton from '../../components/LeagueSettings/RemoveMemberButton';
import AppText from '../../components/Text/AppText';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { ScreenProps } from '../../navigation/rootStack';
import type { Member } from '../../store/api/generated/members';
import { useListMembersQuery } from '../../store/api/memberEndpoints';
import { formatWithPattern } from '../../utils/formatTime';

function describeMember({ isCommissioner, joinedAt }: Member): ReactNode {
  if (isCommissioner) {
    return (
      <AppText variant="caption" color="highlight">
        Commissioner
      </AppText>
    );
  }
  return `Joined ${formatWithPattern(joinedAt, 'MMM yyyy')}`;
}

export default function LeagueMembersScreen({
  navigation,
  route,
}: ScreenProps<'LeagueMembers'>): ReactNode {
  const { leagueId } = route.params;
  const league = useLeague(leagueId).data;
  const membersQuery = useListMembersQuery({ leagueId });
  const isOffline = useIsOffline();
  const [isInviting, setIsInviting] = useState(false);
  const canManage = league?.isCommissioner ?? false;

  const renderMember = (member: Member): ReactElement => (
    <LeaguePlayerRow
      testID="member"
      player={member}
      subtitle={describeMember(member)}
      hasChevron={!canManage}
      actions={
        canManage &&
        !member.isCommissioner && <RemoveMemberButton member={member} />
      }
    />
  );

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title="Members"
          subtitle={league?.name}
          right={
            league && (
              <LinkButton
                label="Guests"
                onPress={() => navigation.navigate('Guests', { leagueId })}
              />
            )
          }
        />
      }
      footer={
        league && (
          <>
            <ActionButton
              label="Invite players"
              icon={UserPlus}
              onPress={() => setIsInviting(true)}
            />
            <InviteSheet
              league={league}
              isOpen={isInviting}
              onClose={() => setIsInviting(false)}
            />
          </>
        )
      }
    >
      <LeagueQueryView
        query={membersQuery}
        errorTitle="Couldn’t load the members"
      >
        {members => (
          <PagedList
            isGrouped
            data={members}
            keyExtractor={member => member.membershipId}
            renderItem={({ item }) => renderMember(item)}
            onRefresh={membersQuery.refetch}
            header={
              canManage &&
              isOffline && <ConnectionHint action="Removing a member" />
            }
          />
        )}
      </LeagueQueryView>
    </ScreenLayout>
  );
}
