import { serverApi as api } from '../serverApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    createReport: build.mutation<CreateReportApiResponse, CreateReportApiArg>({
      query: queryArg => ({
        url: `/reports`,
        method: 'POST',
        body: queryArg.createReportRequest,
      }),
    }),
    listOpenReports: build.query<
      ListOpenReportsApiResponse,
      ListOpenReportsApiArg
    >({
      query: queryArg => ({
        url: `/admin/reports`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    dismissReport: build.mutation<
      DismissReportApiResponse,
      DismissReportApiArg
    >({
      query: queryArg => ({
        url: `/admin/reports/${queryArg.reportId}/dismiss`,
        method: 'POST',
      }),
    }),
    upholdReport: build.mutation<UpholdReportApiResponse, UpholdReportApiArg>({
      query: queryArg => ({
        url: `/admin/reports/${queryArg.reportId}/uphold`,
        method: 'POST',
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type CreateReportApiResponse = unknown;
export type CreateReportApiArg = {
  createReportRequest: CreateReportRequest;
};
export type ListOpenReportsApiResponse = /** status 200  */ OpenReportPage;
export type ListOpenReportsApiArg = {
  cursor?: string;
  limit?: number;
};
export type DismissReportApiResponse = unknown;
export type DismissReportApiArg = {
  reportId: string;
};
export type UpholdReportApiResponse = unknown;
export type UpholdReportApiArg = {
  reportId: string;
};
export type ErrorBody = {
  code: string;
  message: string;
};
export type ReportTarget = {
  kind: 'message' | 'post' | 'player';
  id: string;
};
export type ReportReason =
  'harassment' | 'offensive' | 'spam' | 'impersonation' | 'other';
export type CreateReportRequest = {
  target: ReportTarget;
  reason: ReportReason;
  note: string;
};
export type PlayerSummary = {
  id: string;
  displayName: string;
  verified: boolean;
};
export type OpenReport = {
  id: string;
  target: ReportTarget;
  reportedPlayer: PlayerSummary;
  reportedText: string;
  reporter: PlayerSummary;
  reason: ReportReason;
  note: string;
  createdAt: string;
};
export type OpenReportPage = {
  items: OpenReport[];
  nextCursor: string | null;
};
