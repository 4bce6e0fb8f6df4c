import { generatedApi } from './generated/standings';
import { provideLeagueTag } from './leagueTags';

export const standingEndpoints = generatedApi.enhanceEndpoints({
  endpoints: {
    listStandings: { providesTags: provideLeagueTag('Standings') },
    listAllTimeStandings: { providesTags: provideLeagueTag('Standings') },
  },
});

export const { useListAllTimeStandingsQuery, useListStandingsQuery } =
  standingEndpoints;
