import { useEffect } from 'react';
import { selectIsAuthTokenRejected } from '../store/slices/connectionSlice';
import { useAppSelector } from '../store/storeHooks';
import { useAuth } from './useAuth';

/** Returns to sign-in when the server answers 401. Queued writes wait for the user's return. */
export function useSignOutOnRejectedToken(): void {
  const isAuthTokenRejected = useAppSelector(selectIsAuthTokenRejected);
  const { signOut } = useAuth();

  useEffect(() => {
    if (isAuthTokenRejected) {
      signOut();
    }
  }, [isAuthTokenRejected, signOut]);
}
