import Bot from 'lucide-react-native/icons/bot';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import SavedBotCard from '../../components/Bot/SavedBotCard';
import SavedBotSkeleton from '../../components/Bot/SavedBotSkeleton';
import ActionButton from '../../components/Button/ActionButton';
import EmptyView from '../../components/Feedback/EmptyView';
import QueryView from '../../components/Feedback/QueryView';
import PagedList from '../../components/Layout/PagedList';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import type { ScreenProps } from '../../navigation/rootStack';
import { useListBotsQuery } from '../../store/api/botEndpoints';
import type { SavedBot } from '../../store/api/generated/bots';

export default function SavedBotsScreen({
  navigation,
}: ScreenProps<'SavedBots'>): ReactNode {
  const botsQuery = useListBotsQuery();

  const handlePlay = ({ name, dials }: SavedBot): void =>
    navigation.navigate('TrainingMatch', {
      opponent: { kind: 'custom', name, dials },
    });

  return (
    <ScreenLayout
      header={<ScreenHeader title="Your bots" />}
      footer={
        <ActionButton
          label="Build a bot"
          icon={Plus}
          onPress={() => navigation.navigate('BuildBot')}
        />
      }
    >
      <QueryView
        query={botsQuery}
        errorTitle="Couldn’t load your bots"
        skeleton={
          <>
            <SavedBotSkeleton />
            <SavedBotSkeleton />
          </>
        }
      >
        {bots => (
          <PagedList
            data={bots}
            keyExtractor={({ id }) => id}
            renderItem={({ item: bot }) => (
              <SavedBotCard
                bot={bot}
                onEdit={() => navigation.navigate('BuildBot', { bot })}
                onPlay={() => handlePlay(bot)}
              />
            )}
            empty={
              <EmptyView
                icon={Bot}
                title="No bots yet"
                message="Set six dials to recreate the player who always gets your chips."
              />
            }
            onRefresh={botsQuery.refetch}
          />
        )}
      </QueryView>
    </ScreenLayout>
  );
}
