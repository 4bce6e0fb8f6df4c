import { RootStack } from '../rootStack';

export type CommunityParamList = {
  Notifications: undefined;
  Verification: undefined;
  Admin: undefined;
};

export const communityPaths = {
  Notifications: 'notifications',
  Verification: 'verification',
};

export const communityRoutes = <RootStack.Group>{null}</RootStack.Group>;
