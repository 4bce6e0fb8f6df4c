import type { ReactNode } from 'react';
import { AuthContext } from '../hooks/useAuth';
import { useAuthState } from '../hooks/useAuthState';
import SignedInApp from './SignedInApp';
import SignedOutApp from './SignedOutApp';
import type { PendingLink } from './usePendingLink';

/** The splash screen stays up while `state` is loading. */
export default function RootNavigator({
  pendingLink,
}: {
  pendingLink: PendingLink;
}): ReactNode {
  const { state, auth } = useAuthState();

  return (
    <AuthContext value={auth}>
      {state.status === 'signedOut' && (
        <SignedOutApp hasSeenWelcome={state.hasSeenWelcome} />
      )}
      {state.status === 'signedIn' && (
        <SignedInApp runtime={state.runtime} pendingLink={pendingLink} />
      )}
    </AuthContext>
  );
}
