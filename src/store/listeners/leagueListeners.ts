import { isAnyOf } from '@reduxjs/toolkit';
import { matchEvent, matchSubscription } from '../../realtime/realtimeActions';
import { joinRequestEndpoints } from '../api/joinRequestEndpoints';
import { leagueEndpoints } from '../api/leagueEndpoints';
import { listLeagueTags } from '../api/leagueTags';
import { serverApi } from '../api/serverApi';
import type { StartListening } from '../createStore';

const isLeagueEvent = matchEvent('league.updated', 'membership.updated');
const isLeagueSubscription = matchSubscription('league');

const isLeagueSaved = isAnyOf(
  leagueEndpoints.endpoints.createLeague.matchFulfilled,
  leagueEndpoints.endpoints.editLeague.matchFulfilled,
  leagueEndpoints.endpoints.handOverLeague.matchFulfilled,
  leagueEndpoints.endpoints.replaceInviteCode.matchFulfilled,
);

export function addLeagueListeners(startListening: StartListening): void {
  startListening({
    matcher: isLeagueEvent,
    effect: ({ payload: event }, { dispatch }) => {
      dispatch(serverApi.util.invalidateTags(listLeagueTags(event.leagueId)));
    },
  });

  // A change between a screen's request and its subscription sends this phone no event.
  startListening({
    matcher: isLeagueSubscription,
    effect: ({ payload }, { dispatch }) => {
      dispatch(serverApi.util.invalidateTags(listLeagueTags(payload.id)));
    },
  });

  startListening({
    matcher: isLeagueSaved,
    effect: ({ payload: league }, { dispatch }) => {
      const arg = { leagueId: league.id };
      dispatch(
        leagueEndpoints.util.upsertQueryEntries([
          { endpointName: 'getLeague', arg, value: league },
        ]),
      );
    },
  });

  // A new request reuses the membership of a declined one, whose cached 404 must not show.
  startListening({
    matcher: joinRequestEndpoints.endpoints.createJoinRequest.matchFulfilled,
    effect: ({ payload: joinRequest }, { dispatch }) => {
      const arg = { membershipId: joinRequest.membershipId };
      dispatch(
        joinRequestEndpoints.util.upsertQueryEntries([
          { endpointName: 'getJoinRequest', arg, value: joinRequest },
        ]),
      );
    },
  });
}
