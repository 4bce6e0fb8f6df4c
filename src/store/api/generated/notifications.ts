import { serverApi as api } from '../serverApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    listNotifications: build.query<
      ListNotificationsApiResponse,
      ListNotificationsApiArg
    >({
      query: queryArg => ({
        url: `/notifications`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getInboxSummary: build.query<
      GetInboxSummaryApiResponse,
      GetInboxSummaryApiArg
    >({
      query: () => ({ url: `/notifications/summary` }),
    }),
    markInboxRead: build.mutation<
      MarkInboxReadApiResponse,
      MarkInboxReadApiArg
    >({
      query: () => ({ url: `/notifications/read`, method: 'POST' }),
    }),
    markInboxItemRead: build.mutation<
      MarkInboxItemReadApiResponse,
      MarkInboxItemReadApiArg
    >({
      query: queryArg => ({
        url: `/notifications/${queryArg.notificationId}/read`,
        method: 'POST',
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type ListNotificationsApiResponse = /** status 200  */ InboxPage;
export type ListNotificationsApiArg = {
  cursor?: string;
  limit?: number;
};
export type GetInboxSummaryApiResponse = /** status 200  */ InboxSummary;
export type GetInboxSummaryApiArg = void;
export type MarkInboxReadApiResponse = unknown;
export type MarkInboxReadApiArg = void;
export type MarkInboxItemReadApiResponse = unknown;
export type MarkInboxItemReadApiArg = {
  notificationId: string;
};
export type PlayerSummary = {
  id: string;
  displayName: string;
  verified: boolean;
};
export type InboxNotification = {
  id: string;
  title: string;
  body: string;
  /** The homefelt:// link that the notification opens. */
  link: string;
  kind:
    | 'joinRequested'
    | 'joinApproved'
    | 'joinDeclined'
    | 'commissionerAssigned'
    | 'sessionStarted'
    | 'friendRequested'
    | 'friendAccepted'
    | 'badgeEarned'
    | 'rundown'
    | 'verificationApproved'
    | 'verificationRejected'
    | 'contentRemoved';
  actor: PlayerSummary | null;
  isRead: boolean;
  createdAt: string;
};
export type InboxPage = {
  items: InboxNotification[];
  nextCursor: string | null;
};
export type ErrorBody = {
  code: string;
  message: string;
};
export type InboxSummary = {
  unreadCount: number;
};
