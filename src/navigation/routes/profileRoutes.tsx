import { RootStack } from '../rootStack';

export type ProfileParamList = {
  PlayerProfile: { userId: string };
  Friends: undefined;
};

export const profilePaths = {
  PlayerProfile: 'players/:userId',
  Friends: 'friends',
};

export const profileRoutes = <RootStack.Group>{null}</RootStack.Group>;
