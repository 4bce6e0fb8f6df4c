import Split from 'lucide-react-native/icons/split';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type {
  ImportPlayer,
  ImportSummary,
  PlayerAssignment,
} from '../../store/api/generated/imports';
import NoMatchesView from '../Feedback/NoMatchesView';
import OptionRow from '../Input/OptionRow';
import SearchField from '../Input/SearchField';
import IconTile from '../Layout/IconTile';
import ListGroup from '../Layout/ListGroup';
import ListRow from '../Layout/ListRow';
import PlayerAvatar from '../Player/PlayerAvatar';
import MatchTargetSection, {
  MAX_LISTED_TARGET_COUNT,
} from './MatchTargetSection';
import {
  assignToTarget,
  filterTargets,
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
  const { height: windowHeight } = useWindowDimensions();
  const [searchText, setSearchText] = useState('');
  const leagueTargets = listLeagueTargets(summary);
  const mergeTargets = listMergeTargets(summary, player);
  const leagueMatches = filterTargets(leagueTargets, searchText);
  const mergeMatches = filterTargets(mergeTargets, searchText);
  const isSearchable =
    leagueTargets.length + mergeTargets.length > MAX_LISTED_TARGET_COUNT;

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
    <View
      className="gap-3"
      // The sheet keeps its full height, so that a search does not move the field.
      style={isSearchable && { minHeight: windowHeight }}
    >
      {isSearchable && (
        <SearchField
          label="Search names"
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {searchText === '' && (
        <ListGroup>
          {renderTarget(getNewGuestTarget(player))}
          {player.filePlayers.length > 1 && (
            <ListRow
              left={<IconTile icon={Split} color="highlight" size={36} />}
              title="Undo the merge"
              subtitle={`These are ${player.filePlayers.length} different people`}
              hasChevron={false}
              onPress={() => onAssign(separateNames(player))}
            />
          )}
        </ListGroup>
      )}
      <MatchTargetSection
        title="Someone in the league"
        targets={leagueMatches}
        renderTarget={renderTarget}
      />
      <MatchTargetSection
        title="Merge with another name"
        targets={mergeMatches}
        renderTarget={renderTarget}
      />
      {leagueMatches.length + mergeMatches.length === 0 && (
        <NoMatchesView
          title="No names found"
          message="Check the spelling, or try a part of it."
        />
      )}
    </View>
  );
}
