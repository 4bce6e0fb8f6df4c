import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactNode } from 'react';
import ActionButton from '../../components/Button/ActionButton';
import QueryView from '../../components/Feedback/QueryView';
import SectionQueryView from '../../components/Feedback/SectionQueryView';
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
import type { ScreenProps } from '../../navigation/rootStack';
import {
  useGetMyMirrorQuery,
  useListFriendMirrorsQuery,
} from '../../store/api/mirrorEndpoints';
import { useGetCurrentRundownsQuery } from '../../store/api/rundownEndpoints';
import { tierColors } from '../../theme/tierColors';
import { formatCount } from '../../utils/formatCount';

const RUNDOWN_SKELETON = <SkeletonBlock height={106} />;
const FRIENDS_SKELETON = <SkeletonRows rowCount={3} />;
const SCREEN_SKELETON = (
  <>
    <MedalHeroSkeleton />
    <SkeletonBlock height={116} />
    {RUNDOWN_SKELETON}
    <SectionHeading title="Friends’ mirrors" />
    {FRIENDS_SKELETON}
  </>
);

export default function MirrorScreen({
  navigation,
}: ScreenProps<'Mirror'>): ReactNode {
  const mirrorQuery = useGetMyMirrorQuery();
  const rundownsQuery = useGetCurrentRundownsQuery();
  const friendMirrorsQuery = useListFriendMirrorsQuery();
  const isUntrained = mirrorQuery.data?.handsTrained === 0;

  const handleTrain = (): void =>
    navigation.navigate('TrainingMatch', {
      opponent: { kind: 'style', styleId: 'gambler' },
    });

  const handleRefresh = (): Promise<unknown> =>
    Promise.all([
      mirrorQuery.refetch(),
      rundownsQuery.refetch(),
      friendMirrorsQuery.refetch(),
    ]);

  return (
    <ScreenLayout
      header={<ScreenHeader title="Mirror Match" />}
      footer={
        isUntrained && (
          <ActionButton label="Start training" onPress={handleTrain} />
        )
      }
      glowColor={mirrorQuery.data && tierColors[mirrorQuery.data.tier]}
    >
      <QueryView
        query={mirrorQuery}
        errorTitle="Couldn’t load your mirror"
        skeleton={SCREEN_SKELETON}
      >
        {mirror => (
          <ScreenScrollView onRefresh={handleRefresh}>
            <MedalHero
              icon={ScanFace}
              color={tierColors[mirror.tier]}
              title={`${mirror.tier} mirror`}
              subtitle={
                isUntrained
                  ? 'A bot that learns to play like you.'
                  : `${formatCount(mirror.handsTrained, 'hand')} trained`
              }
            />
            <TierProgressCard handsTrained={mirror.handsTrained} />
            <SectionQueryView
              query={rundownsQuery}
              errorMessage="Couldn’t load today’s rundown."
              skeleton={RUNDOWN_SKELETON}
            >
              {rundowns => <RundownCard rundowns={rundowns} />}
            </SectionQueryView>

            <SectionHeading title="Friends’ mirrors" />
            <SectionQueryView
              query={friendMirrorsQuery}
              errorMessage="Couldn’t load friends’ mirrors."
              skeleton={FRIENDS_SKELETON}
            >
              {mirrors => <FriendMirrorList mirrors={mirrors} />}
            </SectionQueryView>

            {!isUntrained && (
              <>
                <SectionHeading
                  title="How you play"
                  right={<AppText variant="caption">Private</AppText>}
                />
                <TendenciesCard profile={mirror} />
              </>
            )}
          </ScreenScrollView>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
