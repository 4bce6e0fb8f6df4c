import { serverApi as api } from '../serverApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    startMirrorMatch: build.mutation<
      StartMirrorMatchApiResponse,
      StartMirrorMatchApiArg
    >({
      query: queryArg => ({
        url: `/mirror-matches`,
        method: 'POST',
        body: queryArg.mirrorMatchRequest,
      }),
    }),
    getCurrentMatch: build.query<
      GetCurrentMatchApiResponse,
      GetCurrentMatchApiArg
    >({
      query: () => ({ url: `/matches/current` }),
    }),
    getMatch: build.query<GetMatchApiResponse, GetMatchApiArg>({
      query: queryArg => ({ url: `/matches/${queryArg.matchId}` }),
    }),
    listMatchHands: build.query<
      ListMatchHandsApiResponse,
      ListMatchHandsApiArg
    >({
      query: queryArg => ({ url: `/matches/${queryArg.matchId}/hands` }),
    }),
    submitMatchAction: build.mutation<
      SubmitMatchActionApiResponse,
      SubmitMatchActionApiArg
    >({
      query: queryArg => ({
        url: `/matches/${queryArg.matchId}/actions`,
        method: 'POST',
        body: queryArg.matchActionRequest,
      }),
    }),
    leaveMatch: build.mutation<LeaveMatchApiResponse, LeaveMatchApiArg>({
      query: queryArg => ({
        url: `/matches/${queryArg.matchId}/leave`,
        method: 'POST',
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type StartMirrorMatchApiResponse = /** status 200  */ LiveMatch;
export type StartMirrorMatchApiArg = {
  mirrorMatchRequest: MirrorMatchRequest;
};
export type GetCurrentMatchApiResponse = /** status 200  */ CurrentMatch;
export type GetCurrentMatchApiArg = void;
export type GetMatchApiResponse = /** status 200  */ LiveMatch;
export type GetMatchApiArg = {
  matchId: string;
};
export type ListMatchHandsApiResponse = /** status 200  */ HandView[];
export type ListMatchHandsApiArg = {
  matchId: string;
};
export type SubmitMatchActionApiResponse = /** status 200  */ LiveMatch;
export type SubmitMatchActionApiArg = {
  matchId: string;
  matchActionRequest: MatchActionRequest;
};
export type LeaveMatchApiResponse = /** status 200  */ LiveMatch;
export type LeaveMatchApiArg = {
  matchId: string;
};
export type PlayerSummary = {
  id: string;
  displayName: string;
  verified: boolean;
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
export type ErrorBody = {
  code: string;
  message: string;
};
export type MirrorMatchRequest = {
  id: string;
  ownerId: string;
};
export type CurrentMatch = {
  matchId: string | null;
};
export type PlayerAction =
  | {
      type: 'fold' | 'check' | 'call';
    }
  | {
      type: 'raise';
      raiseTo: number;
    };
export type MatchActionRequest = {
  handNumber: number;
  /** The number of earlier actions in the hand. */
  actionIndex: number;
  action: PlayerAction;
};
