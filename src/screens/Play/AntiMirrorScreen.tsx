import { HABIT_THRESHOLDS } from '@homefelt/domain';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Eye from 'lucide-react-native/icons/eye';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import ActionButton from '../../components/Button/ActionButton';
import SectionQueryView from '../../components/Feedback/SectionQueryView';
import SkeletonRows from '../../components/Feedback/SkeletonRows';
import ListGroup from '../../components/Layout/ListGroup';
import ListRow from '../../components/Layout/ListRow';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import ScreenScrollView from '../../components/Layout/ScreenScrollView';
import HabitReport from '../../components/Mirror/HabitReport';
import MedalHero from '../../components/Mirror/MedalHero';
import AppText from '../../components/Text/AppText';
import SectionHeading from '../../components/Text/SectionHeading';
import type { ScreenProps } from '../../navigation/rootStack';
import { useGetMyMirrorQuery } from '../../store/api/mirrorEndpoints';
import { colors } from '../../theme/colors';
import { formatCount } from '../../utils/formatCount';
import { formatPercent } from '../../utils/formatStats';

export default function AntiMirrorScreen({
  navigation,
}: ScreenProps<'AntiMirror'>): ReactNode {
  const mirrorQuery = useGetMyMirrorQuery();
  const handsTrained = mirrorQuery.data?.handsTrained ?? 0;

  const handlePlay = (): void =>
    navigation.navigate('TrainingMatch', { opponent: { kind: 'antiMirror' } });

  return (
    <ScreenLayout
      header={<ScreenHeader title="Anti-Mirror" />}
      glowColor="loss"
      footer={
        <ActionButton label="Play the Anti-Mirror" onPress={handlePlay} />
      }
    >
      <ScreenScrollView onRefresh={mirrorQuery.refetch}>
        <MedalHero
          icon={Target}
          color={colors.loss}
          title="Built to beat you"
          subtitle="It turns your habits against you."
        />
        <SectionHeading
          title="What it knows"
          right={
            handsTrained > 0 && (
              <AppText variant="caption">
                {formatCount(handsTrained, 'hand')}
              </AppText>
            )
          }
        />
        <SectionQueryView
          query={mirrorQuery}
          errorMessage="Couldn’t load your habits."
          skeleton={<SkeletonRows rowCount={2} />}
        >
          {mirror => <HabitReport profile={mirror} />}
        </SectionQueryView>

        <SectionHeading title="How it attacks" />
        <ListGroup>
          <ListRow
            icon={ChevronsUp}
            title="Raises more"
            subtitle={`Where you fold over ${formatPercent(HABIT_THRESHOLDS.overFold)} of the time`}
          />
          <ListRow
            icon={Eye}
            title="Calls you down"
            subtitle={`If over ${formatPercent(HABIT_THRESHOLDS.overBluff)} of your bets are bluffs`}
          />
        </ListGroup>
      </ScreenScrollView>
    </ScreenLayout>
  );
}
