import { serverApi as api } from '../serverApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    listFriendRecords: build.query<
      ListFriendRecordsApiResponse,
      ListFriendRecordsApiArg
    >({
      query: () => ({ url: `/head2head` }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type ListFriendRecordsApiResponse = /** status 200  */ FriendRecord[];
export type ListFriendRecordsApiArg = void;
export type PlayerSummary = {
  id: string;
  displayName: string;
  verified: boolean;
};
export type WinLossRecord = {
  winCount: number;
  lossCount: number;
};
export type FriendRecord = {
  friend: PlayerSummary;
  isOnline: boolean;
  lastSeenAt: string | null;
  isInMatch: boolean;
  real: WinLossRecord;
  mirror: WinLossRecord;
};
export type ErrorBody = {
  code: string;
  message: string;
};
