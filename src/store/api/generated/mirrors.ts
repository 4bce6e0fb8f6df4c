import { serverApi as api } from '../serverApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    getMyMirror: build.query<GetMyMirrorApiResponse, GetMyMirrorApiArg>({
      query: () => ({ url: `/me/mirror` }),
    }),
    listFriendMirrors: build.query<
      ListFriendMirrorsApiResponse,
      ListFriendMirrorsApiArg
    >({
      query: () => ({ url: `/mirrors` }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type GetMyMirrorApiResponse = /** status 200  */ OwnMirror;
export type GetMyMirrorApiArg = void;
export type ListFriendMirrorsApiResponse = /** status 200  */ FriendMirror[];
export type ListFriendMirrorsApiArg = void;
export type MirrorTier =
  'Bronze' | 'Silver' | 'Gold' | 'Platinum' | 'Diamond' | 'Fire';
export type SituationStats = {
  countsByDecile: {
    fold: number;
    call: number;
    raise: number;
  }[];
  raisePotPercentSum: number;
};
export type OwnMirror = {
  tier: MirrorTier;
  handsTrained: number;
  situations: {
    [key: string]: SituationStats;
  };
};
export type ErrorBody = {
  code: string;
  message: string;
};
export type PlayerSummary = {
  id: string;
  displayName: string;
  verified: boolean;
};
export type FriendMirror = {
  owner: PlayerSummary;
  tier: MirrorTier;
  handsTrained: number;
};
