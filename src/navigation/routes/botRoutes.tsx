import { RootStack } from '../rootStack';

export type BotParamList = {
  SavedBots: undefined;
  BuildBot: { botId?: string } | undefined;
  Mirror: undefined;
  AntiMirror: undefined;
};

export const botPaths = { Mirror: 'mirror' };

export const botRoutes = <RootStack.Group>{null}</RootStack.Group>;
