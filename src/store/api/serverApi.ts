import { createApi } from '@reduxjs/toolkit/query/react';
import { sendApiRequest } from './sendApiRequest';

/** The modules in `generated/` inject the endpoints. */
export const serverApi = createApi({
  reducerPath: 'serverApi',
  baseQuery: sendApiRequest,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  // With the default, one slow request delays every invalidation.
  invalidationBehavior: 'immediately',
  tagTypes: [
    'Account',
    'Badges',
    'Blocks',
    'Bots',
    'Challenges',
    'EntryHistory',
    'Feed',
    'Friends',
    'Head2Head',
    'Imports',
    'League',
    'LeagueList',
    'Match',
    'Members',
    'Messages',
    'Mirror',
    'Notifications',
    'Profile',
    'Reports',
    'Seasons',
    'Session',
    'SessionList',
    'Standings',
    'UnreadMessages',
    'Verification',
  ],
  endpoints: () => ({}),
});
