import EntryHistoryScreen from '../../screens/Session/EntryHistoryScreen';
import GuestsScreen from '../../screens/Session/GuestsScreen';
import LiveSessionScreen from '../../screens/Session/LiveSessionScreen';
import SessionRecapScreen from '../../screens/Session/SessionRecapScreen';
import SessionsScreen from '../../screens/Session/SessionsScreen';
import { RootStack } from '../rootStack';

export type SessionParamList = {
  LiveSession: { sessionId: string };
  SessionRecap: { sessionId: string };
  EntryHistory: { sessionId: string };
  Sessions: { leagueId: string };
  Guests: { leagueId: string };
};

export const sessionPaths = {
  LiveSession: 'sessions/:sessionId',
  SessionRecap: 'sessions/:sessionId/recap',
  EntryHistory: 'sessions/:sessionId/history',
  Sessions: 'leagues/:leagueId/sessions',
  Guests: 'leagues/:leagueId/guests',
};

export const sessionRoutes = (
  <RootStack.Group>
    <RootStack.Screen
      name="LiveSession"
      component={LiveSessionScreen}
      getId={({ params }) => params.sessionId}
    />
    <RootStack.Screen
      name="SessionRecap"
      component={SessionRecapScreen}
      getId={({ params }) => params.sessionId}
    />
    <RootStack.Screen
      name="EntryHistory"
      component={EntryHistoryScreen}
      getId={({ params }) => params.sessionId}
    />
    <RootStack.Screen
      name="Sessions"
      component={SessionsScreen}
      getId={({ params }) => params.leagueId}
    />
    <RootStack.Screen
      name="Guests"
      component={GuestsScreen}
      getId={({ params }) => params.leagueId}
    />
  </RootStack.Group>
);
