import { serverApi as api } from '../serverApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    listFriends: build.query<ListFriendsApiResponse, ListFriendsApiArg>({
      query: queryArg => ({
        url: `/friends`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listFriendRequests: build.query<
      ListFriendRequestsApiResponse,
      ListFriendRequestsApiArg
    >({
      query: queryArg => ({
        url: `/friend-requests`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listFriendSuggestions: build.query<
      ListFriendSuggestionsApiResponse,
      ListFriendSuggestionsApiArg
    >({
      query: () => ({ url: `/friend-suggestions` }),
    }),
    searchPlayers: build.query<SearchPlayersApiResponse, SearchPlayersApiArg>({
      query: queryArg => ({
        url: `/users`,
        params: {
          query: queryArg.query,
        },
      }),
    }),
    sendFriendRequest: build.mutation<
      SendFriendRequestApiResponse,
      SendFriendRequestApiArg
    >({
      query: queryArg => ({
        url: `/users/${queryArg.userId}/friend-request`,
        method: 'POST',
      }),
    }),
    deleteFriendRequest: build.mutation<
      DeleteFriendRequestApiResponse,
      DeleteFriendRequestApiArg
    >({
      query: queryArg => ({
        url: `/users/${queryArg.userId}/friend-request`,
        method: 'DELETE',
      }),
    }),
    acceptFriendRequest: build.mutation<
      AcceptFriendRequestApiResponse,
      AcceptFriendRequestApiArg
    >({
      query: queryArg => ({
        url: `/users/${queryArg.userId}/friend-request/accept`,
        method: 'POST',
      }),
    }),
    removeFriend: build.mutation<RemoveFriendApiResponse, RemoveFriendApiArg>({
      query: queryArg => ({
        url: `/friends/${queryArg.userId}`,
        method: 'DELETE',
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type ListFriendsApiResponse = /** status 200  */ RelatedPlayerPage;
export type ListFriendsApiArg = {
  cursor?: string;
  limit?: number;
};
export type ListFriendRequestsApiResponse =
  /** status 200  */ RelatedPlayerPage;
export type ListFriendRequestsApiArg = {
  cursor?: string;
  limit?: number;
};
export type ListFriendSuggestionsApiResponse =
  /** status 200  */ FriendSuggestion[];
export type ListFriendSuggestionsApiArg = void;
export type SearchPlayersApiResponse = /** status 200  */ RelatedPlayer[];
export type SearchPlayersApiArg = {
  query: string;
};
export type SendFriendRequestApiResponse = unknown;
export type SendFriendRequestApiArg = {
  userId: string;
};
export type DeleteFriendRequestApiResponse = unknown;
export type DeleteFriendRequestApiArg = {
  userId: string;
};
export type AcceptFriendRequestApiResponse = unknown;
export type AcceptFriendRequestApiArg = {
  userId: string;
};
export type RemoveFriendApiResponse = unknown;
export type RemoveFriendApiArg = {
  userId: string;
};
export type Relationship =
  'self' | 'none' | 'friend' | 'requestSent' | 'requestReceived' | 'blocked';
export type RelatedPlayer = {
  id: string;
  displayName: string;
  verified: boolean;
  cityName: string;
  relationship: Relationship;
};
export type RelatedPlayerPage = {
  items: RelatedPlayer[];
  nextCursor: string | null;
};
export type ErrorBody = {
  code: string;
  message: string;
};
export type FriendSuggestion = {
  id: string;
  displayName: string;
  verified: boolean;
  cityName: string;
  relationship: Relationship;
  leagueName: string;
};
