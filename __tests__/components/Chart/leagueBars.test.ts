import { listLeagueBars } from '../../../src/components/Chart/leagueBars';

function createLeagueNet(name: string | null, sessionCount: number) {
  return {
    league: name === null ? null : { id: name, name },
    net: 100,
    sessionCount,
  };
}

it('names up to four leagues, most played first', () => {
  const leagueNets = ['A', 'B', 'C', 'D'].map(createLeagueNet);

  expect(listLeagueBars(leagueNets).map(bar => bar.name)).toEqual([
    'D',
    'C',
    'B',
    'A',
  ]);
});

it('sums the least played and the hidden leagues into one bar', () => {
  const leagueNets = ['A', 'B', 'C', 'D', null].map(createLeagueNet);

  expect(listLeagueBars(leagueNets)).toMatchObject([
    { name: 'D' },
    { name: 'C' },
    { name: 'B' },
    { name: 'Other leagues', net: 200 },
  ]);
});
