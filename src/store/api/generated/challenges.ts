import { serverApi as api } from '../serverApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    listChallenges: build.query<
      ListChallengesApiResponse,
      ListChallengesApiArg
    >({
      query: () => ({ url: `/challenges` }),
    }),
    createChallenge: build.mutation<
      CreateChallengeApiResponse,
      CreateChallengeApiArg
    >({
      query: queryArg => ({
        url: `/challenges`,
        method: 'POST',
        body: queryArg.challengeRequest,
      }),
    }),
    getChallenge: build.query<GetChallengeApiResponse, GetChallengeApiArg>({
      query: queryArg => ({ url: `/challenges/${queryArg.challengeId}` }),
    }),
    acceptChallenge: build.mutation<
      AcceptChallengeApiResponse,
      AcceptChallengeApiArg
    >({
      query: queryArg => ({
        url: `/challenges/${queryArg.challengeId}/accept`,
        method: 'POST',
      }),
    }),
    declineChallenge: build.mutation<
      DeclineChallengeApiResponse,
      DeclineChallengeApiArg
    >({
      query: queryArg => ({
        url: `/challenges/${queryArg.challengeId}/decline`,
        method: 'POST',
      }),
    }),
    cancelChallenge: build.mutation<
      CancelChallengeApiResponse,
      CancelChallengeApiArg
    >({
      query: queryArg => ({
        url: `/challenges/${queryArg.challengeId}/cancel`,
        method: 'POST',
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type ListChallengesApiResponse = /** status 200  */ Challenge[];
export type ListChallengesApiArg = void;
export type CreateChallengeApiResponse = /** status 200  */ Challenge;
export type CreateChallengeApiArg = {
  challengeRequest: ChallengeRequest;
};
export type GetChallengeApiResponse = /** status 200  */ Challenge;
export type GetChallengeApiArg = {
  challengeId: string;
};
export type AcceptChallengeApiResponse = /** status 200  */ Challenge;
export type AcceptChallengeApiArg = {
  challengeId: string;
};
export type DeclineChallengeApiResponse = /** status 200  */ Challenge;
export type DeclineChallengeApiArg = {
  challengeId: string;
};
export type CancelChallengeApiResponse = /** status 200  */ Challenge;
export type CancelChallengeApiArg = {
  challengeId: string;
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
export type ErrorBody = {
  code: string;
  message: string;
};
export type ChallengeRequest = {
  id: string;
  opponentId: string;
};
