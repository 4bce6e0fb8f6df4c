import type { NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { AuthParamList } from './routes/authRoutes';
import type { BotParamList } from './routes/botRoutes';
import type { ChatParamList } from './routes/chatRoutes';
import type { CommunityParamList } from './routes/communityRoutes';
import type { ImportParamList } from './routes/importRoutes';
import type { LeagueParamList } from './routes/leagueRoutes';
import type { PlayParamList } from './routes/playRoutes';
import type { ProfileParamList } from './routes/profileRoutes';
import type { SessionParamList } from './routes/sessionRoutes';

export type HomeTabParamList = {
  Leagues: undefined;
  Feed: undefined;
  Play: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Home: NavigatorScreenParams<HomeTabParamList> | undefined;
} & AuthParamList &
  BotParamList &
  ChatParamList &
  CommunityParamList &
  ImportParamList &
  LeagueParamList &
  PlayParamList &
  ProfileParamList &
  SessionParamList;

export type ScreenProps<RouteName extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, RouteName>;

export const RootStack = createNativeStackNavigator<RootStackParamList>();

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}

/** Each screen draws its own header. */
export const STACK_SCREEN_OPTIONS = { headerShown: false };
