import { generatedApi } from './generated/head2head';

export const head2headEndpoints = generatedApi.enhanceEndpoints({
  endpoints: { listFriendRecords: { providesTags: ['Head2Head', 'Friends'] } },
});

export const { useListFriendRecordsQuery } = head2headEndpoints;
