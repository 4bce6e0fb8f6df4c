import { serverApi as api } from '../serverApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
      query: queryArg => ({
        url: `/leagues/${queryArg.leagueId}/messages`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createMessage: build.mutation<
      CreateMessageApiResponse,
      CreateMessageApiArg
    >({
      query: queryArg => ({
        url: `/leagues/${queryArg.leagueId}/messages`,
        method: 'POST',
        body: queryArg.createMessageRequest,
      }),
    }),
    deleteMessage: build.mutation<
      DeleteMessageApiResponse,
      DeleteMessageApiArg
    >({
      query: queryArg => ({
        url: `/leagues/${queryArg.leagueId}/messages/${queryArg.messageId}`,
        method: 'DELETE',
      }),
    }),
    setMessageLike: build.mutation<
      SetMessageLikeApiResponse,
      SetMessageLikeApiArg
    >({
      query: queryArg => ({
        url: `/leagues/${queryArg.leagueId}/messages/${queryArg.messageId}/like`,
        method: 'PUT',
        body: queryArg.setLikeRequest,
      }),
    }),
    countUnreadMessages: build.query<
      CountUnreadMessagesApiResponse,
      CountUnreadMessagesApiArg
    >({
      query: queryArg => ({
        url: `/leagues/${queryArg.leagueId}/messages/unread`,
      }),
    }),
    markMessageRead: build.mutation<
      MarkMessageReadApiResponse,
      MarkMessageReadApiArg
    >({
      query: queryArg => ({
        url: `/leagues/${queryArg.leagueId}/messages/${queryArg.messageId}/read`,
        method: 'PUT',
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type ListMessagesApiResponse = /** status 200  */ MessagePage;
export type ListMessagesApiArg = {
  leagueId: string;
  cursor?: string;
  limit?: number;
};
export type CreateMessageApiResponse = /** status 201  */ Message;
export type CreateMessageApiArg = {
  leagueId: string;
  createMessageRequest: CreateMessageRequest;
};
export type DeleteMessageApiResponse = unknown;
export type DeleteMessageApiArg = {
  leagueId: string;
  messageId: string;
};
export type SetMessageLikeApiResponse = unknown;
export type SetMessageLikeApiArg = {
  leagueId: string;
  messageId: string;
  setLikeRequest: SetLikeRequest;
};
export type CountUnreadMessagesApiResponse = /** status 200  */ UnreadMessages;
export type CountUnreadMessagesApiArg = {
  leagueId: string;
};
export type MarkMessageReadApiResponse = unknown;
export type MarkMessageReadApiArg = {
  leagueId: string;
  messageId: string;
};
export type PlayerSummary = {
  id: string;
  displayName: string;
  verified: boolean;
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
export type MessagePage = {
  items: Message[];
  nextCursor: string | null;
};
export type ErrorBody = {
  code: string;
  message: string;
};
export type CreateMessageRequest = {
  id: string;
  text: string;
};
export type SetLikeRequest = {
  isLiked: boolean;
};
export type UnreadMessages = {
  count: number;
};
