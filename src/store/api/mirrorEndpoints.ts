import { generatedApi } from './generated/mirrors';

export const mirrorEndpoints = generatedApi.enhanceEndpoints({
  endpoints: {
    getMyMirror: { providesTags: ['Mirror'] },
    listFriendMirrors: { providesTags: ['Friends', 'Mirror'] },
  },
});

export const { useGetMyMirrorQuery, useListFriendMirrorsQuery } =
  mirrorEndpoints;
