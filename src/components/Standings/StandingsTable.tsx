import type { Currency } from '@homefelt/domain';
import { memo, useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import type { Standing } from '../../store/api/generated/standings';
import { colors } from '../../theme/colors';
import { getMaxNetLength } from '../../utils/getMaxNetLength';
import LinkButton from '../Button/LinkButton';
import SegmentedControl from '../Input/SegmentedControl';
import Card from '../Layout/Card';
import StandingRow from './StandingRow';
import {
  orderStandings,
  STANDING_SORTS,
  type StandingSortKey,
} from './standingSorts';

const ROW_TRANSITION = LinearTransition.duration(260);
/** On a narrow screen, a longer net takes the avatars' room rather than the names'. */
const MAX_NET_LENGTH_WITH_AVATARS = 8;

/** The table is not virtualized, and an import can add a thousand players. */
const ROWS_PER_PAGE = 25;
/** The first frame draws only the rows that fit on the screen. */
const INITIAL_ROW_COUNT = 6;

interface StandingsTableProps {
  standings: Standing[];
  currency: Currency;
}

function StandingsTable({
  standings,
  currency,
}: StandingsTableProps): ReactNode {
  const [sortKey, setSortKey] = useState<StandingSortKey>('net');
  const [rowCount, setRowCount] = useState(ROWS_PER_PAGE);
  const isNarrow = useIsNarrow();
  const hasLargeText = useHasLargeText();
  const drawnRowCount = useDeferredValue(rowCount, INITIAL_ROW_COUNT);
  const rows = orderStandings(standings, sortKey).slice(0, drawnRowCount);
  const hasLongNet =
    getMaxNetLength(standings, currency) > MAX_NET_LENGTH_WITH_AVATARS;
  const hasAvatars = !hasLargeText && !(isNarrow && hasLongNet);

  return (
    <>
      <SegmentedControl
        label="Sort standings"
        options={STANDING_SORTS}
        value={sortKey}
        onChange={setSortKey}
      />
      <Card isPadded={false}>
        {/* The margin hides the first row's divider. */}
        <View className="-mt-px">
          {rows.map((standing, index) => (
            <Animated.View
              key={standing.membershipId}
              layout={ROW_TRANSITION}
              style={styles.row}
            >
              <StandingRow
                standing={standing}
                position={index + 1}
                isLeader={
                  sortKey === 'net' ? standing.net === rows[0].net : index === 0
                }
                isNarrow={isNarrow}
                hasAvatar={hasAvatars}
                sortKey={sortKey}
                currency={currency}
              />
            </Animated.View>
          ))}
        </View>
      </Card>
      {rowCount < standings.length && (
        <LinkButton
          label="Show more players"
          onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
        />
      )}
    </>
  );
}

export default memo(StandingsTable);

const styles = StyleSheet.create({
  // Opaque, so that rows passing each other stay readable.
  row: {
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
});
