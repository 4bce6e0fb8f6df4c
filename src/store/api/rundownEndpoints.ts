import { generatedApi } from './generated/rundowns';

export const rundownEndpoints = generatedApi.enhanceEndpoints({
  endpoints: {
    // The 09:00 push invalidates `Notifications`, and makes the upcoming rundown today's.
    getCurrentRundowns: { providesTags: ['Mirror', 'Notifications'] },
  },
});

export const { useGetCurrentRundownsQuery } = rundownEndpoints;
