import { serverApi as api } from '../serverApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    uploadTrainingMatch: build.mutation<
      UploadTrainingMatchApiResponse,
      UploadTrainingMatchApiArg
    >({
      query: queryArg => ({
        url: `/training-matches`,
        method: 'POST',
        body: queryArg.trainingMatch,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type UploadTrainingMatchApiResponse = unknown;
export type UploadTrainingMatchApiArg = {
  trainingMatch: TrainingMatch;
};
export type ErrorBody = {
  code: string;
  message: string;
};
export type SituationKey =
  | 'preflop:button:noBet'
  | 'preflop:button:small'
  | 'preflop:button:medium'
  | 'preflop:button:large'
  | 'preflop:button:allIn'
  | 'preflop:bigBlind:noBet'
  | 'preflop:bigBlind:small'
  | 'preflop:bigBlind:medium'
  | 'preflop:bigBlind:large'
  | 'preflop:bigBlind:allIn'
  | 'flop:button:noBet'
  | 'flop:button:small'
  | 'flop:button:medium'
  | 'flop:button:large'
  | 'flop:button:allIn'
  | 'flop:bigBlind:noBet'
  | 'flop:bigBlind:small'
  | 'flop:bigBlind:medium'
  | 'flop:bigBlind:large'
  | 'flop:bigBlind:allIn'
  | 'turn:button:noBet'
  | 'turn:button:small'
  | 'turn:button:medium'
  | 'turn:button:large'
  | 'turn:button:allIn'
  | 'turn:bigBlind:noBet'
  | 'turn:bigBlind:small'
  | 'turn:bigBlind:medium'
  | 'turn:bigBlind:large'
  | 'turn:bigBlind:allIn'
  | 'river:button:noBet'
  | 'river:button:small'
  | 'river:button:medium'
  | 'river:button:large'
  | 'river:button:allIn'
  | 'river:bigBlind:noBet'
  | 'river:bigBlind:small'
  | 'river:bigBlind:medium'
  | 'river:bigBlind:large'
  | 'river:bigBlind:allIn';
export type Decision = {
  handNumber: number;
  situationKey: SituationKey;
  strengthDecile: number;
  actionKind: 'fold' | 'call' | 'raise';
  raisePotPercent: number;
};
export type TrainingMatch = {
  id: string;
  startedAt: string;
  endedAt: string;
  handsPlayed: number;
  isWin: boolean;
  endReason: 'bust' | 'overtime' | 'left';
  decisions: Decision[];
};
