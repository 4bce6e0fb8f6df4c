import {
  chooseAntiMirrorAction,
  chooseBotAction,
  getBotStyle,
  type BotDials,
  type MirrorProfileData,
} from '@homefelt/domain';
import Bot from 'lucide-react-native/icons/bot';
import Target from 'lucide-react-native/icons/target';
import { BOT_MEDALS } from '../../components/Play/botMedals';
import type { TablePlayer } from '../../components/Table/tablePlayer';
import type { TrainingOpponent } from '../../navigation/routes/playRoutes';
import { colors } from '../../theme/colors';
import type { BotPolicy } from './trainingState';

function createDialPolicy(dials: BotDials): BotPolicy {
  return (view, random) => ({
    action: chooseBotAction(dials, view, random),
    attackedHabit: null,
  });
}

export function createBotPolicy(
  opponent: TrainingOpponent,
  mirrorProfile: MirrorProfileData,
): BotPolicy {
  switch (opponent.kind) {
    case 'style':
      return createDialPolicy(getBotStyle(opponent.styleId).dials);
    case 'custom':
      return createDialPolicy(opponent.dials);
    case 'antiMirror':
      return (view, random) =>
        chooseAntiMirrorAction(mirrorProfile, view, random);
  }
}

export function getBotPlayer(opponent: TrainingOpponent): TablePlayer {
  switch (opponent.kind) {
    case 'style':
      return {
        kind: 'bot',
        name: getBotStyle(opponent.styleId).name,
        ...BOT_MEDALS[opponent.styleId],
      };
    case 'custom':
      return {
        kind: 'bot',
        name: opponent.name,
        icon: Bot,
        color: colors.brandText,
      };
    case 'antiMirror':
      return {
        kind: 'bot',
        name: 'Anti-Mirror',
        icon: Target,
        color: colors.loss,
      };
  }
}
