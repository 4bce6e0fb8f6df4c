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
export type PlayerSummary = {
  id: string;
  displayName: string;
  verified: boolean;
};
export type Challenge = {
  id: string;
  status: 'pending' | 'accepted' | 'declined' | 'cancelled' | 'expired';
  challenger: PlayerSummary;
  opponent: PlayerSummary;
  expiresAt: string;
  /** Set once the challenge is accepted. */
  matchId: string | null;
  serverTime: string;
};
export type ChallengeUpdatedEvent = {
  type: 'challenge.updated';
  challenge: Challenge;
};
export type Message = {
  id: string;
  leagueId: string;
  /** Orders the messages of a league. */
  sequence: number;
  author: PlayerSummary;
  /** Null in the reply to a create that is replayed after the deletion. */
  text: string | null;
  likedByUserIds: string[];
  createdAt: string;
};
export type MessageCreatedEvent = {
  type: 'message.created';
  message: Message;
};
export type MessageLikedEvent = {
  type: 'message.liked';
  leagueId: string;
  messageId: string;
  userId: string;
  isLiked: boolean;
};
export type MessageDeletedEvent = {
  type: 'message.deleted';
  leagueId: string;
  messageId: string;
};
export type FriendshipUpdatedEvent = {
  type: 'friendship.updated';
};
export type LeagueUpdatedEvent = {
  type: 'league.updated';
  leagueId: string;
};
export type MembershipUpdatedEvent = {
  type: 'membership.updated';
  leagueId: string;
  membershipId: string;
  status: 'pending' | 'active' | 'removed';
};
export type HandView = {
  seatIndex: number;
  buttonSeatIndex: number;
  smallBlind: number;
  bigBlind: number;
  street: 'preflop' | 'flop' | 'turn' | 'river';
  holeCards: number[];
  opponentHoleCards: number[] | null;
  boardCards: number[];
  startingStacks: number[];
  stacks: number[];
  bets: number[];
  pot: number;
  actingSeatIndex: number | null;
  legalActions: {
    seatIndex: number;
    callAmount: number;
    minRaiseTo: number | null;
    maxRaiseTo: number | null;
  } | null;
  actions: {
    seatIndex: number;
    street: 'preflop' | 'flop' | 'turn' | 'river';
    type: 'fold' | 'check' | 'call' | 'bet' | 'raise';
    amount: number;
    isAllIn: boolean;
  }[];
  result: {
    winnerSeatIndex: number | null;
    pot: number;
    isShowdown: boolean;
    runOutCardCount: number;
  } | null;
};
export type SeatView = {
  clock: {
    startedAtMs: number;
    pausedAtMs: number | null;
  };
  handNumber: number;
  isOvertimeHand: boolean;
  hand: HandView;
  result: {
    winnerSeatIndex: number;
    reason: 'bust' | 'overtime' | 'forfeit';
  } | null;
};
export type MatchOutcome = {
  winnerSeatIndex: number | null;
  reason: 'bust' | 'overtime' | 'forfeit' | 'left' | 'void';
};
export type LiveMatch = {
  id: string;
  kind: 'challenge' | 'mirror';
  revision: number;
  serverTime: string;
  opponent: PlayerSummary;
  view: SeatView;
  turnDeadlineAt: string | null;
  /** Set while the opponent is disconnected. */
  opponentForfeitsAt: string | null;
  outcome: MatchOutcome | null;
};
export type MatchActionEvent = {
  type: 'match.action';
  match: LiveMatch;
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
export type RundownSummary = {
  id: string;
  dueAt: string;
  matchCount: number;
  winCount: number;
  lossCount: number;
  handCount: number;
};
export type RundownUpdatedEvent = {
  type: 'rundown.updated';
  rundown: RundownSummary;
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
  | ChallengeUpdatedEvent
  | MessageCreatedEvent
  | MessageLikedEvent
  | MessageDeletedEvent
  | FriendshipUpdatedEvent
  | LeagueUpdatedEvent
  | MembershipUpdatedEvent
  | MatchActionEvent
  | NotificationCreatedEvent
  | PresenceChangedEvent
  | RundownUpdatedEvent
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
