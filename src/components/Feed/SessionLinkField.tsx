import Link from 'lucide-react-native/icons/link';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import type { SessionLink } from '../../store/api/generated/feed';
import { formatDay } from '../../utils/formatTime';
import IconButton from '../Button/IconButton';
import ListGroup from '../Layout/ListGroup';
import ListRow from '../Layout/ListRow';
import Sheet from '../Sheet/Sheet';
import LinkableSessionList from './LinkableSessionList';

interface SessionLinkFieldProps {
  session: SessionLink | null;
  onChange(session: SessionLink | null): void;
}

export default function SessionLinkField({
  session,
  onChange,
}: SessionLinkFieldProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const handleSelect = (selectedSession: SessionLink): void => {
    onChange(selectedSession);
    setIsPickerOpen(false);
  };

  return (
    <>
      <ListGroup>
        <ListRow
          icon={Link}
          iconColor="highlight"
          title={
            session
              ? `Session of ${formatDay(session.localDate)}`
              : 'Link a session'
          }
          subtitle={session?.leagueName ?? 'Optional'}
          onPress={() => setIsPickerOpen(true)}
          actions={
            session && (
              <IconButton
                icon={X}
                label="Remove session link"
                variant="plain"
                color="foregroundMuted"
                className="-mr-3"
                onPress={() => onChange(null)}
              />
            )
          }
        />
      </ListGroup>
      <Sheet
        isOpen={isPickerOpen}
        title="Which night was it?"
        onClose={() => setIsPickerOpen(false)}
      >
        <LinkableSessionList selectedId={session?.id} onSelect={handleSelect} />
      </Sheet>
    </>
  );
}
