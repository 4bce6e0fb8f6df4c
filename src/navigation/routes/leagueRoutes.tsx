import ArchivedSeasonScreen from '../../screens/Leagues/ArchivedSeasonScreen';
import CreateLeagueScreen from '../../screens/Leagues/CreateLeagueScreen';
import EditLeagueScreen from '../../screens/Leagues/EditLeagueScreen';
import FindTableScreen from '../../screens/Leagues/FindTableScreen';
import HandOverLeagueScreen from '../../screens/Leagues/HandOverLeagueScreen';
import JoinLeagueScreen from '../../screens/Leagues/JoinLeagueScreen';
import JoinRequestScreen from '../../screens/Leagues/JoinRequestScreen';
import LeagueArchiveScreen from '../../screens/Leagues/LeagueArchiveScreen';
import LeagueHomeScreen from '../../screens/Leagues/LeagueHomeScreen';
import LeagueMembersScreen from '../../screens/Leagues/LeagueMembersScreen';
import LeagueSettingsScreen from '../../screens/Leagues/LeagueSettingsScreen';
import type { City } from '../../store/api/generated/cities';
import { RootStack } from '../rootStack';

type LeagueParams = { leagueId: string };

export type LeagueParamList = {
  CreateLeague: { city: City } | undefined;
  JoinLeague: { inviteCode?: string } | undefined;
  JoinRequest: { membershipId: string };
  FindTable: undefined;
  LeagueHome: LeagueParams;
  LeagueMembers: LeagueParams;
  LeagueSettings: LeagueParams;
  EditLeague: LeagueParams;
  HandOverLeague: LeagueParams;
  LeagueArchive: LeagueParams & { section?: 'seasons' | 'allTime' | 'fish' };
  ArchivedSeason: LeagueParams & { seasonId: string };
};

export const leaguePaths = {
  JoinLeague: 'join/:inviteCode',
  FindTable: 'find-a-table',
  LeagueHome: 'leagues/:leagueId',
  LeagueSettings: 'leagues/:leagueId/settings',
  LeagueArchive: 'leagues/:leagueId/archive',
};

function getLeagueId({ params }: { params: LeagueParams }): string {
  return params.leagueId;
}

export const leagueRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="CreateLeague" component={CreateLeagueScreen} />
    <RootStack.Screen name="JoinLeague" component={JoinLeagueScreen} />
    <RootStack.Screen name="JoinRequest" component={JoinRequestScreen} />
    <RootStack.Screen name="FindTable" component={FindTableScreen} />
    <RootStack.Screen
      name="LeagueHome"
      component={LeagueHomeScreen}
      getId={getLeagueId}
    />
    <RootStack.Screen name="LeagueMembers" component={LeagueMembersScreen} />
    <RootStack.Screen
      name="LeagueSettings"
      component={LeagueSettingsScreen}
      getId={getLeagueId}
    />
    <RootStack.Screen name="EditLeague" component={EditLeagueScreen} />
    <RootStack.Screen name="HandOverLeague" component={HandOverLeagueScreen} />
    <RootStack.Screen
      name="LeagueArchive"
      component={LeagueArchiveScreen}
      getId={getLeagueId}
    />
    <RootStack.Screen name="ArchivedSeason" component={ArchivedSeasonScreen} />
  </RootStack.Group>
);
