import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import BadgeSection from '../../components/Badge/BadgeSection';
import EmptyView from '../../components/Feedback/EmptyView';
import QueryView from '../../components/Feedback/QueryView';
import FriendPlayButtons from '../../components/Friends/FriendPlayButtons';
import RelationshipButtons from '../../components/Friends/RelationshipButtons';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import ScreenScrollView from '../../components/Layout/ScreenScrollView';
import PlayerMenu from '../../components/Profile/PlayerMenu';
import ProfileIdentity from '../../components/Profile/ProfileIdentity';
import ProfileSkeleton from '../../components/Profile/ProfileSkeleton';
import ProfileStats from '../../components/Profile/ProfileStats';
import type { ScreenProps } from '../../navigation/rootStack';
import { getErrorMessage, hasErrorStatus } from '../../store/api/apiError';
import type { Relationship } from '../../store/api/generated/profiles';
import { useProfileQueries } from './useProfileQueries';

const SUBTITLES: Partial<Record<Relationship, string>> = {
  friend: 'Your friend',
  requestSent: 'Request sent',
};

export default function PlayerProfileScreen({
  navigation,
  route,
}: ScreenProps<'PlayerProfile'>): ReactNode {
  const { userId } = route.params;
  const { profileQuery, badgeQuery, refetchAll } = useProfileQueries(userId);
  const player = profileQuery.data;

  // A deleted player's cached profile must not win over the error.
  if (hasErrorStatus(profileQuery.error, 404)) {
    return (
      <ScreenLayout header={<ScreenHeader title="Profile" />}>
        <ScreenScrollView>
          <EmptyView
            icon={UserX}
            title="Empty seat"
            message={getErrorMessage(profileQuery.error)}
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        </ScreenScrollView>
      </ScreenLayout>
    );
  }

  const header = (
    <ScreenHeader
      title="Profile"
      subtitle={player && SUBTITLES[player.relationship]}
      right={
        player &&
        player.relationship !== 'self' && <PlayerMenu player={player} />
      }
    />
  );

  return (
    <ScreenLayout header={header}>
      <QueryView
        query={profileQuery}
        errorTitle="Couldn’t load this profile"
        skeleton={<ProfileSkeleton variant="player" />}
      >
        {profile => (
          <ScreenScrollView onRefresh={refetchAll}>
            <ProfileIdentity player={profile} counts={profile} />
            <RelationshipButtons player={profile} />
            {profile.relationship === 'friend' && (
              <FriendPlayButtons friendId={userId} />
            )}
            <ProfileStats profile={profile} />
            <BadgeSection userId={userId} query={badgeQuery} />
          </ScreenScrollView>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
