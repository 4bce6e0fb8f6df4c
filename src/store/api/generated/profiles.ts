import { serverApi as api } from '../serverApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    getPlayerProfile: build.query<
      GetPlayerProfileApiResponse,
      GetPlayerProfileApiArg
    >({
      query: queryArg => ({ url: `/users/${queryArg.userId}` }),
    }),
    listPlayerBadges: build.query<
      ListPlayerBadgesApiResponse,
      ListPlayerBadgesApiArg
    >({
      query: queryArg => ({ url: `/users/${queryArg.userId}/badges` }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type GetPlayerProfileApiResponse = /** status 200  */ PlayerProfile;
export type GetPlayerProfileApiArg = {
  userId: string;
};
export type ListPlayerBadgesApiResponse = /** status 200  */ PlayerBadge[];
export type ListPlayerBadgesApiArg = {
  userId: string;
};
export type Relationship =
  'self' | 'none' | 'friend' | 'requestSent' | 'requestReceived' | 'blocked';
export type MonthlyValue = {
  month: string;
  value: number;
};
export type LifetimeStats = {
  sessionCount: number;
  winCount: number;
  lossCount: number;
  /** From 0 to 1. */
  winRate: number;
  dinnerCount: number;
  hours: number;
  monthlyHours: MonthlyValue[];
};
export type Currency = {
  code: string;
  exponent: number;
};
export type ProfitPoint = {
  sessionNumber: number;
  date: string;
  net: number;
  totalNet: number;
};
export type LeagueNet = {
  league: {
    id: string;
    name: string;
  } | null;
  net: number;
  sessionCount: number;
};
export type MoneyStats = {
  currency: Currency;
  net: number;
  sessionCount: number;
  profitPoints: ProfitPoint[];
  monthlyNets: MonthlyValue[];
  leagueNets: LeagueNet[];
};
export type PlayerProfile = {
  id: string;
  displayName: string;
  verified: boolean;
  cityName: string;
  relationship: Relationship;
  friendCount: number;
  leagueCount: number;
  stats: LifetimeStats;
  money: MoneyStats[] | null;
};
export type ErrorBody = {
  code: string;
  message: string;
};
export type BadgeCode =
  | 'feltMileage'
  | 'theHaul'
  | 'firstDinner'
  | 'heater'
  | 'seasonChampion'
  | 'theRegular'
  | 'bigAppetite'
  | 'roadGambler'
  | 'firstKnockout'
  | 'suddenDeath'
  | 'silverMirror'
  | 'goldMirror'
  | 'platinumMirror'
  | 'diamondMirror'
  | 'fireMirror';
export type PlayerBadge = {
  code: BadgeCode;
  name: string;
  description: string;
  earnedAt: string | null;
  progress: number;
  target: number;
};
