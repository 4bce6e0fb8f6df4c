import { serverApi as api } from '../serverApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    listEntries: build.query<ListEntriesApiResponse, ListEntriesApiArg>({
      query: queryArg => ({
        url: `/sessions/${queryArg.sessionId}/entries`,
        params: {
          since: queryArg.since,
        },
      }),
    }),
    createEntry: build.mutation<CreateEntryApiResponse, CreateEntryApiArg>({
      query: queryArg => ({
        url: `/sessions/${queryArg.sessionId}/entries`,
        method: 'POST',
        body: queryArg.createEntryRequest,
      }),
    }),
    editEntry: build.mutation<EditEntryApiResponse, EditEntryApiArg>({
      query: queryArg => ({
        url: `/sessions/${queryArg.sessionId}/entries/${queryArg.entryId}`,
        method: 'PATCH',
        body: queryArg.editEntryRequest,
      }),
    }),
    deleteEntry: build.mutation<DeleteEntryApiResponse, DeleteEntryApiArg>({
      query: queryArg => ({
        url: `/sessions/${queryArg.sessionId}/entries/${queryArg.entryId}`,
        method: 'DELETE',
      }),
    }),
    balanceSession: build.mutation<
      BalanceSessionApiResponse,
      BalanceSessionApiArg
    >({
      query: queryArg => ({
        url: `/sessions/${queryArg.sessionId}/balance`,
        method: 'POST',
        body: queryArg.balanceSessionRequest,
      }),
    }),
    getEntryHistory: build.query<
      GetEntryHistoryApiResponse,
      GetEntryHistoryApiArg
    >({
      query: queryArg => ({ url: `/sessions/${queryArg.sessionId}/history` }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type ListEntriesApiResponse = /** status 200  */ Ledger;
export type ListEntriesApiArg = {
  sessionId: string;
  since?: number;
};
export type CreateEntryApiResponse = /** status 201  */ Entry;
export type CreateEntryApiArg = {
  sessionId: string;
  createEntryRequest: CreateEntryRequest;
};
export type EditEntryApiResponse = /** status 200  */ Entry;
export type EditEntryApiArg = {
  sessionId: string;
  entryId: string;
  editEntryRequest: EditEntryRequest;
};
export type DeleteEntryApiResponse = /** status 200  */ Entry;
export type DeleteEntryApiArg = {
  sessionId: string;
  entryId: string;
};
export type BalanceSessionApiResponse = /** status 200  */ Entry[];
export type BalanceSessionApiArg = {
  sessionId: string;
  balanceSessionRequest: BalanceSessionRequest;
};
export type GetEntryHistoryApiResponse = /** status 200  */ EntryHistory;
export type GetEntryHistoryApiArg = {
  sessionId: string;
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
export type SessionPlayer = {
  membershipId: string;
  userId: string | null;
  displayName: string;
  kind: 'member' | 'guest' | 'deleted';
  verified: boolean;
  isActive: boolean;
};
export type Ledger = {
  revision: number;
  status: 'open' | 'locked';
  entries: Entry[];
  /** Every present and past player of the league, by name. */
  players: SessionPlayer[];
};
export type ErrorBody = {
  code: string;
  message: string;
};
export type CreateEntryRequest = {
  id: string;
  membershipId: string;
  type: 'buyin' | 'rebuy' | 'cashout';
  amount: number;
  wasQueuedOffline?: boolean;
};
export type EditEntryRequest = {
  editId: string;
  amount: number;
};
export type BalanceSessionRequest = {
  /** The revision that the caller saw. */
  revision: number;
  /** Takes the whole difference. Omit it to spread the difference. */
  membershipId?: string;
};
export type Currency = {
  code: string;
  exponent: number;
};
export type LeaguePlayer = {
  membershipId: string;
  userId: string | null;
  displayName: string;
  kind: 'member' | 'guest' | 'deleted';
  verified: boolean;
};
export type EntryHistoryItem = {
  revision: number;
  action: 'created' | 'edited' | 'deleted';
  type: 'buyin' | 'rebuy' | 'cashout';
  player: LeaguePlayer;
  author: LeaguePlayer;
  amount: number;
  /** Set for an edit. */
  previousAmount: number | null;
  wasQueuedOffline: boolean;
  createdAt: string;
};
export type EntryHistory = {
  localDate: string;
  currency: Currency;
  /** One item per revision, newest first. */
  items: EntryHistoryItem[];
};
