import type { ReactNode } from 'react';
import { useIsOffline } from '../../hooks/useIsOffline';
import AppText from '../Text/AppText';

interface ConnectionHintProps {
  /** The start of the sentence, as in "Creating a league". */
  action: string;
}

/** While offline, says that the control beside it needs a connection. */
export default function ConnectionHint({
  action,
}: ConnectionHintProps): ReactNode {
  const isOffline = useIsOffline();
  if (!isOffline) {
    return null;
  }
  return (
    <AppText variant="caption" className="text-center">
      {action} needs a connection.
    </AppText>
  );
}
