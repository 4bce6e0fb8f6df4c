import type { ReactNode } from 'react';
import BadgeCelebration from '../components/Badge/BadgeCelebration';
import ChallengeOverlay from '../components/Play/ChallengeOverlay';
import { useSignOutOnRejectedToken } from '../hooks/useSignOutOnRejectedToken';
import AccountLoadingScreen from '../screens/Auth/AccountLoadingScreen';
import ProfileSetupScreen from '../screens/Auth/ProfileSetupScreen';
import { useGetAccountQuery } from '../store/api/accountEndpoints';
import HomeTabs from './HomeTabs';
import { preventScreenReordering } from './preventScreenReordering';
import { RootStack, STACK_SCREEN_OPTIONS } from './rootStack';
import { botRoutes } from './routes/botRoutes';
import { chatRoutes } from './routes/chatRoutes';
import { communityRoutes } from './routes/communityRoutes';
import { importRoutes } from './routes/importRoutes';
import { leagueRoutes } from './routes/leagueRoutes';
import { playRoutes } from './routes/playRoutes';
import { profileRoutes } from './routes/profileRoutes';
import { sessionRoutes } from './routes/sessionRoutes';

export default function SignedInNavigator(): ReactNode {
  const accountQuery = useGetAccountQuery();
  useSignOutOnRejectedToken();

  if (accountQuery.data === undefined) {
    return <AccountLoadingScreen query={accountQuery} />;
  }
  const hasProfile = accountQuery.data.profile !== null;

  return (
    <>
      <RootStack.Navigator
        screenOptions={STACK_SCREEN_OPTIONS}
        UNSTABLE_router={preventScreenReordering}
      >
        {hasProfile ? (
          <>
            <RootStack.Screen name="Home" component={HomeTabs} />
            {leagueRoutes}
            {sessionRoutes}
            {chatRoutes}
            {importRoutes}
            {communityRoutes}
            {playRoutes}
            {botRoutes}
            {profileRoutes}
          </>
        ) : (
          <RootStack.Screen
            name="ProfileSetup"
            component={ProfileSetupScreen}
          />
        )}
      </RootStack.Navigator>
      {hasProfile && <BadgeCelebration />}
      {hasProfile && <ChallengeOverlay />}
    </>
  );
}
