import { generatedApi } from './generated/bots';

export const botEndpoints = generatedApi.enhanceEndpoints({
  endpoints: {
    listBots: { providesTags: ['Bots'] },
    saveBot: { invalidatesTags: ['Bots'] },
    deleteBot: { invalidatesTags: ['Bots'] },
  },
});

export const { useDeleteBotMutation, useListBotsQuery, useSaveBotMutation } =
  botEndpoints;
