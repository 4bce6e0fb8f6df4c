import { useNavigation } from '@react-navigation/native';
import ScanFace from 'lucide-react-native/icons/scan-face';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Target from 'lucide-react-native/icons/target';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import RetryRow from '../../components/Feedback/RetryRow';
import ListGroup from '../../components/Layout/ListGroup';
import ListRow from '../../components/Layout/ListRow';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import ScreenScrollView from '../../components/Layout/ScreenScrollView';
import TabHeader from '../../components/Layout/TabHeader';
import BotStylePicker from '../../components/Play/BotStylePicker';
import ChallengeHero from '../../components/Play/ChallengeHero';
import ModeCard from '../../components/Play/ModeCard';
import AppText from '../../components/Text/AppText';
import SectionHeading from '../../components/Text/SectionHeading';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useListFriendRecordsQuery } from '../../store/api/head2headEndpoints';
import { useGetMyMirrorQuery } from '../../store/api/mirrorEndpoints';
import {
  describeAntiMirror,
  describeLifetimeRecord,
  describeMirror,
  describeOnlineFriends,
} from './hubText';

export default function PlayHubScreen(): ReactNode {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const recordsQuery = useListFriendRecordsQuery();
  const mirrorQuery = useGetMyMirrorQuery();
  const hasFailed = !isOffline && (recordsQuery.isError || mirrorQuery.isError);

  const handleRefresh = (): Promise<unknown> =>
    Promise.all([recordsQuery.refetch(), mirrorQuery.refetch()]);

  return (
    <ScreenLayout header={<TabHeader title="Play" />}>
      <ScreenScrollView onRefresh={handleRefresh}>
        {hasFailed && (
          <RetryRow
            message="Couldn’t load your latest stats."
            onRetry={handleRefresh}
          />
        )}
        <ChallengeHero
          buttonLabel={describeOnlineFriends(recordsQuery.data)}
          isOffline={isOffline}
          onPress={() => navigation.navigate('ChallengeFriend')}
        />
        <View className="flex-row flex-wrap gap-3">
          <ModeCard
            icon={ScanFace}
            color="highlight"
            title="Mirror Match"
            subtitle={
              isOffline
                ? 'Needs a connection'
                : describeMirror(mirrorQuery.data)
            }
            onPress={() => navigation.navigate('Mirror')}
          />
          <ModeCard
            icon={Users}
            color="info"
            title="Head2Head"
            subtitle={describeLifetimeRecord(recordsQuery.data)}
            onPress={() => navigation.navigate('Head2Head')}
          />
        </View>
        <SectionHeading
          title="Training"
          right={
            <AppText variant="caption" weight="semibold" color="highlight">
              Works offline
            </AppText>
          }
        />
        <BotStylePicker />
        <ListGroup>
          <ListRow
            icon={SlidersHorizontal}
            title="Build-a-Bot"
            subtitle="Six dials, your own opponent"
            onPress={() => navigation.navigate('SavedBots')}
          />
          <ListRow
            icon={Target}
            iconColor="loss"
            title="Anti-Mirror"
            subtitle={describeAntiMirror(mirrorQuery.data)}
            onPress={() => navigation.navigate('AntiMirror')}
          />
        </ListGroup>
      </ScreenScrollView>
    </ScreenLayout>
  );
}
