import { StackActions, useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Trophy from 'lucide-react-native/icons/trophy';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../services/ServicesContext';
import { colors } from '../../theme/colors';
import ActionButton from '../Button/ActionButton';
import IconButton from '../Button/IconButton';
import ScreenLayout from '../Layout/ScreenLayout';
import ScreenScrollView from '../Layout/ScreenScrollView';
import type { TablePlayer } from '../Table/tablePlayer';
import AppText from '../Text/AppText';
import Contender from './Contender';
import type { OutcomeSummary } from './matchOutcome';
import OutcomeMedal from './OutcomeMedal';
import { useViewerPlayer } from './useViewerPlayer';

const MEDALS = {
  won: { icon: Trophy, color: colors.highlight },
  lost: { icon: Flag, color: colors.brandText },
  void: { icon: WifiOff, color: colors.foregroundSubtle },
};

/** A longer title takes three lines on a small phone. */
const MAX_LARGE_TITLE_LENGTH = 20;

interface MatchResultViewProps {
  outcome: OutcomeSummary;
  opponent: TablePlayer;
  rematchButton: ReactNode;
  rematchHint?: ReactNode;
  /** Cards below the outcome. */
  children: ReactNode;
}

export default function MatchResultView({
  outcome,
  opponent,
  rematchButton,
  rematchHint,
  children,
}: MatchResultViewProps): ReactNode {
  const navigation = useNavigation();
  const viewer = useViewerPlayer();
  const { haptics } = useServices();
  const medal = MEDALS[outcome.kind];

  useAnnouncement(`${outcome.title}. ${outcome.explanation}`);

  useEffect(() => {
    if (outcome.kind === 'won') {
      haptics.trigger('success');
    }
  }, [haptics, outcome.kind]);

  // A match can start from any screen, such as a live session or the bot editor.
  const header = (
    <View className="px-5 pb-2 pt-1.5">
      <IconButton icon={X} label="Close result" onPress={navigation.goBack} />
    </View>
  );
  const footer = (
    <>
      {rematchHint}
      <View className="flex-row gap-3">
        <View className="flex-[2]">
          <ActionButton
            label="Done"
            variant="secondary"
            onPress={() =>
              navigation.dispatch(
                StackActions.popTo('Home', { screen: 'Play' }),
              )
            }
          />
        </View>
        <View className="flex-[3]">{rematchButton}</View>
      </View>
    </>
  );

  return (
    <ScreenLayout glowColor={medal.color} header={header} footer={footer}>
      <ScreenScrollView>
        <View className="grow justify-center pb-2 pt-3">
          <View className="mb-3 flex-row items-center gap-2">
            <Contender player={viewer} isWinner={outcome.kind === 'won'} />
            <OutcomeMedal {...medal} />
            <Contender player={opponent} isWinner={outcome.kind === 'lost'} />
          </View>
          <AppText
            variant={
              outcome.title.length > MAX_LARGE_TITLE_LENGTH
                ? 'cardTitle'
                : 'title'
            }
            role="heading"
            className="text-center"
          >
            {outcome.title}
          </AppText>
          <AppText color="foregroundMuted" className="text-center">
            {outcome.explanation}
          </AppText>
        </View>
        {children}
      </ScreenScrollView>
    </ScreenLayout>
  );
}
