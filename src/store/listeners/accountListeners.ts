import { getPhoneTimeZone } from '../../utils/getPhoneTimeZone';
import { accountEndpoints } from '../api/accountEndpoints';
import type { StartListening } from '../createStore';

const { createProfile, editProfile, getAccount } = accountEndpoints.endpoints;

export function addAccountListeners(startListening: StartListening): void {
  for (const endpoint of [createProfile, editProfile]) {
    startListening({
      matcher: endpoint.matchFulfilled,
      effect: ({ payload: account }, { dispatch }) => {
        dispatch(
          accountEndpoints.util.updateQueryData(
            'getAccount',
            undefined,
            () => account,
          ),
        );
      },
    });
  }

  // A user's time zone is their phone's. It is compared once per launch.
  startListening({
    matcher: getAccount.matchFulfilled,
    effect: ({ payload: { profile } }, { dispatch, unsubscribe }) => {
      unsubscribe();
      const timeZone = getPhoneTimeZone();
      if (profile !== null && profile.timeZone !== timeZone) {
        dispatch(editProfile.initiate({ editProfileRequest: { timeZone } }));
      }
    },
  });
}
