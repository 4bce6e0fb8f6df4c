import { createContext, useContext } from 'react';
import type { Credentials } from '../services/deviceServices';

interface SignOutOptions {
  /** Set it once the account is deleted. Otherwise unsent writes wait for the user's return. */
  shouldDiscardWrites?: boolean;
}

export interface Auth {
  signIn(credentials: Credentials): Promise<void>;
  signOut(options?: SignOutOptions): Promise<void>;
}

export const AuthContext = createContext<Auth | null>(null);

export function useAuth(): Auth {
  const auth = useContext(AuthContext);
  if (auth === null) {
    throw new Error('useAuth requires an AuthContext provider');
  }
  return auth;
}
