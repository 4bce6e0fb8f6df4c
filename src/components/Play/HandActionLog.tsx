import type { ActionRecord, HandView } from '@homefelt/domain';
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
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

function ActionRow({
  playerName,
  action,
}: {
  playerName: string;
  action: ActionRecord;
}): ReactNode {
  return (
    <View accessible className="flex-row gap-2">
      <AppText variant="caption" numberOfLines={1} className="min-w-12 flex-1">
        {playerName}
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
  );
}

export default function HandActionLog({
  hand,
  opponentName,
}: HandActionLogProps): ReactNode {
  const hasLargeText = useHasLargeText();

  return listStreetReviews(hand).map(({ name, cards, actions }) => {
    const hasActionColumn = actions.length > 0 && !hasLargeText;
    return (
      <View
        key={name}
        className={clsx(
          'border-t border-divider px-4 py-3',
          hasActionColumn ? 'flex-row gap-3' : 'gap-1',
        )}
      >
        <View
          className={
            hasActionColumn
              ? 'w-[72px] gap-1'
              : 'flex-row items-center justify-between'
          }
        >
          <AppText variant="caption" weight="semibold" color="highlight">
            {name}
          </AppText>
          <CardRow cards={cards} cardWidth={22} />
        </View>
        {actions.length > 0 && (
          <View className={clsx('gap-1', hasActionColumn && 'flex-1')}>
            {actions.map((action, index) => (
              <ActionRow
                key={index}
                playerName={
                  action.seatIndex === hand.seatIndex ? 'You' : opponentName
                }
                action={action}
              />
            ))}
          </View>
        )}
      </View>
    );
  });
}
