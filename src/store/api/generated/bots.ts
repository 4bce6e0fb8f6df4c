import { serverApi as api } from '../serverApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    listBots: build.query<ListBotsApiResponse, ListBotsApiArg>({
      query: () => ({ url: `/bots` }),
    }),
    saveBot: build.mutation<SaveBotApiResponse, SaveBotApiArg>({
      query: queryArg => ({
        url: `/bots/${queryArg.botId}`,
        method: 'PUT',
        body: queryArg.saveBotRequest,
      }),
    }),
    deleteBot: build.mutation<DeleteBotApiResponse, DeleteBotApiArg>({
      query: queryArg => ({ url: `/bots/${queryArg.botId}`, method: 'DELETE' }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type ListBotsApiResponse = /** status 200  */ SavedBot[];
export type ListBotsApiArg = void;
export type SaveBotApiResponse = /** status 200  */ SavedBot;
export type SaveBotApiArg = {
  botId: string;
  saveBotRequest: SaveBotRequest;
};
export type DeleteBotApiResponse = unknown;
export type DeleteBotApiArg = {
  botId: string;
};
export type BotDials = {
  tight: number;
  aggr: number;
  bluff: number;
  sticky: number;
  sizing: number;
  tilt: number;
};
export type SavedBot = {
  id: string;
  name: string;
  dials: BotDials;
  difficulty: number;
};
export type ErrorBody = {
  code: string;
  message: string;
};
export type SaveBotRequest = {
  name: string;
  dials: BotDials;
};
