import ChatScreen from '../../screens/Chat/ChatScreen';
import { RootStack } from '../rootStack';

export type ChatParamList = { Chat: { leagueId: string } };

export const chatPaths = { Chat: 'leagues/:leagueId/chat' };

export const chatRoutes = (
  <RootStack.Screen
    name="Chat"
    component={ChatScreen}
    getId={({ params }) => params.leagueId}
  />
);
