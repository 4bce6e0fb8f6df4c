import { generatedApi } from './generated/standings';
import { provideLeagueTag } from './leagueTags';

export const { useListAllTimeStandingsQuery, useListStandingsQuery } =
  generatedApi.enhanceEndpoints({
    endpoints: {
      listStandings: { providesTags: provideLeagueTag('Standings') },
      listAllTimeStandings: { providesTags: provideLeagueTag('Standings') },
    },
  });
