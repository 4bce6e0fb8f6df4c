import { RootStack } from '../rootStack';

export type ChatParamList = { Chat: { leagueId: string } };

export const chatPaths = { Chat: 'leagues/:leagueId/chat' };

export const chatRoutes = <RootStack.Group>{null}</RootStack.Group>;
