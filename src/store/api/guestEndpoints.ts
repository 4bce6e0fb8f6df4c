import { generatedApi } from './generated/guests';
import { provideLeagueTag } from './leagueTags';

export const guestEndpoints = generatedApi.enhanceEndpoints({
  endpoints: {
    listGuests: { providesTags: provideLeagueTag('Members') },
    linkGuest: { invalidatesTags: ['Members', 'SessionList', 'Standings'] },
  },
});

export const { useLinkGuestMutation, useListGuestsQuery } = guestEndpoints;
