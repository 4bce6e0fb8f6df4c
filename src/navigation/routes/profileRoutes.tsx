import AccountSettingsScreen from '../../screens/Profile/AccountSettingsScreen';
import BadgesScreen from '../../screens/Profile/BadgesScreen';
import BlockedPlayersScreen from '../../screens/Profile/BlockedPlayersScreen';
import DeleteAccountScreen from '../../screens/Profile/DeleteAccountScreen';
import FriendsScreen from '../../screens/Profile/FriendsScreen';
import PlayerProfileScreen from '../../screens/Profile/PlayerProfileScreen';
import ProfileEditorScreen from '../../screens/Profile/ProfileEditorScreen';
import StatVisibilityScreen from '../../screens/Profile/StatVisibilityScreen';
import StoredDataScreen from '../../screens/Profile/StoredDataScreen';
import type { BadgeCode } from '../../store/api/generated/profiles';
import { RootStack } from '../rootStack';

export type ProfileParamList = {
  PlayerProfile: { userId: string };
  Friends: undefined;
  /** `userId` defaults to the signed-in user. `badgeCode` opens that badge's sheet. */
  Badges: { userId?: string; badgeCode?: BadgeCode } | undefined;
  AccountSettings: undefined;
  ProfileEditor: undefined;
  StatVisibility: undefined;
  BlockedPlayers: undefined;
  StoredData: undefined;
  DeleteAccount: undefined;
};

export const profilePaths = {
  PlayerProfile: 'players/:userId',
  Friends: 'friends',
  Badges: 'badges',
  AccountSettings: 'settings',
};

export const profileRoutes = (
  <RootStack.Group>
    <RootStack.Screen
      name="PlayerProfile"
      component={PlayerProfileScreen}
      getId={({ params }) => params.userId}
      // From iOS 26 a swipe anywhere goes back, which would cancel a drag across the charts.
      options={{ fullScreenGestureEnabled: false }}
    />
    <RootStack.Screen name="Friends" component={FriendsScreen} />
    <RootStack.Screen
      name="Badges"
      component={BadgesScreen}
      getId={({ params }) => params?.userId ?? 'viewer'}
    />
    <RootStack.Screen
      name="AccountSettings"
      component={AccountSettingsScreen}
    />
    <RootStack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
    <RootStack.Screen name="StatVisibility" component={StatVisibilityScreen} />
    <RootStack.Screen name="BlockedPlayers" component={BlockedPlayersScreen} />
    <RootStack.Screen name="StoredData" component={StoredDataScreen} />
    <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </RootStack.Group>
);
