import type { LeagueNet } from '../../store/api/generated/profiles';

const MAX_BAR_COUNT = 4;

export interface LeagueBar {
  key: string;
  name: string;
  net: number;
}

/** The most played leagues by name, and one bar for the rest and for those hidden from the viewer. */
export function listLeagueBars(leagueNets: LeagueNet[]): LeagueBar[] {
  const maxNamedCount =
    leagueNets.length > MAX_BAR_COUNT ? MAX_BAR_COUNT - 1 : MAX_BAR_COUNT;
  const namedBars = [...leagueNets]
    .sort((first, second) => second.sessionCount - first.sessionCount)
    .flatMap(({ league, net }) =>
      league ? { key: league.id, name: league.name, net } : [],
    )
    .slice(0, maxNamedCount);

  const otherNets = leagueNets.filter(
    ({ league }) => !namedBars.some(bar => bar.key === league?.id),
  );
  if (otherNets.length === 0) {
    return namedBars;
  }
  const otherNet = otherNets.reduce((sum, { net }) => sum + net, 0);
  return [...namedBars, { key: 'other', name: 'Other leagues', net: otherNet }];
}
