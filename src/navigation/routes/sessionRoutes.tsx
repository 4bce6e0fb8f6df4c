import { RootStack } from '../rootStack';

export type SessionParamList = {
  LiveSession: { sessionId: string };
  SessionRecap: { sessionId: string };
  Sessions: { leagueId: string };
  Guests: { leagueId: string };
};

export const sessionPaths = {
  LiveSession: 'sessions/:sessionId',
  SessionRecap: 'sessions/:sessionId/recap',
};

export const sessionRoutes = <RootStack.Group>{null}</RootStack.Group>;
