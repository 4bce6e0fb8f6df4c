import Split from 'lucide-react-native/icons/split';
import type { ReactNode } from 'react';
import type {
  ImportPlayer,
  ImportSummary,
  PlayerAssignment,
} from '../../store/api/generated/imports';
import OptionRow from '../Input/OptionRow';
import ListGroup from '../Layout/ListGroup';
import ListRow from '../Layout/ListRow';
import PlayerAvatar from '../Player/PlayerAvatar';
import SectionHeading from '../Text/SectionHeading';
import {
  assignToTarget,
  getNewGuestTarget,
  listLeagueTargets,
  listMergeTargets,
  separateNames,
  type MatchTarget,
} from './playerAssignments';

interface PlayerMatchOptionsProps {
  player: ImportPlayer;
  summary: ImportSummary;
  onAssign(changes: PlayerAssignment[]): void;
}

export default function PlayerMatchOptions({
  player,
  summary,
  onAssign,
}: PlayerMatchOptionsProps): ReactNode {
  const mergeTargets = listMergeTargets(summary, player);

  const renderTarget = (target: MatchTarget): ReactNode => (
    <OptionRow
      key={target.name}
      left={<PlayerAvatar id={target.avatarId} name={target.name} />}
      title={target.name}
      subtitle={target.kindLabel}
      isSelected={target.name === player.name}
      onPress={() => onAssign(assignToTarget(player, target))}
    />
  );

  return (
    <>
      <ListGroup>
        {renderTarget(getNewGuestTarget(player))}
        {player.filePlayers.length > 1 && (
          <ListRow
            icon={Split}
            iconColor="highlight"
            title="Undo the merge"
            subtitle={`These are ${player.filePlayers.length} different people`}
            onPress={() => onAssign(separateNames(player))}
          />
        )}
      </ListGroup>
      <SectionHeading title="Someone in the league" />
      <ListGroup>{listLeagueTargets(summary).map(renderTarget)}</ListGroup>
      {mergeTargets.length > 0 && (
        <>
          <SectionHeading title="Merge with another name" />
          <ListGroup>{mergeTargets.map(renderTarget)}</ListGroup>
        </>
      )}
    </>
  );
}
