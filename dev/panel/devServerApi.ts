import { createApi, fetchBaseQuery } from '@reduxjs/toolkit/query/react';
import { SERVER_ORIGIN } from '../serverOrigin';

// The /dev routes exist only in the server's dev entry, so openapi.json does not describe them.
interface DemoLogin {
  email: string;
  description: string;
}

interface Mail {
  to: string;
  text: string;
}

interface ServerTime {
  now: string;
}

export const POLLING_OPTIONS = { pollingInterval: 1500 };

export const devServerApi = createApi({
  baseQuery: fetchBaseQuery({
    baseUrl: `${SERVER_ORIGIN}/dev`,
  }),
  tagTypes: ['Clock'],
  endpoints: build => ({
    listLogins: build.query<DemoLogin[], void>({ query: () => 'logins' }),
    listMail: build.query<Mail[], void>({ query: () => 'mail' }),
    getClock: build.query<ServerTime, void>({
      query: () => 'clock',
      providesTags: ['Clock'],
    }),
    setClock: build.mutation<void, ServerTime>({
      query: body => ({ url: 'clock', method: 'PUT', body }),
      invalidatesTags: ['Clock'],
    }),
  }),
});

export const {
  useListLoginsQuery,
  useListMailQuery,
  useGetClockQuery,
  useSetClockMutation,
} = devServerApi;
