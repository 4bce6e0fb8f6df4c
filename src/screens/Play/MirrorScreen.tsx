import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactNode } from 'react';
import QueryView from '../../components/Feedback/QueryView';
import SkeletonBlock from '../../components/Feedback/SkeletonBlock';
import SkeletonRows from '../../components/Feedback/SkeletonRows';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import ScreenScrollView from '../../components/Layout/ScreenScrollView';
import FriendMirrorList from '../../components/Mirror/FriendMirrorList';
import MedalHero from '../../components/Mirror/MedalHero';
import MedalHeroSkeleton from '../../components/Mirror/MedalHeroSkeleton';
import RundownCard from '../../components/Mirror/RundownCard';
import TendenciesCard from '../../components/Mirror/TendenciesCard';
import TierProgressCard from '../../components/Mirror/TierProgressCard';
import AppText from '../../components/Text/AppText';
import SectionHeading from '../../components/Text/SectionHeading';
import {
  useGetMyMirrorQuery,
  useListFriendMirrorsQuery,
} from '../../store/api/mirrorEndpoints';
import { useGetCurrentRundownsQuery } from '../../store/api/rundownEndpoints';
import { tierColors } from '../../theme/tierColors';
import { formatCount } from '../../utils/formatCount';

export default function MirrorScreen(): ReactNode {
  const mirrorQuery = useGetMyMirrorQuery();
  const rundownsQuery = useGetCurrentRundownsQuery();
  const friendMirrorsQuery = useListFriendMirrorsQuery();

  const handleRefresh = (): Promise<unknown> =>
    Promise.all([
      mirrorQuery.refetch(),
      rundownsQuery.refetch(),
      friendMirrorsQuery.refetch(),
    ]);

  return (
    <ScreenLayout
      header={<ScreenHeader title="Mirror Match" />}
      glowColor={mirrorQuery.data && tierColors[mirrorQuery.data.tier]}
    >
      <QueryView
        query={mirrorQuery}
        errorTitle="Couldn’t load your mirror"
        skeleton={<MedalHeroSkeleton />}
      >
        {mirror => (
          <ScreenScrollView onRefresh={handleRefresh}>
            <MedalHero
              icon={ScanFace}
              color={tierColors[mirror.tier]}
              title={`${mirror.tier} mirror`}
              subtitle={`${formatCount(mirror.handsTrained, 'hand')} trained`}
            />
            <TierProgressCard handsTrained={mirror.handsTrained} />
            <QueryView
              isInline
              query={rundownsQuery}
              errorTitle="Couldn’t load today’s rundown"
              skeleton={<SkeletonBlock height={106} />}
            >
              {rundowns => <RundownCard rundowns={rundowns} />}
            </QueryView>

            <SectionHeading title="Friends’ mirrors" />
            <QueryView
              isInline
              query={friendMirrorsQuery}
              errorTitle="Couldn’t load friends’ mirrors"
              skeleton={<SkeletonRows rowCount={3} />}
            >
              {mirrors => <FriendMirrorList mirrors={mirrors} />}
            </QueryView>

            <SectionHeading
              title="How you play"
              right={<AppText variant="caption">Only you see this</AppText>}
            />
            <TendenciesCard profile={mirror} />
          </ScreenScrollView>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
