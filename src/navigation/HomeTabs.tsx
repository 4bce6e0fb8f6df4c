import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Spade from 'lucide-react-native/icons/spade';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import FeedScreen from '../screens/Feed/FeedScreen';
import LeaguesScreen from '../screens/Leagues/LeaguesScreen';
import PlayHubScreen from '../screens/Play/PlayHubScreen';
import ProfileScreen from '../screens/Profile/ProfileScreen';
import { colors } from '../theme/colors';
import type { HomeTabParamList } from './rootStack';

const TAB_BAR_HEIGHT = 58;

const Tabs = createBottomTabNavigator<HomeTabParamList>();

function createTabOptions(Icon: LucideIcon): BottomTabNavigationOptions {
  return { tabBarIcon: ({ color }) => <Icon size={24} color={color} /> };
}

export default function HomeTabs(): ReactNode {
  const { bottom } = useSafeAreaInsets();

  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.foregroundSubtle,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontSize: 11, lineHeight: 15, fontWeight: '600' },
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, paddingTop: 3 },
      }}
    >
      <Tabs.Screen
        name="Leagues"
        component={LeaguesScreen}
        options={createTabOptions(Trophy)}
      />
      <Tabs.Screen
        name="Feed"
        component={FeedScreen}
        options={createTabOptions(Newspaper)}
      />
      <Tabs.Screen
        name="Play"
        component={PlayHubScreen}
        options={createTabOptions(Spade)}
      />
      <Tabs.Screen
        name="Profile"
        component={ProfileScreen}
        options={createTabOptions(CircleUser)}
      />
    </Tabs.Navigator>
  );
}
