import type { ReactNode } from 'react';
import BadgeSection from '../../components/Badge/BadgeSection';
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
import { useProfileQueries } from './useProfileQueries';

export default function PlayerProfileScreen({
  route,
}: ScreenProps<'PlayerProfile'>): ReactNode {
  const { userId } = route.params;
  const { profileQuery, badgeQuery, refetchAll } = useProfileQueries(userId);
  const player = profileQuery.data;

  const header = (
    <ScreenHeader
      title="Profile"
      subtitle={player?.relationship === 'friend' ? 'Your friend' : undefined}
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
        skeleton={<ProfileSkeleton hasIdentity />}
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
