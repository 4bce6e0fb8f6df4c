const LEAGUE_TAG_TYPES = ['League', 'Members', 'Seasons', 'Standings'] as const;

type LeagueTag = { type: (typeof LEAGUE_TAG_TYPES)[number]; id: string };

/** `providesTags` for an endpoint whose argument has a `leagueId`. */
export function provideLeagueTag(type: LeagueTag['type']) {
  return (
    _response: unknown,
    _error: unknown,
    { leagueId }: { leagueId: string },
  ): LeagueTag[] => [{ type, id: leagueId }];
}

/** The tags of everything that is cached about one league. */
export function listLeagueTags(leagueId: string): (LeagueTag | 'LeagueList')[] {
  return [
    'LeagueList',
    ...LEAGUE_TAG_TYPES.map(type => ({ type, id: leagueId })),
  ];
}
