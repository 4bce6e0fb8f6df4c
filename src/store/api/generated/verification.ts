import { serverApi as api } from '../serverApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    getVerificationState: build.query<
      GetVerificationStateApiResponse,
      GetVerificationStateApiArg
    >({
      query: () => ({ url: `/me/verification` }),
    }),
    requestVerification: build.mutation<
      RequestVerificationApiResponse,
      RequestVerificationApiArg
    >({
      query: queryArg => ({
        url: `/me/verification`,
        method: 'POST',
        body: queryArg.verificationNote,
      }),
    }),
    listPendingVerifications: build.query<
      ListPendingVerificationsApiResponse,
      ListPendingVerificationsApiArg
    >({
      query: queryArg => ({
        url: `/admin/verifications`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    approveVerification: build.mutation<
      ApproveVerificationApiResponse,
      ApproveVerificationApiArg
    >({
      query: queryArg => ({
        url: `/admin/verifications/${queryArg.userId}/approve`,
        method: 'POST',
        body: queryArg.verificationApproval,
      }),
    }),
    rejectVerification: build.mutation<
      RejectVerificationApiResponse,
      RejectVerificationApiArg
    >({
      query: queryArg => ({
        url: `/admin/verifications/${queryArg.userId}/reject`,
        method: 'POST',
        body: queryArg.verificationRejection,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type GetVerificationStateApiResponse =
  /** status 200  */ VerificationState;
export type GetVerificationStateApiArg = void;
export type RequestVerificationApiResponse =
  /** status 200  */ VerificationState;
export type RequestVerificationApiArg = {
  verificationNote: VerificationNote;
};
export type ListPendingVerificationsApiResponse =
  /** status 200  */ PendingVerificationPage;
export type ListPendingVerificationsApiArg = {
  cursor?: string;
  limit?: number;
};
export type ApproveVerificationApiResponse = unknown;
export type ApproveVerificationApiArg = {
  userId: string;
  verificationApproval: VerificationApproval;
};
export type RejectVerificationApiResponse = unknown;
export type RejectVerificationApiArg = {
  userId: string;
  verificationRejection: VerificationRejection;
};
export type VerificationState =
  | {
      status: 'none';
    }
  | {
      status: 'pending';
      note: string;
      requestedAt: string;
    }
  | {
      status: 'approved';
    }
  | {
      status: 'rejected';
      note: string;
      rejectionReason: string | null;
    };
export type ErrorBody = {
  code: string;
  message: string;
};
export type VerificationNote = {
  note: string;
};
export type PlayerSummary = {
  id: string;
  displayName: string;
  verified: boolean;
};
export type PendingVerification = {
  player: PlayerSummary;
  cityName: string | null;
  joinedAt: string;
  note: string;
  requestedAt: string;
};
export type PendingVerificationPage = {
  items: PendingVerification[];
  nextCursor: string | null;
};
export type VerificationApproval = {
  /** The name that the admin reviewed. */
  displayName: string;
};
export type VerificationRejection = {
  reason: string;
};
