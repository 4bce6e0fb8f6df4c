import { RootStack } from '../rootStack';

export type PlayParamList = {
  ChallengeFriend: undefined;
  Head2Head: undefined;
  LiveMatch: { matchId: string };
};

export const playPaths = { Head2Head: 'head2head' };

export const playRoutes = <RootStack.Group>{null}</RootStack.Group>;
