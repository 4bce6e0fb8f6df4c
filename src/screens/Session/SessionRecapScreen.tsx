import { formatImbalance } from '@homefelt/domain';
import History from 'lucide-react-native/icons/history';
import Scale from 'lucide-react-native/icons/scale';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import ActionButton from '../../components/Button/ActionButton';
import IconButton from '../../components/Button/IconButton';
import PostToFeedRow from '../../components/Feed/PostToFeedRow';
import Notice from '../../components/Feedback/Notice';
import QueryView from '../../components/Feedback/QueryView';
import SkeletonBlock from '../../components/Feedback/SkeletonBlock';
import SkeletonRows from '../../components/Feedback/SkeletonRows';
import ListGroup from '../../components/Layout/ListGroup';
import ListRow from '../../components/Layout/ListRow';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import ScreenScrollView from '../../components/Layout/ScreenScrollView';
import StatStrip from '../../components/Layout/StatStrip';
import RefusedWriteList from '../../components/Session/RefusedWriteList';
import {
  formatRecapForSharing,
  listRecapStats,
} from '../../components/SessionRecap/recapText';
import ResultList from '../../components/SessionRecap/ResultList';
import WinnerHero from '../../components/SessionRecap/WinnerHero';
import type { ScreenProps } from '../../navigation/rootStack';
import { useServices } from '../../services/ServicesContext';
import type { SessionRecap } from '../../store/api/generated/sessions';
import { useGetSessionRecapQuery } from '../../store/api/sessionEndpoints';
import { formatDay } from '../../utils/formatTime';

function RecapSkeleton(): ReactNode {
  return (
    <>
      <View className="items-center gap-3 py-2">
        <SkeletonBlock width={96} height={96} radius={48} />
        <SkeletonBlock width={180} height={14} />
        <SkeletonBlock width={160} height={28} />
      </View>
      <SkeletonBlock height={66} />
      <SkeletonRows />
    </>
  );
}

function formatSubtitle({ localDate, isImported }: SessionRecap): string {
  return isImported
    ? `${formatDay(localDate)} · Imported`
    : formatDay(localDate);
}

export default function SessionRecapScreen({
  navigation,
  route,
}: ScreenProps<'SessionRecap'>): ReactNode {
  const { sessionId } = route.params;
  const { shareSheet } = useServices();
  const query = useGetSessionRecapQuery({ sessionId });
  const { data } = query;

  return (
    <ScreenLayout
      glowColor="highlight"
      header={
        <ScreenHeader
          title="Session recap"
          subtitle={data && formatSubtitle(data)}
          right={
            data && (
              <IconButton
                icon={Share}
                label="Share results"
                onPress={() =>
                  shareSheet.shareText(formatRecapForSharing(data))
                }
              />
            )
          }
        />
      }
      footer={
        data && (
          <ActionButton
            label="See standings"
            onPress={() =>
              navigation.popTo('LeagueHome', { leagueId: data.leagueId })
            }
          />
        )
      }
    >
      <QueryView
        query={query}
        errorTitle="Couldn’t load the recap"
        skeleton={<RecapSkeleton />}
      >
        {recap => (
          <ScreenScrollView onRefresh={query.refetch}>
            <RefusedWriteList scopeId={sessionId} currency={recap.currency} />
            <WinnerHero recap={recap} />
            <StatStrip stats={listRecapStats(recap)} />
            {recap.imbalance !== 0 && (
              <Notice
                icon={Scale}
                color="highlight"
                title={formatImbalance(recap.imbalance, recap.currency)}
                message="These imported results don’t add up to zero."
              />
            )}
            <ResultList recap={recap} />
            <PostToFeedRow sessionId={sessionId} />
            {!recap.isImported && (
              <ListGroup>
                <ListRow
                  icon={History}
                  title="All entries"
                  subtitle="Who logged and changed what"
                  onPress={() =>
                    navigation.navigate('EntryHistory', { sessionId })
                  }
                />
              </ListGroup>
            )}
          </ScreenScrollView>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
