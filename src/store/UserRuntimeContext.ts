import { createContext, useContext } from 'react';
import type { UserRuntime } from './UserRuntime';

export const UserRuntimeContext = createContext<UserRuntime | null>(null);

export function useUserRuntime(): UserRuntime {
  const runtime = useContext(UserRuntimeContext);
  if (runtime === null) {
    throw new Error('useUserRuntime requires a signed-in user');
  }
  return runtime;
}
