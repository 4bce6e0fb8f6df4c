import Bot from 'lucide-react-native/icons/bot';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import SavedBotCard from '../../components/Bot/SavedBotCard';
import ActionButton from '../../components/Button/ActionButton';
import EmptyView from '../../components/Feedback/EmptyView';
import QueryView from '../../components/Feedback/QueryView';
import SkeletonBlock from '../../components/Feedback/SkeletonBlock';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import ScreenScrollView from '../../components/Layout/ScreenScrollView';
import type { ScreenProps } from '../../navigation/rootStack';
import { useListBotsQuery } from '../../store/api/botEndpoints';
import type { SavedBot } from '../../store/api/generated/bots';

const CARD_HEIGHT = 152;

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
            <SkeletonBlock height={CARD_HEIGHT} />
            <SkeletonBlock height={CARD_HEIGHT} />
          </>
        }
      >
        {bots => (
          <ScreenScrollView onRefresh={botsQuery.refetch}>
            {bots.length === 0 && (
              <EmptyView
                icon={Bot}
                title="No bots yet"
                message="Set six dials to recreate the player who always gets your chips."
              />
            )}
            {bots.map(bot => (
              <SavedBotCard
                key={bot.id}
                bot={bot}
                onEdit={() => navigation.navigate('BuildBot', { bot })}
                onPlay={() => handlePlay(bot)}
              />
            ))}
          </ScreenScrollView>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
