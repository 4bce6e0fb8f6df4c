import { accountEndpoints } from '../store/api/accountEndpoints';
import type { Account, AccountProfile } from '../store/api/generated/account';
import { useAppSelector } from '../store/storeHooks';

const selectAccountQuery = accountEndpoints.endpoints.getAccount.select();

interface CompletedAccount extends Account {
  profile: AccountProfile;
}

/** The signed-in user. The navigator loads it before it shows any screen past profile setup. */
export function useAccount(): CompletedAccount {
  const account = useAppSelector(state => selectAccountQuery(state).data);
  if (!account?.profile) {
    throw new Error('useAccount requires a loaded account with a profile');
  }
  return { ...account, profile: account.profile };
}
