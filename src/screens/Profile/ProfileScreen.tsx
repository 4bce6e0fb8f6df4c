import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import BadgeSection from '../../components/Badge/BadgeSection';
import IconButton from '../../components/Button/IconButton';
import QueryView from '../../components/Feedback/QueryView';
import FriendsLink from '../../components/Friends/FriendsLink';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import ScreenScrollView from '../../components/Layout/ScreenScrollView';
import NotificationBanner from '../../components/Notifications/NotificationBanner';
import ProfileIdentity from '../../components/Profile/ProfileIdentity';
import ProfileSkeleton from '../../components/Profile/ProfileSkeleton';
import ProfileStats from '../../components/Profile/ProfileStats';
import { useAccount } from '../../hooks/useAccount';
import { useProfileQueries } from './useProfileQueries';

/** The Profile tab: the signed-in user's own profile. */
export default function ProfileScreen(): ReactNode {
  const navigation = useNavigation();
  const {
    id,
    profile: { displayName, verified, city },
  } = useAccount();
  const { profileQuery, badgeQuery, refetchAll } = useProfileQueries(id);

  const header = (
    <View className="px-5 pb-3 pt-2">
      <ProfileIdentity
        player={{ id, displayName, verified, cityName: city.name }}
        counts={profileQuery.data}
        right={
          <IconButton
            icon={Settings}
            label="Settings"
            onPress={() => navigation.navigate('AccountSettings')}
          />
        }
      />
    </View>
  );

  return (
    <ScreenLayout header={header}>
      <QueryView
        query={profileQuery}
        errorTitle="Couldn’t load your stats"
        skeleton={<ProfileSkeleton variant="tab" />}
      >
        {profile => (
          <ScreenScrollView onRefresh={refetchAll}>
            <NotificationBanner />
            <ProfileStats profile={profile}>
              <FriendsLink />
            </ProfileStats>
            <BadgeSection userId={id} query={badgeQuery} />
          </ScreenScrollView>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
