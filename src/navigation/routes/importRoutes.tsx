import { RootStack } from '../rootStack';

export type ImportParamList = { ImportHistory: { leagueId: string } };

export const importPaths = { ImportHistory: 'leagues/:leagueId/import' };

export const importRoutes = <RootStack.Group>{null}</RootStack.Group>;
