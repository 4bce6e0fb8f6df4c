import {
  calculateTotals,
  formatMoney,
  listMissingCashOuts,
} from '@homefelt/domain';
import type { ReactNode } from 'react';
import { getPlayer } from '../../store/ledger/liveSession';
import { formatTimeOfDay } from '../../utils/formatTime';
import ListGroup from '../Layout/ListGroup';
import ListRow from '../Layout/ListRow';
import StatStrip from '../Layout/StatStrip';
import { describeEntry } from '../Session/entryText';
import SessionPlayerAvatar from '../Session/SessionPlayerAvatar';
import AppText from '../Text/AppText';
import DetailLine from '../Text/DetailLine';
import SectionHeading from '../Text/SectionHeading';
import type { SessionSheetProps } from './useSheetStack';

function MissingCashOutList({ session, sheets }: SessionSheetProps): ReactNode {
  const participants = listMissingCashOuts(session.entries);
  if (participants.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title="Missing cash-outs" />
      <ListGroup>
        {participants.map(({ membershipId, status, buyInTotal }) => {
          const player = getPlayer(session, membershipId);
          return (
            <ListRow
              key={membershipId}
              left={<SessionPlayerAvatar player={player} />}
              title={player.displayName}
              subtitle={
                status === 'reentered'
                  ? 'Back in after a cash-out'
                  : `In for ${formatMoney(buyInTotal, session.currency)}`
              }
              right={
                <AppText variant="caption" weight="semibold" color="highlight">
                  Cash out
                </AppText>
              }
              accessibilityLabel={`Cash out ${player.displayName}`}
              onPress={() =>
                sheets.pushSheet({ kind: 'cashOut', membershipId })
              }
            />
          );
        })}
      </ListGroup>
    </>
  );
}

function PossibleDuplicateList({
  session,
  sheets,
}: SessionSheetProps): ReactNode {
  if (session.possibleDuplicates.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title="Possible duplicates" />
      <ListGroup>
        {session.possibleDuplicates.map(entry => {
          const { membershipId } = entry;
          const player = getPlayer(session, membershipId);
          const author = getPlayer(session, entry.authorMembershipId);
          return (
            <ListRow
              key={entry.id}
              left={<SessionPlayerAvatar player={player} />}
              title={describeEntry(player.displayName, entry, session.currency)}
              subtitle={
                <DetailLine
                  details={[
                    formatTimeOfDay(entry.createdAt),
                    `by ${author.displayName}`,
                  ]}
                />
              }
              onPress={() => sheets.pushSheet({ kind: 'player', membershipId })}
            />
          );
        })}
      </ListGroup>
    </>
  );
}

/** Both totals, and everything that the commissioner should check before locking. */
export default function EndChecklist({
  session,
  sheets,
}: SessionSheetProps): ReactNode {
  const { buyInTotal, cashOutTotal } = calculateTotals(session.entries);
  return (
    <>
      <StatStrip
        stats={[
          {
            label: 'Bought in',
            value: formatMoney(buyInTotal, session.currency),
          },
          {
            label: 'Cashed out',
            value: formatMoney(cashOutTotal, session.currency),
            color: cashOutTotal === buyInTotal ? 'profit' : 'loss',
          },
        ]}
      />
      <MissingCashOutList session={session} sheets={sheets} />
      <PossibleDuplicateList session={session} sheets={sheets} />
    </>
  );
}
