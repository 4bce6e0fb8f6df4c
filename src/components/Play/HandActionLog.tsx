import type { ActionRecord, HandView } from '@homefelt/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatActionLabel } from '../Table/tableText';
import AppText from '../Text/AppText';
import CardRow from './CardRow';
import { listStreetReviews } from './handReview';

interface HandActionLogProps {
  hand: HandView;
  opponentName: string;
}

/** A call's amount is only what it added, so "All-in 280" would understate the bet. */
function formatLoggedAction(action: ActionRecord): string {
  return action.type === 'call' && action.isAllIn
    ? `${formatActionLabel({ ...action, isAllIn: false })}, all-in`
    : formatActionLabel(action);
}

export default function HandActionLog({
  hand,
  opponentName,
}: HandActionLogProps): ReactNode {
  return listStreetReviews(hand).map(({ name, cards, actions }) => (
    <View
      key={name}
      className="flex-row gap-3 border-t border-divider px-4 py-3"
    >
      <View className="w-[72px] gap-1">
        <AppText variant="caption" weight="semibold" color="highlight">
          {name}
        </AppText>
        <CardRow cards={cards} cardWidth={22} />
      </View>
      <View className="flex-1 gap-1">
        {actions.length === 0 && (
          <AppText variant="caption">No more betting</AppText>
        )}
        {actions.map((action, index) => (
          <View key={index} accessible className="flex-row gap-2">
            <AppText
              variant="caption"
              numberOfLines={1}
              className="min-w-12 flex-1"
            >
              {action.seatIndex === hand.seatIndex ? 'You' : opponentName}
            </AppText>
            <AppText
              variant="caption"
              weight="semibold"
              color="foreground"
              isTabular
              className="shrink text-right"
            >
              {formatLoggedAction(action)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  ));
}
