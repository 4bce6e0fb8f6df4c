import type { HandView } from '@homefelt/domain';
import { useNavigation } from '@react-navigation/native';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatInteger, pluralizeNoun } from '../../utils/formatCount';
import Card from '../Layout/Card';
import ListGroup from '../Layout/ListGroup';
import ListRow from '../Layout/ListRow';
import StatStrip from '../Layout/StatStrip';
import AppText from '../Text/AppText';
import CardRow from './CardRow';
import { summarizeMatch } from './matchSummary';
import StackChart from './StackChart';

interface MatchStatsProps {
  /** The completed hands. */
  hands: readonly HandView[];
  opponentName: string;
}

export default function MatchStats({
  hands,
  opponentName,
}: MatchStatsProps): ReactNode {
  const navigation = useNavigation();
  if (hands.length === 0) {
    return null;
  }
  const { wonHandCount, biggestWonPot, stackHistory, bestHand } =
    summarizeMatch(hands);

  return (
    <>
      <StatStrip
        stats={[
          {
            label: pluralizeNoun(hands.length, 'Hand'),
            value: formatInteger(hands.length),
          },
          {
            label: 'Won',
            value: formatInteger(wonHandCount),
          },
          {
            label: 'Best pot',
            value: formatInteger(biggestWonPot),
            color: biggestWonPot > 0 ? 'highlight' : 'foreground',
          },
        ]}
      />
      {hands.length > 1 && (
        <Card className="gap-3">
          <View className="flex-row items-baseline justify-between">
            <AppText weight="semibold">Your stack</AppText>
            <AppText variant="caption">Hand by hand</AppText>
          </View>
          <StackChart stackHistory={stackHistory} />
        </Card>
      )}
      <ListGroup>
        {bestHand && (
          <ListRow
            title="Best hand"
            subtitle={bestHand.name}
            right={<CardRow cards={bestHand.cards} cardWidth={26} />}
          />
        )}
        <ListRow
          icon={ListOrdered}
          title="Review hands"
          subtitle="Every card and every bet"
          onPress={() =>
            navigation.navigate('HandReview', { hands, opponentName })
          }
        />
      </ListGroup>
    </>
  );
}
