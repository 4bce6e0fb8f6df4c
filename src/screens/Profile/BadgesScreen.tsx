import type { ReactNode } from 'react';
import BadgeCollection from '../../components/Badge/BadgeCollection';
import BadgeSheet from '../../components/Badge/BadgeSheet';
import HeadingSkeleton from '../../components/Feedback/HeadingSkeleton';
import QueryView from '../../components/Feedback/QueryView';
import SkeletonBlock from '../../components/Feedback/SkeletonBlock';
import SkeletonRows from '../../components/Feedback/SkeletonRows';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import ScreenScrollView from '../../components/Layout/ScreenScrollView';
import { useAccount } from '../../hooks/useAccount';
import type { ScreenProps } from '../../navigation/rootStack';
import {
  profileEndpoints,
  useListPlayerBadgesQuery,
} from '../../store/api/profileEndpoints';

export default function BadgesScreen({
  navigation,
  route,
}: ScreenProps<'Badges'>): ReactNode {
  const account = useAccount();
  const { userId = account.id, badgeCode } = route.params ?? {};
  const query = useListPlayerBadgesQuery({ userId });
  const { data: cachedProfile } =
    profileEndpoints.endpoints.getPlayerProfile.useQueryState({ userId });

  return (
    <ScreenLayout
      glowColor="highlight"
      header={
        <ScreenHeader title="Badges" subtitle={cachedProfile?.displayName} />
      }
    >
      <QueryView
        query={query}
        errorTitle="Couldn’t load the badges"
        skeleton={
          <>
            <SkeletonBlock height={184} />
            <HeadingSkeleton />
            <SkeletonRows rowHeight={98} />
          </>
        }
      >
        {badges => (
          <ScreenScrollView onRefresh={query.refetch}>
            <BadgeCollection
              badges={badges}
              onSelect={code => navigation.setParams({ badgeCode: code })}
            />
          </ScreenScrollView>
        )}
      </QueryView>
      <BadgeSheet
        badge={query.data?.find(badge => badge.code === badgeCode)}
        onClose={() => navigation.setParams({ badgeCode: undefined })}
      />
    </ScreenLayout>
  );
}
