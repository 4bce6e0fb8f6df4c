import { RootStack } from '../rootStack';

export type LeagueParamList = {
  CreateLeague: undefined;
  JoinLeague: { inviteCode?: string } | undefined;
  FindTable: undefined;
  LeagueHome: { leagueId: string };
  LeagueMembers: { leagueId: string };
  LeagueSettings: { leagueId: string };
  LeagueArchive: { leagueId: string };
};

export const leaguePaths = {
  JoinLeague: 'join/:inviteCode',
  LeagueHome: 'leagues/:leagueId',
  LeagueSettings: 'leagues/:leagueId/settings',
};

export const leagueRoutes = <RootStack.Group>{null}</RootStack.Group>;
