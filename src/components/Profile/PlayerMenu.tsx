import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactNode } from 'react';
import type { RelatedPlayer } from '../../store/api/generated/friends';
import IconButton from '../Button/IconButton';
import RemoveFriendSheet from '../Friends/RemoveFriendSheet';
import ListGroup from '../Layout/ListGroup';
import ListRow from '../Layout/ListRow';
import ReportSheet from '../Moderation/ReportSheet';
import BlockPlayerSheet from '../Player/BlockPlayerSheet';
import Sheet from '../Sheet/Sheet';

type SheetName = 'menu' | 'remove' | 'report' | 'block';

/** The header button of another player's profile, and the sheets that it opens. */
export default function PlayerMenu({
  player,
}: {
  player: RelatedPlayer;
}): ReactNode {
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const handleClose = (): void => setOpenSheet(null);

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="More options"
        onPress={() => setOpenSheet('menu')}
      />
      <Sheet
        isOpen={openSheet === 'menu'}
        title={player.displayName}
        onClose={handleClose}
      >
        <ListGroup>
          {player.relationship === 'friend' && (
            <ListRow
              icon={UserMinus}
              title="Remove friend"
              onPress={() => setOpenSheet('remove')}
            />
          )}
          <ListRow
            icon={Flag}
            iconColor="highlight"
            title="Report player"
            onPress={() => setOpenSheet('report')}
          />
          {player.relationship !== 'blocked' && (
            <ListRow
              icon={Ban}
              iconColor="loss"
              title="Block player"
              onPress={() => setOpenSheet('block')}
            />
          )}
        </ListGroup>
      </Sheet>
      <RemoveFriendSheet
        friend={player}
        isOpen={openSheet === 'remove'}
        onClose={handleClose}
      />
      <ReportSheet
        target={
          openSheet === 'report' ? { kind: 'player', id: player.id } : null
        }
        onClose={handleClose}
      />
      <BlockPlayerSheet
        player={openSheet === 'block' ? player : null}
        onClose={handleClose}
      />
    </>
  );
}
