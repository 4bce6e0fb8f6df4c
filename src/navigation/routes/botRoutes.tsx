import AntiMirrorScreen from '../../screens/Play/AntiMirrorScreen';
import BuildBotScreen from '../../screens/Play/BuildBotScreen';
import MirrorScreen from '../../screens/Play/MirrorScreen';
import SavedBotsScreen from '../../screens/Play/SavedBotsScreen';
import type { SavedBot } from '../../store/api/generated/bots';
import { RootStack } from '../rootStack';

export type BotParamList = {
  SavedBots: undefined;
  /** Without `bot`, the editor starts a new one. */
  BuildBot: { bot: SavedBot } | undefined;
  Mirror: undefined;
  AntiMirror: undefined;
};

export const botPaths = {
  SavedBots: 'bots',
  Mirror: 'mirror',
  AntiMirror: 'anti-mirror',
};

/** Dragging a dial up from 0 must not start a back swipe. */
const EDITOR_OPTIONS = { gestureEnabled: false };

export const botRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="SavedBots" component={SavedBotsScreen} />
    <RootStack.Screen
      name="BuildBot"
      component={BuildBotScreen}
      options={EDITOR_OPTIONS}
    />
    <RootStack.Screen name="Mirror" component={MirrorScreen} />
    <RootStack.Screen name="AntiMirror" component={AntiMirrorScreen} />
  </RootStack.Group>
);
