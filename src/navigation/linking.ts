import {
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationAction,
} from '@react-navigation/native';
import type { RootStackParamList } from './rootStack';
import { botPaths } from './routes/botRoutes';
import { chatPaths } from './routes/chatRoutes';
import { communityPaths } from './routes/communityRoutes';
import { importPaths } from './routes/importRoutes';
import { leaguePaths } from './routes/leagueRoutes';
import { playPaths } from './routes/playRoutes';
import { profilePaths } from './routes/profileRoutes';
import { sessionPaths } from './routes/sessionRoutes';

const LINK_PREFIX = 'homefelt://';

const linkingConfig: LinkingOptions<RootStackParamList>['config'] = {
  screens: {
    Home: {
      screens: {
        Leagues: 'leagues',
        Feed: 'feed',
        Play: 'play',
        Profile: 'profile',
      },
    },
    ...botPaths,
    ...chatPaths,
    ...communityPaths,
    ...importPaths,
    ...leaguePaths,
    ...playPaths,
    ...profilePaths,
    ...sessionPaths,
  },
};

/** The action that opens `url`, or undefined when it names no screen. */
export function getLinkAction(url: string): NavigationAction | undefined {
  if (!url.startsWith(LINK_PREFIX)) {
    return undefined;
  }
  try {
    const path = url.slice(LINK_PREFIX.length);
    const state = getStateFromPath(path, linkingConfig);
    return state && getActionFromState(state, linkingConfig);
  } catch {
    // A malformed percent escape makes the parser throw.
    return undefined;
  }
}
