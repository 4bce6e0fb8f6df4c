import { serverApi as api } from '../serverApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    openSocket: build.query<OpenSocketApiResponse, OpenSocketApiArg>({
      query: () => ({ url: `/ws` }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type OpenSocketApiResponse = unknown;
export type OpenSocketApiArg = void;
export type ClientFrame =
  | {
      type: 'authenticate';
      token: string;
    }
  | {
      type: 'subscribe';
      channel: string;
    }
  | {
      type: 'unsubscribe';
      channel: string;
    }
  | {
      type: 'heartbeat';
    };
export type BadgeCode =
  | 'feltMileage'
  | 'theHaul'
  | 'firstDinner'
  | 'heater'
  | 'seasonChampion'
  | 'theRegular'
  | 'bigAppetite'
  | 'roadGambler'
  | 'firstKnockout'
  | 'suddenDeath'
  | 'silverMirror'
  | 'goldMirror'
  | 'platinumMirror'
  | 'diamondMirror'
  | 'fireMirror';
export type BadgeSummary = {
  code: BadgeCode;
  name: string;
  description: string;
};
export type BadgeEarnedEvent = {
  type: 'badge.earned';
  badge: BadgeSummary;
};
export type FriendshipUpdatedEvent = {
  type: 'friendship.updated';
};
export type LeagueUpdatedEvent = {
  type: 'league.updated';
};
export type MembershipUpdatedEvent = {
  type: 'membership.updated';
  leagueId: string;
  membershipId: string;
  status: 'pending' | 'active' | 'removed';
};
export type PushPayload = {
  id: string;
  title: string;
  body: string;
  /** The homefelt:// link that the notification opens. */
  link: string;
};
export type NotificationCreatedEvent = {
  type: 'notification.created';
  notification: PushPayload;
};
export type PresenceChangedEvent = {
  type: 'presence.changed';
  userId: string;
  isOnline: boolean;
  lastSeenAt: string;
};
export type Entry = {
  id: string;
  sessionId: string;
  membershipId: string;
  type: 'buyin' | 'rebuy' | 'cashout';
  amount: number;
  authorMembershipId: string;
  createdAt: string;
  wasQueuedOffline: boolean;
  deleted: boolean;
  createdRevision: number;
  revision: number;
};
export type EntryCreatedEvent = {
  type: 'entry.created';
  entry: Entry;
};
export type EntryUpdatedEvent = {
  type: 'entry.updated';
  entry: Entry;
};
export type SessionStartedEvent = {
  type: 'session.started';
  leagueId: string;
  sessionId: string;
};
export type SessionLockedEvent = {
  type: 'session.locked';
  leagueId: string;
  sessionId: string;
};
export type SessionDiscardedEvent = {
  type: 'session.discarded';
  leagueId: string;
  sessionId: string;
};
export type RealtimeEvent =
  | BadgeEarnedEvent
  | FriendshipUpdatedEvent
  | LeagueUpdatedEvent
  | MembershipUpdatedEvent
  | NotificationCreatedEvent
  | PresenceChangedEvent
  | EntryCreatedEvent
  | EntryUpdatedEvent
  | SessionStartedEvent
  | SessionLockedEvent
  | SessionDiscardedEvent;
export type ServerFrame =
  | {
      type: 'authenticated';
      serverTime: string;
    }
  | {
      type: 'subscribed';
      channel: string;
    }
  | {
      type: 'refused';
      channel: string;
    }
  | {
      type: 'heartbeat';
      serverTime: string;
    }
  | {
      type: 'event';
      channel: string;
      event: RealtimeEvent;
    };
export type SocketProtocol = {
  clientFrame: ClientFrame;
  serverFrame: ServerFrame;
};
export type ErrorBody = {
  code: string;
  message: string;
};
