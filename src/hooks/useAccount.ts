import { accountEndpoints } from '../store/api/accountEndpoints';
import type { Account, AccountProfile } from '../store/api/generated/account';

interface CompletedAccount extends Account {
  profile: AccountProfile;
}

/** The signed-in user. The navigator loads it before it shows any screen past profile setup. */
export function useAccount(): CompletedAccount {
  const { data } = accountEndpoints.endpoints.getAccount.useQueryState();
  if (!data?.profile) {
    throw new Error('useAccount requires a loaded account with a profile');
  }
  return { ...data, profile: data.profile };
}
