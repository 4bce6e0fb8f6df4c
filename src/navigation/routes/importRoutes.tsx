import ImportHistoryScreen from '../../screens/Import/ImportHistoryScreen';
import { RootStack } from '../rootStack';

export type ImportParamList = { ImportHistory: { leagueId: string } };

export const importPaths = { ImportHistory: 'leagues/:leagueId/import' };

export const importRoutes = (
  <RootStack.Group>
    <RootStack.Screen
      name="ImportHistory"
      component={ImportHistoryScreen}
      getId={({ params }) => params.leagueId}
    />
  </RootStack.Group>
);
