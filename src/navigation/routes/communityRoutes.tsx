import AdminScreen from '../../screens/Admin/AdminScreen';
import ComposeBadBeatScreen from '../../screens/Feed/ComposeBadBeatScreen';
import NotificationsScreen from '../../screens/Notifications/NotificationsScreen';
import VerificationScreen from '../../screens/Verification/VerificationScreen';
import { RootStack } from '../rootStack';

export type CommunityParamList = {
  ComposeBadBeat: undefined;
  Notifications: undefined;
  Verification: undefined;
  Admin: undefined;
};

export const communityPaths = {
  ComposeBadBeat: 'feed/new',
  Notifications: 'notifications',
  Verification: 'verification',
  Admin: 'admin',
};

export const communityRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="ComposeBadBeat" component={ComposeBadBeatScreen} />
    <RootStack.Screen name="Notifications" component={NotificationsScreen} />
    <RootStack.Screen name="Verification" component={VerificationScreen} />
    <RootStack.Screen name="Admin" component={AdminScreen} />
  </RootStack.Group>
);
